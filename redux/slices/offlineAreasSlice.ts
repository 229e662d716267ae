import {createSlice} from '@reduxjs/toolkit';

export const offlineAreasSlice = createSlice({
  name: 'offlineAreas',
  initialState: {},
  reducers: {},
});
