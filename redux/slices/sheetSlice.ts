import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Address, AddressPoint} from '../../models/addressPoint';
import type {Bounds, Coordinates} from '../../models/coordinates';
import type {Range} from '../../models/target';

export type AddressDetailRequest = {
  kind: 'addressDetail';
  address: Address;
  /** Absent for a geocoded address. */
  addressPointId?: string;
  /** Present when the address is the reticle's target. */
  aim?: {range: Range; matchDistanceM: number};
  alternatives: AddressPoint[];
  isOverCamera: boolean;
};

/** `origin` and `headingDeg` are frozen at the press. */
export type MemoRequest = {
  kind: 'memo';
  origin: Coordinates;
  headingDeg: number;
};

/** `headingDeg` is null when the device reports no orientation. */
export type FindRequest = {kind: 'find'; headingDeg: number | null};

export type SettingPickerRequest = {
  kind: 'settingPicker';
  setting: 'miniMapSize' | 'language' | 'appearance';
};

export type AreaDownloadRequest = {kind: 'areaDownload'; bounds: Bounds};

export type SheetRequest =
  | AddressDetailRequest
  | MemoRequest
  | FindRequest
  | SettingPickerRequest
  | AreaDownloadRequest
  | {kind: 'export'};

type SheetState = {
  /** Stays set during the closing animation. */
  request: SheetRequest | null;
  requestId: number;
  isOpen: boolean;
};

const initialState: SheetState = {request: null, requestId: 0, isOpen: false};

export const sheetSlice = createSlice({
  name: 'sheet',
  initialState,
  reducers: {
    openSheet: (state, action: PayloadAction<SheetRequest>) => ({
      request: action.payload,
      requestId: state.requestId + 1,
      isOpen: true,
    }),
    closeSheet: state => {
      state.isOpen = false;
    },
    /** Takes the requestId of the closed sheet, because another can open meanwhile. */
    removeSheet: (state, action: PayloadAction<number>) => {
      if (action.payload === state.requestId) {
        state.request = null;
        state.isOpen = false;
      }
    },
  },
});

export const {openSheet, closeSheet, removeSheet} = sheetSlice.actions;
