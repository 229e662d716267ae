import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext';
import {requestLocationPermission} from '../../redux/actions/permissionActions';
import {useStoreDispatch, useStoreSelector} from '../../redux/hooks/storeHooks';
import type {LocationPermission} from '../../services/interfaces/permissions';
import type {PositionState} from '../../services/location/positionTracker';
import {showSystemSettingsError} from './showSystemSettingsError';

type LocationProblem = {
  kind: Exclude<LocationPermission, 'granted'>;
  message: string;
  actionLabel: string;
  resolve(): void;
};

const PROBLEM_KIND_BY_FAILURE = {
  permissionDenied: 'blocked',
  servicesOff: 'servicesOff',
  fixTimeout: null,
} as const;

const getTrackerProblemKind = (state: PositionState) =>
  state.status === 'failed' ? PROBLEM_KIND_BY_FAILURE[state.reason] : null;

/** Why there is no precise location and the action that fixes it, or null. */
export const useLocationProblem = (): LocationProblem | null => {
  const {t} = useTranslation();
  const dispatch = useStoreDispatch();
  const {permissions, positionTracker} = useServices();
  const {location, isPreciseLocationDeclined} = useStoreSelector(
    state => state.permissions,
  );
  // Selects from the state, so that the caller does not render again on each fix.
  const trackerProblemKind = useSyncExternalStore(
    positionTracker.state.subscribe,
    () => getTrackerProblemKind(positionTracker.state.getValue()),
  );

  const kind = trackerProblemKind ?? location;
  if (kind === 'granted') {
    return null;
  }

  const problem = {kind, message: t(`permissions.location.problem.${kind}`)};
  if (kind === 'servicesOff') {
    return {
      ...problem,
      actionLabel: t('permissions.location.turnOn'),
      resolve: () =>
        permissions.openLocationSettings().catch(showSystemSettingsError),
    };
  }
  if (
    kind === 'blocked' ||
    (kind === 'approximate' && isPreciseLocationDeclined)
  ) {
    return {
      ...problem,
      actionLabel: t('permissions.openSettings'),
      resolve: () =>
        permissions.openAppSettings().catch(showSystemSettingsError),
    };
  }
  return {
    ...problem,
    actionLabel: t(`permissions.location.request.${kind}`),
    resolve: () => dispatch(requestLocationPermission()),
  };
};
