import type {Range} from '../../models/target';
import {clamp} from '../clamp';
import {degreesToRadians} from '../geo/angles';
import {MAX_RANGE_M, MIN_RANGE_M} from '../rangeLimits';
import type {Aim} from './aim';

/** About the far side of a street. */
export const INITIAL_STEADY_DISTANCE_M = 15;

/** Above this pitch, 1° changes the ground distance by more than a quarter. */
const MAX_STEADY_PITCH_DEG = -5;

/** A pitch that rounds to 0.0° is level: the conversion from a quaternion seldom gives exactly 0. */
const MIN_LEVEL_PITCH_DEG = -0.05;

/** Distance to where the camera axis meets level ground; Infinity at or above the horizon. */
export const getGroundDistanceM = (
  eyeHeightM: number,
  pitchDeg: number,
): number =>
  pitchDeg < MIN_LEVEL_PITCH_DEG
    ? eyeHeightM / Math.tan(degreesToRadians(-pitchDeg))
    : Infinity;

const createRange = (distanceM: number, method: Range['method']): Range => ({
  distanceM: clamp(distanceM, MIN_RANGE_M, MAX_RANGE_M),
  method,
});

/** `wallDistanceM` is the distance to the mapped wall aimed at; Infinity when there is none. */
export const getRange = (
  aim: Aim,
  wallDistanceM: number,
  steadyDistanceM: number,
): Range => {
  if (aim.manualDistanceM !== null) {
    return createRange(aim.manualDistanceM, 'manual');
  }
  if (aim.measuredDistanceM !== null) {
    return createRange(aim.measuredDistanceM, 'measured');
  }
  const distanceM = Math.min(
    getGroundDistanceM(aim.eyeHeightM, aim.pitchDeg),
    wallDistanceM,
  );
  return createRange(
    distanceM === Infinity ? steadyDistanceM : distanceM,
    'estimated',
  );
};

/**
 * True for a distance that the sensors gave. A mapped wall's or the slider's
 * says nothing about the next house, and a ground distance near the horizon
 * sweeps out to MAX_RANGE_M whenever the phone is raised.
 */
export const isRangeSteady = ({method}: Range, pitchDeg: number): boolean =>
  method === 'measured' ||
  (method === 'estimated' && pitchDeg <= MAX_STEADY_PITCH_DEG);
