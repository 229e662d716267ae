import type {Coordinates} from '../models/coordinates';
import type {Destination} from '../models/destination';
import {getAddressTitle, getPlateText} from './address/addressText';

/** `plateText` is empty for a memo. */
export const describeDestination = (
  destination: Destination,
): {position: Coordinates; title: string; plateText: string} =>
  destination.kind === 'memo'
    ? {position: destination.position, title: destination.text, plateText: ''}
    : {
        position: destination.address,
        title: getAddressTitle(destination.address),
        plateText: getPlateText(destination.address),
      };
