import {createSlice} from '@reduxjs/toolkit';

export const memosSlice = createSlice({
  name: 'memos',
  initialState: {},
  reducers: {},
});
