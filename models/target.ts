import type {AddressPoint} from './addressPoint';
import type {Coordinates} from './coordinates';

export type RangeMethod = 'measured' | 'estimated' | 'manual';

/** Horizontal distance from the user to the point aimed at. */
export type Range = {distanceM: number; method: RangeMethod};

export type LowConfidenceReason =
  | 'gpsAccuracy'
  | 'matchDistance'
  | 'reverseGeocoded';

export type Target = {
  range: Range;
  /** The user's position projected along the heading by `range.distanceM`. */
  position: Coordinates;
  /** Null when the map data gives no number, so that the geocoder must answer. */
  point: AddressPoint | null;
  /** Distance from `position` to `point` or its outline; 0 when `point` is null. */
  matchDistanceM: number;
  /** "Could also be": at most two, most likely first. Empty when unambiguous. */
  alternatives: AddressPoint[];
  /** Id of the address or the unnumbered building that the ray meets, for hysteresis. */
  candidateId: string | null;
  /** The last distance that the sensors gave; used when the ray meets neither the ground nor a wall. */
  steadyDistanceM: number;
};
