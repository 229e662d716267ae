import {
  getAngleDifferenceDeg,
  getVectorBearingDeg,
  radiansToDegrees,
} from './geo/angles';
import {getRelativeDirection, type RelativeDirection} from './geo/direction';
import {toLocalPoint} from './geo/localFrame';
import {
  getMarkerPlacement,
  type MarkerAnchor,
  type ViewerPose,
} from './geo/markerPlacement';
import {getFacingDeg} from './geo/orientation';
import type {Viewport} from './geo/projection';

/** From the pavement to a door behind a small front garden. */
const ARRIVAL_DISTANCE_M = 8;
/** From the opposite pavement, with the reticle on the destination. */
const TARGETED_ARRIVAL_DISTANCE_M = 15;
/** A less accurate fix would announce the arrival at another door. */
const MAX_ARRIVAL_ACCURACY_M = 20;
const AIMED_ANGLE_DEG = 5;

/** A state ends at twice the limit that began it, so that sensor noise does not repeat it. */
const HYSTERESIS_FACTOR = 2;

export type ScreenEdge = 'left' | 'right' | 'top' | 'bottom';

/** Where the destination lies, as the user sees it. */
export type RelativeBearing = {
  direction: RelativeDirection;
  /** The edge beyond which the destination lies; null while it is on screen. */
  edge: ScreenEdge | null;
  isAimedAt: boolean;
};

const getScreenEdge = (
  pose: ViewerPose,
  viewport: Viewport,
  anchor: MarkerAnchor,
  turnDeg: number,
): ScreenEdge | null => {
  const point = getMarkerPlacement(pose, viewport, anchor);
  if (
    point &&
    point.x >= 0 &&
    point.x <= viewport.width &&
    point.y >= 0 &&
    point.y <= viewport.height
  ) {
    return null;
  }
  const halfFieldOfViewDeg = radiansToDegrees(
    Math.atan(viewport.width / 2 / viewport.focalLength),
  );
  if (Math.abs(turnDeg) > halfFieldOfViewDeg) {
    return turnDeg < 0 ? 'left' : 'right';
  }
  const isAbove = point
    ? point.y < viewport.height / 2
    : pose.axes.forward.up < 0;
  return isAbove ? 'top' : 'bottom';
};

const isWithinLimit = (value: number, limit: number, wasWithin = false) =>
  value <= (wasWithin ? HYSTERESIS_FACTOR * limit : limit);

export const getRelativeBearing = (
  pose: ViewerPose,
  viewport: Viewport,
  anchor: MarkerAnchor,
  previous: RelativeBearing | null,
): RelativeBearing => {
  const {east, north} = toLocalPoint(pose.frame, anchor);
  const bearingDeg = getVectorBearingDeg(east, north);
  const facingDeg = getFacingDeg(pose.axes);
  const turnDeg = getAngleDifferenceDeg(facingDeg, bearingDeg);
  return {
    direction: getRelativeDirection(facingDeg, bearingDeg),
    edge: getScreenEdge(pose, viewport, anchor, turnDeg),
    isAimedAt: isWithinLimit(
      Math.abs(turnDeg),
      AIMED_ANGLE_DEG,
      previous?.isAimedAt,
    ),
  };
};

type ArrivalInput = {distanceM: number; accuracyM: number; isTarget: boolean};

export const detectArrival = (
  {distanceM, accuracyM, isTarget}: ArrivalInput,
  hadArrived: boolean,
): boolean => {
  const isNear =
    isWithinLimit(distanceM, ARRIVAL_DISTANCE_M, hadArrived) ||
    (isTarget && distanceM <= TARGETED_ARRIVAL_DISTANCE_M);
  return isNear && isWithinLimit(accuracyM, MAX_ARRIVAL_ACCURACY_M, hadArrived);
};
