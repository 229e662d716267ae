import {getAngleDifferenceDeg} from './angles';

export type RelativeDirection =
  | 'ahead'
  | 'aheadLeft'
  | 'aheadRight'
  | 'left'
  | 'right'
  | 'behind';

const MAX_AHEAD_DEG = 12;
const MAX_DIAGONAL_DEG = 50;
const MAX_SIDE_DEG = 135;

export const getRelativeDirection = (
  headingDeg: number,
  bearingDeg: number,
): RelativeDirection => {
  const turnDeg = getAngleDifferenceDeg(headingDeg, bearingDeg);
  if (Math.abs(turnDeg) <= MAX_AHEAD_DEG) {
    return 'ahead';
  }
  if (Math.abs(turnDeg) <= MAX_DIAGONAL_DEG) {
    return turnDeg < 0 ? 'aheadLeft' : 'aheadRight';
  }
  if (Math.abs(turnDeg) <= MAX_SIDE_DEG) {
    return turnDeg < 0 ? 'left' : 'right';
  }
  return 'behind';
};
