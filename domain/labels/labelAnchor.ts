import type {LocalPoint} from '../geo/localFrame';
import type {Building} from '../scene/buildings';
import {
  getDirectionBetween,
  getPlanarDistanceM,
  getSegmentsDistanceM,
  projectOntoSegment,
} from '../scene/planar';
import {findCrossings} from '../scene/polygon';
import {getOcclusionDepthM, type DepthBuffer} from './depthBuffer';
import type {WallSample} from './visibleAddresses';

/** A door in a porch or behind a bay window still counts as visible. */
const OCCLUSION_TOLERANCE_M = 2;

/** An anchor in use stays this much longer, so that GPS drift does not move it back and forth. */
const RETAINED_OCCLUSION_TOLERANCE_M = 4;

const ON_WALL_TOLERANCE_M = 0.01;

export type AnchorOptions = {
  door: LocalPoint;
  /** The address's mapped position. */
  site: LocalPoint;
  previousAnchor: LocalPoint | undefined;
  samples: WallSample[];
};

/** Beyond the buffer's edge, only the building's own walls are known to hide a point. */
const getSelfOcclusionDepthM = (
  viewpoint: LocalPoint,
  {walls}: Building,
  point: LocalPoint,
): number => {
  const entry = findCrossings(
    walls,
    viewpoint,
    getDirectionBetween(viewpoint, point),
  ).find(({distanceM}) => distanceM > 0);
  return entry ? getPlanarDistanceM(viewpoint, point) - entry.distanceM : 0;
};

/**
 * The door when it is visible, else a visible point of the facade. Only points
 * that `isAllowed` accepts are used, unless the facade has none.
 */
export const selectLabelAnchor = (
  buffer: DepthBuffer,
  {door, site, previousAnchor, samples}: AnchorOptions,
  isAllowed: (anchor: LocalPoint) => boolean = () => true,
): LocalPoint => {
  const allowedSamples = samples.filter(({position}) => isAllowed(position));
  if (allowedSamples.length === 0) {
    return door;
  }
  const {position, building, wall} =
    allowedSamples[Math.floor(allowedSamples.length / 2)];

  const isUsable = (anchor: LocalPoint): boolean => {
    const depthM =
      getOcclusionDepthM(buffer, anchor) ??
      getSelfOcclusionDepthM(buffer.viewpoint, building, anchor);
    const toleranceM =
      anchor === previousAnchor
        ? RETAINED_OCCLUSION_TOLERANCE_M
        : OCCLUSION_TOLERANCE_M;
    return depthM <= toleranceM && isAllowed(anchor);
  };

  if (isUsable(door)) {
    return door;
  }
  // An anchor from a scene with another frame is not on the wall.
  if (
    previousAnchor &&
    isUsable(previousAnchor) &&
    getSegmentsDistanceM(building.walls, previousAnchor) <= ON_WALL_TOLERANCE_M
  ) {
    return previousAnchor;
  }
  const siteOnWall = projectOntoSegment(wall, site);
  const isAtCorner = siteOnWall === wall.start || siteOnWall === wall.end;
  return !isAtCorner && isUsable(siteOnWall) ? siteOnWall : position;
};
