import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // A null language follows the device.
  initialState: { theme: 'system', language: null },
  reducers: {
    setTheme(state, { payload }) {
      state.theme = payload;
    },
    setLanguage(state, { payload }) {
      state.language = payload;
    },
  },
});

export const { setTheme, setLanguage } = preferencesSlice.actions;
