import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {
  CameraPermission,
  LocationPermission,
} from '../../services/interfaces/permissions';

type PermissionsState = {
  camera: CameraPermission;
  location: LocationPermission;
  /** An upgrade from `approximate` was refused; Android then stops showing its prompt. */
  isPreciseLocationDeclined: boolean;
};

const initialState: PermissionsState = {
  camera: 'denied',
  location: 'denied',
  isPreciseLocationDeclined: false,
};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {
    setPermissions: (
      state,
      action: PayloadAction<Partial<PermissionsState>>,
    ) => {
      Object.assign(state, action.payload);
    },
  },
});

export const {setPermissions} = permissionsSlice.actions;
