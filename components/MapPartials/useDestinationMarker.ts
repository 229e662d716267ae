import {useTranslation} from 'react-i18next';
import {useStoreSelector} from '../../redux/hooks/storeHooks';
import type {MapMarker} from '../../services/interfaces/mapSurface';
import {createDestinationMarker} from './itemMarkers';
import {useOpenDetail} from './useOpenDetail';

/** The amber marker of the guidance destination, or none. */
export const useDestinationMarker = (): MapMarker[] => {
  const {t} = useTranslation();
  const destination = useStoreSelector(state => state.ar.destination);
  const {openAddress, openMemo} = useOpenDetail();
  if (!destination) {
    return [];
  }

  const openDestination = () =>
    destination.kind === 'address'
      ? openAddress(destination.address, destination.addressPointId)
      : openMemo(destination.memoId);
  return [createDestinationMarker(t, destination, openDestination)];
};
