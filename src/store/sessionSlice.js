import { createSlice } from '@reduxjs/toolkit';

const NO_CLAIMS = { userId: null, role: null, companyId: null };

/** Mirrors the stored access token's claims, for launches at which the secure store is unreadable. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: { ...NO_CLAIMS, hasExpired: false },
  reducers: {
    startSession: (_state, { payload }) => ({ ...payload, hasExpired: false }),
    endSession: (_state, { payload }) => ({ ...NO_CLAIMS, hasExpired: payload.hasExpired }),
  },
});

export const { startSession, endSession } = sessionSlice.actions;
