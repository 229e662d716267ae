import {createSlice} from '@reduxjs/toolkit';

export const launchSlice = createSlice({
  name: 'launch',
  initialState: {isWelcomeComplete: true},
  reducers: {},
});
