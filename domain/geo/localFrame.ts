import type {Coordinates} from '../../models/coordinates';
import {degreesToRadians, getAngleDifferenceDeg} from './angles';

/** On Turf's sphere (radius 6,371,008.8 m), so that planar and geodesic results agree. */
const METERS_PER_DEGREE = degreesToRadians(6371008.8);

/** A plane tangent to the Earth at `origin`, for work within a few kilometres of it. */
export type LocalFrame = {
  origin: Coordinates;
  metersPerDegreeLat: number;
  metersPerDegreeLng: number;
};

/** Metres from the origin of a LocalFrame. */
export type LocalPoint = {east: number; north: number};

export const createLocalFrame = ({lat, lng}: Coordinates): LocalFrame => {
  'worklet';
  return {
    origin: {lat, lng},
    metersPerDegreeLat: METERS_PER_DEGREE,
    metersPerDegreeLng: METERS_PER_DEGREE * Math.cos(degreesToRadians(lat)),
  };
};

export const toLocalPoint = (
  frame: LocalFrame,
  {lat, lng}: Coordinates,
): LocalPoint => {
  'worklet';
  return {
    east:
      getAngleDifferenceDeg(frame.origin.lng, lng) * frame.metersPerDegreeLng,
    north: (lat - frame.origin.lat) * frame.metersPerDegreeLat,
  };
};

export const toCoordinates = (
  frame: LocalFrame,
  {east, north}: LocalPoint,
): Coordinates => ({
  lat: frame.origin.lat + north / frame.metersPerDegreeLat,
  lng: getAngleDifferenceDeg(
    0,
    frame.origin.lng + east / frame.metersPerDegreeLng,
  ),
});
