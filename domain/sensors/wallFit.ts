import type {LocalPoint} from '../geo/localFrame';
import type {Vector3} from '../geo/orientation';

/** Depth error grows with distance, so the tolerance is a fraction of it. */
const TOLERANCE_RATIO = 0.03;

const MIN_INLIER_COUNT = 10;
const MIN_INLIER_RATIO = 1 / 3;

/** A post is narrower than this, and one row of samples on a ceiling is lower. */
const MIN_WALL_WIDTH_M = 0.5;
const MIN_WALL_HEIGHT_M = 0.3;

/** Candidate planes pass through each pair of this many samples. */
const SEED_COUNT = 24;

/** The vertical plane `normal · point = offsetM`, relative to the camera. */
type Wall = {normal: LocalPoint; offsetM: number};

const createWallThrough = (first: Vector3, second: Vector3): Wall | null => {
  const widthM = Math.hypot(
    second.east - first.east,
    second.north - first.north,
  );
  if (widthM < MIN_WALL_WIDTH_M) {
    return null;
  }
  const normal = {
    east: (first.north - second.north) / widthM,
    north: (second.east - first.east) / widthM,
  };
  return {
    normal,
    offsetM: normal.east * first.east + normal.north * first.north,
  };
};

const findInliers = ({normal, offsetM}: Wall, points: Vector3[]): Vector3[] =>
  points.filter(({east, north}) => {
    const errorM = normal.east * east + normal.north * north - offsetM;
    return (
      errorM * errorM <=
      TOLERANCE_RATIO * TOLERANCE_RATIO * (east * east + north * north)
    );
  });

/**
 * The vertical plane that most points lie on. Only points above the camera
 * count, because the ground and parked cars contain false planes.
 */
export const fitWall = (allPoints: Vector3[]): Wall | null => {
  const points = allPoints.filter(point => point.up > 0);
  const stride = Math.ceil(points.length / SEED_COUNT);
  // Sorted, so that a stride equal to the grid's width does not select one column.
  const seeds = [...points]
    .sort((a, b) => Math.atan2(a.east, a.north) - Math.atan2(b.east, b.north))
    .filter((_, index) => index % stride === 0);

  let bestWall: Wall | null = null;
  let bestInliers: Vector3[] = [];
  for (const [index, first] of seeds.entries()) {
    for (const second of seeds.slice(index + 1)) {
      const wall = createWallThrough(first, second);
      const inliers = wall ? findInliers(wall, points) : [];
      if (inliers.length > bestInliers.length) {
        bestWall = wall;
        bestInliers = inliers;
      }
    }
  }

  const heightsM = bestInliers.map(point => point.up);
  const isWall =
    bestInliers.length >=
      Math.max(MIN_INLIER_COUNT, MIN_INLIER_RATIO * points.length) &&
    Math.max(...heightsM) - Math.min(...heightsM) >= MIN_WALL_HEIGHT_M;
  return isWall ? bestWall : null;
};
