import {bearing} from '@turf/bearing';
import {destination} from '@turf/destination';
import {distance} from '@turf/distance';
import type {Coordinates} from '../../models/coordinates';
import {getAngleDifferenceDeg, normalizeHeadingDeg} from './angles';

export const getDistanceM = (from: Coordinates, to: Coordinates): number =>
  distance([from.lng, from.lat], [to.lng, to.lat], {units: 'meters'});

/** Initial bearing from true north, in [0, 360). */
export const getBearingDeg = (from: Coordinates, to: Coordinates): number =>
  normalizeHeadingDeg(bearing([from.lng, from.lat], [to.lng, to.lat]));

export const projectAlongHeading = (
  origin: Coordinates,
  headingDeg: number,
  distanceM: number,
): Coordinates => {
  const [lng, lat] = destination(
    [origin.lng, origin.lat],
    distanceM,
    headingDeg,
    {
      units: 'meters',
    },
  ).geometry.coordinates;
  // Turf returns a longitude beyond ±180° past the antimeridian.
  return {lat, lng: getAngleDifferenceDeg(0, lng)};
};
