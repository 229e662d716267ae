import type {LocationFix} from '../../models/sensors';

/** `unavailable` can be transient: the watch continues. */
export type LocationError = 'permissionDenied' | 'servicesOff' | 'unavailable';

export type LocationProvider = {
  /** About one fix a second. Returns the function that stops the watch. */
  watchPosition(
    onFix: (fix: LocationFix) => void,
    onError: (error: LocationError) => void,
  ): () => void;
};
