import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

type LaunchState = {
  status: 'loading' | 'failed' | 'ready';
  isWelcomeComplete: boolean;
};

const initialState: LaunchState = {status: 'loading', isWelcomeComplete: false};

export const launchSlice = createSlice({
  name: 'launch',
  initialState,
  reducers: {
    setLaunchStatus: (state, action: PayloadAction<LaunchState['status']>) => {
      state.status = action.payload;
    },
    completeWelcome: state => {
      state.isWelcomeComplete = true;
    },
  },
});

export const {setLaunchStatus, completeWelcome} = launchSlice.actions;
