import type {DepthSample} from '../../models/sensors';
import {degreesToRadians} from '../geo/angles';
import type {CameraAxes, Vector3} from '../geo/orientation';
import {fitWall} from './wallFit';

/** Samples within 4° of the camera axis are under the reticle. */
const MAX_CENTER_SLOPE = Math.tan(degreesToRadians(4));

/** Below 15° between ray and wall, a small error in the plane moves the hit by metres. */
const MIN_INCIDENCE_SINE = Math.sin(degreesToRadians(15));

const toWorldAxes = (
  {x, y, z}: DepthSample,
  {right, up, forward}: CameraAxes,
): Vector3 => ({
  east: x * right.east + y * up.east - z * forward.east,
  north: x * right.north + y * up.north - z * forward.north,
  up: x * right.up + y * up.up - z * forward.up,
});

const measureToWallM = (
  samples: DepthSample[],
  axes: CameraAxes,
): number | null => {
  const wall = fitWall(samples.map(sample => toWorldAxes(sample, axes)));
  if (!wall) {
    return null;
  }
  const {east, north} = axes.forward;
  const incidenceSine =
    (wall.normal.east * east + wall.normal.north * north) /
    Math.hypot(east, north);
  const distanceM = wall.offsetM / incidenceSine;
  return Math.abs(incidenceSine) >= MIN_INCIDENCE_SINE && distanceM > 0
    ? distanceM
    : null;
};

const measureToCenterSampleM = (
  samples: DepthSample[],
  axes: CameraAxes,
): number | null => {
  const distancesM = samples
    .filter(({x, y, z}) => Math.hypot(x, y) <= -z * MAX_CENTER_SLOPE)
    .map(sample => toWorldAxes(sample, axes))
    .map(({east, north}) => Math.hypot(east, north))
    .sort((a, b) => a - b);
  return distancesM[Math.floor(distancesM.length / 2)] ?? null;
};

/**
 * Horizontal distance to the wall ahead, or else to the surface under the
 * reticle. The wall comes first, so that a parked car is not taken for the house.
 */
export const measureDistanceM = (
  samples: DepthSample[],
  axes: CameraAxes,
): number | null => {
  const validSamples = samples.filter(
    ({x, y, z}) => Number.isFinite(x + y + z) && z < 0,
  );
  return (
    measureToWallM(validSamples, axes) ??
    measureToCenterSampleM(validSamples, axes)
  );
};
