export const degreesToRadians = (angleDeg: number): number => {
  'worklet';
  return (angleDeg * Math.PI) / 180;
};

export const radiansToDegrees = (angleRad: number): number => {
  'worklet';
  return (angleRad * 180) / Math.PI;
};

/** Wraps an angle to [0, 360). */
export const normalizeHeadingDeg = (angleDeg: number): number => {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
};

/** Shortest rotation from `fromDeg` to `toDeg`, in [-180, 180); clockwise is positive. */
export const getAngleDifferenceDeg = (
  fromDeg: number,
  toDeg: number,
): number => {
  'worklet';
  return normalizeHeadingDeg(toDeg - fromDeg + 180) - 180;
};

/** Compass bearing of a horizontal vector, in [0, 360). */
export const getVectorBearingDeg = (east: number, north: number): number => {
  'worklet';
  return normalizeHeadingDeg(radiansToDegrees(Math.atan2(east, north)));
};
