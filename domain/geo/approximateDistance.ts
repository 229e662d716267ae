import type {Coordinates} from '../../models/coordinates';
import {createLocalFrame, toLocalPoint} from './localFrame';

/** Cheaper than the geodesic distance, and as good within a few kilometres. */
export const getApproximateDistanceM = (
  from: Coordinates,
  to: Coordinates,
): number => {
  const {east, north} = toLocalPoint(createLocalFrame(from), to);
  return Math.hypot(east, north);
};
