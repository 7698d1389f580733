import { createSlice } from '@reduxjs/toolkit';

/** Mirrors the stored access token's claims, for launches at which the secure store is unreadable. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { userId: null, hasExpired: false },
  reducers: {
    startSession: (_state, { payload }) => ({ userId: payload.userId, hasExpired: false }),
    endSession: (_state, { payload }) => ({ userId: null, hasExpired: payload.hasExpired }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
