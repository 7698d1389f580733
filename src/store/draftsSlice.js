import { createSlice } from '@reduxjs/toolkit';

/** Unsent input by user id and draft key. Like the outbox, it survives a sign-out. */
export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {},
  reducers: {
    saveDraft(state, { payload: { userId, key, value } }) {
      state[userId] = { ...state[userId], [key]: value };
    },
    clearDraft(state, { payload: { userId, key } }) {
      delete state[userId]?.[key];
    },
  },
});

export const { saveDraft, clearDraft } = draftsSlice.actions;
