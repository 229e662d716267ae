// Relative weights of the poses that a reading could have come from.
import {degreesToRadians} from '../geo/angles';
import {getOrCompute} from '../scene/getOrCompute';
import type {Aim} from './aim';
import {getGaussianWeight, PITCH_SIGMA_DEG} from './sensorError';

/** Every ray has this weight, because people also aim at roofs, trees and empty lots. */
export const BASE_WEIGHT = 0.025;

/** About the weight of a ray that meets a door across a street. */
export const DOOR_WEIGHT = 0.7;

/** Most people stand on a street or its pavement, this near the centre line. */
const PAVEMENT_DISTANCE_M = 5;
const PAVEMENT_SIGMA_M = 2;

/** Some stand in a driveway, a car park or an unmapped lane. */
const OFF_STREET_WEIGHT = 0.1;

/** Where on a wall people aim: its base, the door, and above the door. */
const AIM_HEIGHTS = [
  {heightM: 0, sigmaM: 0.2, share: 0.3},
  {heightM: 1.4, sigmaM: 0.4, share: 0.4},
  {heightM: 3, sigmaM: 0.8, share: 0.3},
];

/** A nearer wall more than fills the picture; a farther one is too small to aim at. */
export const MIN_USUAL_DISTANCE_M = 3;
export const MAX_USUAL_DISTANCE_M = 40;
const DISTANCE_FALLOFF_EXPONENT = 4;

/** cos 75°. A wall met at a flatter angle is seen almost edge-on. */
export const MIN_USUAL_INCIDENCE_COSINE = 0.26;

/** The far side of a street. */
const TYPICAL_DISTANCE_M = 10;

/** Error of a measured distance against the map: the outline's, plus a share of the depth. */
const MEASURED_BASE_SIGMA_M = 1;
const MEASURED_RELATIVE_SIGMA = 0.05;

/** The depth sensor may have measured a hedge or a parked car instead of the wall. */
const MEASURED_MISMATCH_WEIGHT = 0.1;

/** Hundreds of poses ask for a weight; those within one step share it. */
const DISTANCE_STEP_M = 0.5;

export const getStreetWeight = (streetDistanceM: number): number =>
  streetDistanceM <= PAVEMENT_DISTANCE_M
    ? 1
    : Math.max(
        OFF_STREET_WEIGHT,
        getGaussianWeight(
          (streetDistanceM - PAVEMENT_DISTANCE_M) / PAVEMENT_SIGMA_M,
        ),
      );

const getPitchWeight = (
  {eyeHeightM, pitchDeg}: Aim,
  wallDistanceM: number,
): number => {
  const hitHeightM =
    eyeHeightM + wallDistanceM * Math.tan(degreesToRadians(pitchDeg));
  const hitSigmaM = wallDistanceM * degreesToRadians(PITCH_SIGMA_DEG);
  let heightDensity = 0;
  for (const {heightM, sigmaM, share} of AIM_HEIGHTS) {
    const totalSigmaM = Math.hypot(sigmaM, hitSigmaM);
    heightDensity +=
      (share / totalSigmaM) *
      getGaussianWeight((hitHeightM - heightM) / totalSigmaM);
  }
  // A degree of pitch covers more of a distant wall, but people aim at fewer of those.
  return heightDensity * Math.sqrt(wallDistanceM / TYPICAL_DISTANCE_M);
};

const getDistanceWeight = (wallDistanceM: number): number =>
  Math.min(
    1,
    wallDistanceM / MIN_USUAL_DISTANCE_M,
    MAX_USUAL_DISTANCE_M / wallDistanceM,
  ) ** DISTANCE_FALLOFF_EXPONENT;

const getMeasurementWeight = (
  {measuredDistanceM}: Aim,
  wallDistanceM: number,
): number => {
  if (measuredDistanceM === null) {
    return 1;
  }
  const sigmaM =
    MEASURED_BASE_SIGMA_M + MEASURED_RELATIVE_SIGMA * measuredDistanceM;
  return (
    MEASURED_MISMATCH_WEIGHT +
    getGaussianWeight((wallDistanceM - measuredDistanceM) / sigmaM)
  );
};

/** Returns how well a wall explains the pitch and the measured distance of `aim`, as a function of its distance. */
export const createWallWeightLookup = (aim: Aim) => {
  const weightsByStep = new Map<number, number>();
  return (wallDistanceM: number): number => {
    const step = Math.round(wallDistanceM / DISTANCE_STEP_M);
    const distanceM = step * DISTANCE_STEP_M;
    return getOrCompute(
      weightsByStep,
      step,
      () =>
        BASE_WEIGHT +
        getPitchWeight(aim, distanceM) *
          getDistanceWeight(distanceM) *
          getMeasurementWeight(aim, distanceM),
    );
  };
};
