import {degreesToRadians, radiansToDegrees} from '../../domain/geo/angles';
import {getDirection} from '../../domain/scene/planar';
import type {DepthSample} from '../../models/sensors';
import {EYE_HEIGHT_M, type Viewpoint} from './pinholeCamera';
import {castRay} from './visibility';
import type {Wall} from './walls';

/** Beyond a real sensor's range, so that a wall across the street is measured. */
const MAX_DEPTH_M = 30;

/** Of the grid's rays against the camera axis, in both directions. */
const RAY_SLOPES = [-3, -2, -1, 0, 1, 2, 3].map(index => index * 0.04);

/** Samples walls only, so that aiming at the ground or the sky measures nothing. */
export const sampleDepth = (
  walls: Wall[],
  {eye, headingDeg, pitchDeg}: Viewpoint,
): DepthSample[] => {
  const pitchRad = degreesToRadians(pitchDeg);
  const sampleRay = (x: number, y: number): DepthSample[] => {
    const ahead = Math.cos(pitchRad) - y * Math.sin(pitchRad);
    const rise = Math.sin(pitchRad) + y * Math.cos(pitchRad);
    const bearingDeg = headingDeg + radiansToDegrees(Math.atan2(x, ahead));
    const [hit] = castRay(walls, eye, getDirection(bearingDeg));
    if (!hit) {
      return [];
    }
    const depthM = hit.distanceM / Math.hypot(x, ahead);
    const heightM = EYE_HEIGHT_M + rise * depthM;
    return depthM <= MAX_DEPTH_M &&
      heightM >= 0 &&
      heightM <= hit.wall.style.heightM
      ? [{x: x * depthM, y: y * depthM, z: -depthM}]
      : [];
  };
  return RAY_SLOPES.flatMap(y => RAY_SLOPES.flatMap(x => sampleRay(x, y)));
};
