import type {Address} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import {roundExportCoordinate} from '../export/roundExportCoordinate';

/** Always with a decimal point, whatever the locale. */
const formatLatLng = ({lat, lng}: Coordinates): string =>
  `${roundExportCoordinate(lat)},${roundExportCoordinate(lng)}`;

/** Parentheses delimit the label in a `geo:` URI, and encodeURIComponent keeps them. */
const encodeLabel = (label: string): string =>
  encodeURIComponent(label).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** Opens on any device, in a browser when Google Maps is not installed. */
export const createWebMapUrl = (position: Coordinates): string =>
  `https://www.google.com/maps/search/?api=1&query=${formatLatLng(position)}`;

export const createAppleMapsUrl = (
  position: Coordinates,
  label: string,
): string =>
  `https://maps.apple.com/?ll=${formatLatLng(position)}&q=${encodeLabel(
    label,
  )}`;

/** Android opens it in the user's default map app. */
export const createGeoUri = (position: Coordinates, label: string): string => {
  const latLng = formatLatLng(position);
  return `geo:${latLng}?q=${latLng}(${encodeLabel(label)})`;
};

/** Shows the panorama nearest to `position`. */
export const createStreetImageryUrl = (position: Coordinates): string => {
  const latLng = formatLatLng(position);
  return `https://www.google.com/maps/@?api=1&map_action=pano&viewpoint=${latLng}`;
};

/** Leaves out a bookmark's note, which can hold a gate code. */
export const createShareText = (address: Address): string =>
  `${address.fullAddress}\n${createWebMapUrl(address)}`;
