import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Address} from '../../models/addressPoint';
import type {Coordinates} from '../../models/coordinates';
import type {Destination} from '../../models/destination';

type MemoPreview = Coordinates & {text: string};

type ArState = {
  ranging: 'auto' | 'manual';
  manualDistanceM: number;
  destination: Destination | null;
  /** The bubble of the memo being written. */
  memoPreview: MemoPreview | null;
  /** Set to make AR View compose and share a photo captioned with this address. */
  photoShareAddress: Address | null;
};

const initialState: ArState = {
  ranging: 'auto',
  manualDistanceM: 15,
  destination: null,
  memoPreview: null,
  photoShareAddress: null,
};

export const arSlice = createSlice({
  name: 'ar',
  initialState,
  reducers: {
    setManualDistance: (state, action: PayloadAction<number>) => {
      state.ranging = 'manual';
      state.manualDistanceM = action.payload;
    },
    resumeAutoRanging: state => {
      state.ranging = 'auto';
    },
    setDestination: (state, action: PayloadAction<Destination | null>) => {
      state.destination = action.payload;
    },
    setMemoPreview: (state, action: PayloadAction<MemoPreview | null>) => {
      state.memoPreview = action.payload;
    },
    setPhotoShareAddress: (state, action: PayloadAction<Address | null>) => {
      state.photoShareAddress = action.payload;
    },
  },
  selectors: {
    selectDestinationPointId: ({destination}) =>
      (destination?.kind === 'address' && destination.addressPointId) || null,
  },
});

export const {selectDestinationPointId} = arSlice.selectors;

export const {
  setManualDistance,
  resumeAutoRanging,
  setDestination,
  setMemoPreview,
  setPhotoShareAddress,
} = arSlice.actions;
