import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AppServices} from '../../services/createAppServices';
import {arSlice} from '../slices/arSlice';
import {bookmarksSlice} from '../slices/bookmarksSlice';
import {deletionsSlice} from '../slices/deletionsSlice';
import {entitlementSlice} from '../slices/entitlementSlice';
import {launchSlice} from '../slices/launchSlice';
import {memosSlice} from '../slices/memosSlice';
import {offlineAreasSlice} from '../slices/offlineAreasSlice';
import {permissionsSlice} from '../slices/permissionsSlice';
import {settingsSlice} from '../slices/settingsSlice';
import {sheetSlice} from '../slices/sheetSlice';

const rootReducer = combineSlices(
  arSlice,
  bookmarksSlice,
  deletionsSlice,
  entitlementSlice,
  launchSlice,
  memosSlice,
  offlineAreasSlice,
  permissionsSlice,
  settingsSlice,
  sheetSlice,
);

export const createStore = (services: AppServices) =>
  configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: services},
        // Both development checks traverse every saved record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppServices,
  UnknownAction
>;
