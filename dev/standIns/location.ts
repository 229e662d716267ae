import type {LocationProvider} from '../../services/interfaces/locationProvider';
import {observeSimulator, simulator} from '../simulator/simulator';
import {clock} from './clock';

const FIX_INTERVAL_MS = 1000;

const fixInputs = observeSimulator(
  ({position, accuracyM, hasFix, locationPermission}) =>
    JSON.stringify([position, accuracyM, hasFix, locationPermission]),
);

export const location: LocationProvider = {
  watchPosition: (onFix, onError) => {
    const emitFix = () => {
      const {position, accuracyM, hasFix, locationPermission} =
        simulator.getValue();
      if (locationPermission === 'servicesOff') {
        onError('servicesOff');
      } else if (
        locationPermission === 'denied' ||
        locationPermission === 'blocked'
      ) {
        onError('permissionDenied');
      } else if (hasFix) {
        onFix({...position, accuracyM, timestampMs: clock.getTimeMs()});
      }
    };
    const timer = setInterval(emitFix, FIX_INTERVAL_MS);
    const unsubscribe = fixInputs.subscribe(emitFix);
    emitFix();
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
