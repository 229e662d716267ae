import {useEffect} from 'react';
import type {Coordinates} from '../models/coordinates';
import {useStoreSelector} from '../redux/hooks/storeHooks';
import type {PositionState} from '../services/location/positionTracker';
import {useIsAppVisible} from '../utils/useIsAppVisible';
import {useObservable} from '../utils/useObservable';
import {useServices} from './ServicesContext';

/** Renders the caller again on each fix, about once a second. */
export const usePositionState = (): PositionState =>
  useObservable(useServices().positionTracker.state);

export const usePosition = (): Coordinates | null => {
  const state = usePositionState();
  return state.status === 'ok' ? state.position : null;
};

/** Runs the GPS while the caller is mounted, the app is visible and location is allowed. */
export const usePositionTracking = (): void => {
  const {positionTracker} = useServices();
  const permission = useStoreSelector(state => state.permissions.location);
  const isAppVisible = useIsAppVisible();

  useEffect(() => {
    if (
      isAppVisible &&
      (permission === 'granted' || permission === 'approximate')
    ) {
      return positionTracker.startTracking();
    }
  }, [positionTracker, permission, isAppVisible]);
};
