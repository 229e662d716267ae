import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {SavedItem} from '../../models/savedItem';

/** The run of quick deletions that one undo restores. */
type DeletionsState = {items: SavedItem[]; lastDeletedAtMs: number};

const initialState: DeletionsState = {items: [], lastDeletedAtMs: 0};

export const deletionsSlice = createSlice({
  name: 'deletions',
  initialState,
  reducers: {
    setDeletions: (_state, action: PayloadAction<DeletionsState>) =>
      action.payload,
  },
});

export const {setDeletions} = deletionsSlice.actions;
