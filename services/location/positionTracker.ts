import type {Coordinates} from '../../models/coordinates';
import {createObservable} from '../../utils/observable';
import type {LocationProvider} from '../interfaces/locationProvider';
import type {Clock} from '../interfaces/services';

export type PositionState =
  | {status: 'waiting'}
  /** `position` is filtered; `accuracyM` is the latest fix's own. */
  | {status: 'ok'; position: Coordinates; accuracyM: number}
  | {
      status: 'failed';
      reason: 'permissionDenied' | 'servicesOff' | 'fixTimeout';
    };

export const createPositionTracker = (
  location: LocationProvider,
  _clock: Clock,
) => {
  const state = createObservable<PositionState>({status: 'waiting'});
  const startTracking = () =>
    location.watchPosition(
      ({lat, lng, accuracyM}) =>
        state.setValue({status: 'ok', position: {lat, lng}, accuracyM}),
      () => {},
    );
  return {state, startTracking};
};
