import {
  getAngleDifferenceDeg,
  getVectorBearingDeg,
  radiansToDegrees,
} from './geo/angles';
import {getRelativeDirection, type RelativeDirection} from './geo/direction';
import {getDistanceM} from './geo/geodesy';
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
const AIMED_ANGLE_DEG = 5;

/** A state ends at twice the limit that began it, so that sensor noise does not repeat it. */
const HYSTERESIS_FACTOR = 2;

export type ScreenEdge = 'left' | 'right' | 'top' | 'bottom';

export type Guidance = {
  /** In whole metres. */
  distanceM: number;
  direction: RelativeDirection;
  /** The edge beyond which the destination lies; null while it is on screen. */
  edge: ScreenEdge | null;
  isAimedAt: boolean;
  hasArrived: boolean;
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

export const computeGuidance = (
  pose: ViewerPose,
  viewport: Viewport,
  anchor: MarkerAnchor,
  previous: Guidance | null,
): Guidance => {
  const {east, north} = toLocalPoint(pose.frame, anchor);
  const bearingDeg = getVectorBearingDeg(east, north);
  const facingDeg = getFacingDeg(pose.axes);
  const turnDeg = getAngleDifferenceDeg(facingDeg, bearingDeg);
  const distanceM = Math.round(getDistanceM(pose.frame.origin, anchor));
  return {
    distanceM,
    direction: getRelativeDirection(facingDeg, bearingDeg),
    edge: getScreenEdge(pose, viewport, anchor, turnDeg),
    isAimedAt: isWithinLimit(
      Math.abs(turnDeg),
      AIMED_ANGLE_DEG,
      previous?.isAimedAt,
    ),
    hasArrived: isWithinLimit(
      distanceM,
      ARRIVAL_DISTANCE_M,
      previous?.hasArrived,
    ),
  };
};
