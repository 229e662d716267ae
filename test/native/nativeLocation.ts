import {DeviceEventEmitter} from 'react-native';

export const emitLocation = (
  {lat, lng},
  accuracy = 4,
  timestamp = Date.now(),
) =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy,
      altitude: 650,
      heading: -1,
      speed: 0,
    },
    timestamp,
    mocked: false,
  });

/** Code 2 is POSITION_UNAVAILABLE, which both platforms use for several causes. */
export const emitLocationError = () =>
  DeviceEventEmitter.emit('geolocationError', {
    code: 2,
    message: 'Location not available (FusedLocationProvider).',
  });
