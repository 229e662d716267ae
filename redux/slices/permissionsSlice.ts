import {createSlice} from '@reduxjs/toolkit';
import type {
  CameraPermission,
  LocationPermission,
} from '../../services/interfaces/permissions';

type PermissionsState = {
  camera: CameraPermission;
  location: LocationPermission;
};

const initialState: PermissionsState = {camera: 'granted', location: 'granted'};

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState,
  reducers: {},
});
