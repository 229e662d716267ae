import {useState} from 'react';
import {useGeocodedAddress} from '../../../context/useGeocodedAddress';
import {useNearbyScene} from '../../../context/useNearbyScene';
import {getDataStage, type Stage} from '../../../domain/pipeline';
import {findNearestAddresses} from '../../../domain/scene/sceneQueries';
import {selectBannerAddress} from '../../../domain/targeting/bannerAddress';
import type {AddressPoint} from '../../../models/addressPoint';
import type {Coordinates} from '../../../models/coordinates';
import {useStoreSelector} from '../../../redux/hooks/storeHooks';

/** "Near" stays true over this distance, which saves geocoder requests on a walk. */
const GEOCODER_TOLERANCE_M = 20;

/** The banner's address, and the two stages that depend on the data around `position`. */
export const useLocationSummary = (position: Coordinates | null) => {
  const {scene, status} = useNearbyScene();
  const radiusM = useStoreSelector(state => state.settings.radiusM);
  const [previousAddress, setPreviousAddress] = useState<AddressPoint | null>(
    null,
  );

  const mappedAddress =
    scene && position && selectBannerAddress(scene, position, previousAddress);
  if (mappedAddress !== previousAddress) {
    setPreviousAddress(mappedAddress);
  }
  const geocoding = useGeocodedAddress(
    mappedAddress ? null : position,
    GEOCODER_TOLERANCE_M,
  );
  const hasGeocoderFailed = geocoding.status === 'failed';

  const hasAddressInRange =
    scene &&
    position &&
    findNearestAddresses(scene, position, radiusM, 1).length > 0;
  const labelsStage: Stage = hasAddressInRange
    ? {status: 'ok'}
    : {status: 'failed', reason: 'noAddressesInRange'};

  return {
    address: geocoding.status === 'ok' ? geocoding.point : mappedAddress,
    isAddressUnavailable: hasGeocoderFailed && status !== 'waiting',
    dataStage: getDataStage(status, hasGeocoderFailed),
    labelsStage,
  };
};
