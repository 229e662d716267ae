import type {AddressSource} from '../../models/addressPoint';
import type {LowConfidenceReason} from '../../models/target';

const MAX_ACCURACY_M = 20;
const MAX_CONFIDENT_MATCH_DISTANCE_M = 10;

type ConfidenceInput = {
  /** The accuracy that the latest fix reports, not the position filter's. */
  accuracyM: number;
  /** 0 for an address that is not the target. */
  matchDistanceM: number;
  source: AddressSource;
};

/** Empty at high confidence. */
export const getLowConfidenceReasons = ({
  accuracyM,
  matchDistanceM,
  source,
}: ConfidenceInput): LowConfidenceReason[] => {
  const reasons: LowConfidenceReason[] = [];
  if (accuracyM > MAX_ACCURACY_M) {
    reasons.push('gpsAccuracy');
  }
  if (matchDistanceM > MAX_CONFIDENT_MATCH_DISTANCE_M) {
    reasons.push('matchDistance');
  }
  if (source === 'reverse') {
    reasons.push('reverseGeocoded');
  }
  return reasons;
};
