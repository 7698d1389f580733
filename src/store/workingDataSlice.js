import { createSlice, isFulfilled, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { baseApi } from '../api/baseApi';

const FIELD_BY_ENDPOINT = {
  getMe: 'user',
  updateMe: 'user',
  getCompany: 'company',
  updateCompany: 'company',
  getOfflineSnapshot: 'snapshot',
};

const initialState = { user: null, company: null, snapshot: null };

function getUpdatedField(action) {
  return isFulfilled(action) && FIELD_BY_ENDPOINT[action.meta.arg?.endpointName];
}

/** The responses that a cold start offline needs. RTK Query evicts its entries; these remain. */
export const workingDataSlice = createSlice({
  name: 'workingData',
  initialState,
  reducers: {},
  extraReducers(builder) {
    builder.addCase(baseApi.util.resetApiState, () => initialState);
    builder.addMatcher(getUpdatedField, (state, action) => {
      const field = getUpdatedField(action);
      // Unchanged parts keep their identity, so a refetch re-renders nothing.
      state[field] = copyWithStructuralSharing(original(state)[field], action.payload);
    });
  },
});
