import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { hasNetwork: true, isServerReachable: true, isSocketConnected: false },
  reducers: {
    updateConnection(state, { payload }) {
      Object.assign(state, payload);
    },
  },
});

export const { updateConnection } = connectionSlice.actions;
