import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {OfflineArea} from '../../models/offlineArea';
import type {AreaProgress} from '../../services/tiles/areaDownloader';
import type {DownloadFailureReason} from '../../services/tiles/downloadError';

export type AreaDownload = {tileKeys: string[]} & (
  | {status: 'running'; progress: AreaProgress}
  | {status: 'failed'; reason: DownloadFailureReason}
  | {status: 'done'; area: OfflineArea}
);

type OfflineAreasState = {
  status: 'loading' | 'ok' | 'failed';
  /** Newest first. */
  areas: OfflineArea[];
  download: AreaDownload | null;
};

const initialState: OfflineAreasState = {
  status: 'loading',
  areas: [],
  download: null,
};

export const offlineAreasSlice = createSlice({
  name: 'offlineAreas',
  initialState,
  reducers: {
    setAreas: (state, action: PayloadAction<OfflineArea[]>) => {
      state.status = 'ok';
      state.areas = [...action.payload].sort(
        (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
      );
    },
    reportLoadFailure: state => {
      state.status = 'failed';
    },
    setDownload: (state, action: PayloadAction<AreaDownload | null>) => {
      state.download = action.payload;
    },
    /** A running download continues. */
    dismissDownloadResult: state => {
      if (state.download?.status !== 'running') {
        state.download = null;
      }
    },
  },
});

export const {setAreas, reportLoadFailure, setDownload, dismissDownloadResult} =
  offlineAreasSlice.actions;
