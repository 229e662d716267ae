import type {Services} from '../interfaces/services';

type MapKeys = {mapboxAccessToken?: string; googleMapsApiKey?: string};

/** Undefined when a key that this platform needs is missing. */
export const createMapSurface = (_keys: MapKeys): Services['MapSurface'] =>
  undefined;
