import type {Memo} from '../../models/memo';
import type {RootState} from '../store/createStore';
import {createRecordSlice} from './createRecordSlice';

export const memosSlice = createRecordSlice<Memo, 'memos'>('memos');

/** Newest first. */
export const selectAllMemos = (state: RootState): Memo[] => state.memos.records;
