import type {TFunction} from 'i18next';
import {getAddressTitle} from '../../../domain/address/addressText';
import type {ResolvedTarget} from '../hooks/useTarget';

export const getTargetTitle = (
  t: TFunction,
  {address, hasGeocoderFailed}: ResolvedTarget,
): string => {
  if (address) {
    return getAddressTitle(address);
  }
  return t(
    hasGeocoderFailed ? 'camera.target.unavailable' : 'camera.target.lookingUp',
  );
};
