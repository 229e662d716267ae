import type {AddressPoint} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import type {Scene} from '../scene/buildScene';
import {findNearestAddresses} from '../scene/sceneQueries';

/** Beyond this, "Near" would mislead, and the geocoder answers instead. */
const MAX_DISTANCE_M = 50;

/** Another address must be nearer by this much, which is more than GPS drifts at rest. */
const HYSTERESIS_M = 3;

const CANDIDATE_COUNT = 12;

/** The address nearest to `position`, or `previous` while it is almost as near. */
export const selectBannerAddress = (
  scene: Scene,
  position: Coordinates,
  previous: AddressPoint | null,
): AddressPoint | null => {
  const nearest = findNearestAddresses(
    scene,
    position,
    MAX_DISTANCE_M + (previous ? HYSTERESIS_M : 0),
    CANDIDATE_COUNT,
  );
  const retained = nearest.find(
    ({point, distanceM}) =>
      point.id === previous?.id &&
      distanceM <= nearest[0].distanceM + HYSTERESIS_M,
  );
  return (retained ?? nearest[0])?.point ?? null;
};
