import { createSlice } from '@reduxjs/toolkit';

import { endSession } from './sessionSlice';

/** Whether the new-password form is open, which follows a sign-in by link. */
export const passwordOfferSlice = createSlice({
  name: 'passwordOffer',
  initialState: false,
  reducers: {
    openPasswordOffer: () => true,
    closePasswordOffer: () => false,
  },
  extraReducers(builder) {
    builder.addCase(endSession, () => false);
  },
});

export const { openPasswordOffer, closePasswordOffer } = passwordOfferSlice.actions;
