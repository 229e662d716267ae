import {setPermissions} from '../slices/permissionsSlice';
import type {AppThunk} from '../store/createStore';

/** Reads both permissions without showing a prompt. A failed check changes nothing. */
export const refreshPermissions =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {permissions}) => {
    const [camera, location] = await Promise.all([
      permissions.checkCamera().catch(() => getState().permissions.camera),
      permissions.checkLocation().catch(() => getState().permissions.location),
    ]);
    dispatch(setPermissions({camera, location}));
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
