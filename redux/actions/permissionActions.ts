import type {LocationPermission} from '../../services/interfaces/permissions';
import {setPermissions} from '../slices/permissionsSlice';
import type {AppThunk} from '../store/createStore';

/** `checked` is null when the check failed. */
const mergeCheckResult = <Permission extends LocationPermission>(
  known: Permission,
  checked: Permission | null,
): Permission => {
  // On Android only a request reports `blocked`; a check reports it as `denied`.
  const isStillBlocked = known === 'blocked' && checked === 'denied';
  return checked === null || isStillBlocked ? known : checked;
};

/** Reads both permissions without showing a prompt. */
export const refreshPermissions =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {permissions}) => {
    const [camera, location] = await Promise.all([
      permissions.checkCamera().catch(() => null),
      permissions.checkLocation().catch(() => null),
    ]);
    const known = getState().permissions;
    dispatch(
      setPermissions({
        camera: mergeCheckResult(known.camera, camera),
        location: mergeCheckResult(known.location, location),
      }),
    );
  };

/** When the prompt cannot be shown, only the system settings can grant the permission. */
const getFailedRequestResult = () => 'blocked' as const;

export const requestCameraPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {permissions}) => {
    const camera = await permissions
      .requestCamera()
      .catch(getFailedRequestResult);
    dispatch(setPermissions({camera}));
  };

export const requestLocationPermission =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {permissions}) => {
    const isUpgrade = getState().permissions.location === 'approximate';
    const location = await permissions
      .requestLocation()
      .catch(getFailedRequestResult);
    const isPreciseLocationDeclined = isUpgrade && location === 'approximate';
    dispatch(setPermissions({location, isPreciseLocationDeclined}));
  };
