import { createSlice } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';

const initialState = { position: null, receivedAt: null };

/** The latest GPS fix, which lets a scan or an alarm leave without waiting for one. */
export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    storePosition: (_state, { payload }) => payload,
  },
  extraReducers(builder) {
    builder.addCase(baseApi.util.resetApiState, () => initialState);
  },
});

export const { storePosition } = positionSlice.actions;
