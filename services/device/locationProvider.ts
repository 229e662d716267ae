import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {LocationProvider} from '../interfaces/locationProvider';
import type {Permissions} from '../interfaces/permissions';

/** The library's defaults are a fix every 10 s and 100 m. */
const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

/** Android's quick settings switch location on without an app state change. */
const ACCESS_POLL_INTERVAL_MS = 2000;

export const createLocationProvider = (
  checkLocation: Permissions['checkLocation'],
): LocationProvider => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // `auto` never selects the fused provider; `playServices` falls back without it.
    locationProvider: 'playServices',
  });

  return {
    watchPosition: (onFix, onError) => {
      let watchId: number | null = null;
      let pollTimer: ReturnType<typeof setTimeout> | undefined;
      let isStopped = false;

      const reportFix = ({coords, timestamp}: GeolocationResponse) => {
        // iOS marks an invalid fix with a negative accuracy; Android reports an unknown one as 0.
        if (coords.accuracy > 0) {
          onFix({
            lat: coords.latitude,
            lng: coords.longitude,
            accuracyM: coords.accuracy,
            timestampMs: timestamp,
          });
        }
      };

      const clearWatch = () => {
        clearTimeout(pollTimer);
        if (watchId !== null) {
          Geolocation.clearWatch(watchId);
          watchId = null;
        }
      };

      // The library's error codes do not identify the cause, and an Android
      // watch that starts without access never delivers a fix.
      const updateWatch = async () => {
        const access = await checkLocation();
        if (isStopped) {
          return;
        }
        if (access !== 'granted' && access !== 'approximate') {
          clearWatch();
          pollTimer = setTimeout(updateWatch, ACCESS_POLL_INTERVAL_MS);
          onError(access === 'servicesOff' ? access : 'permissionDenied');
        } else if (watchId === null) {
          watchId = Geolocation.watchPosition(
            reportFix,
            updateWatch,
            WATCH_OPTIONS,
          );
        } else {
          onError('unavailable');
        }
      };

      updateWatch();
      return () => {
        isStopped = true;
        clearWatch();
      };
    },
  };
};
