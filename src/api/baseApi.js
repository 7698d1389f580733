import { createApi, retry } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { isTransientError, toApiError } from './errors';

const MAX_RETRY_COUNT = 2;
const UNUSED_DATA_LIFETIME_S = 24 * 60 * 60;

async function sendRequest({ url, method = 'GET', params, body }, { extra, signal }) {
  try {
    const response = await extra.client.request({ url, method, params, data: body, signal });
    return { data: response.data };
  } catch (error) {
    return { error: toApiError(error, extra.i18n.t) };
  }
}

function shouldRetry(error, { method = 'GET' }, { attempt }) {
  return method === 'GET' && attempt <= MAX_RETRY_COUNT && isTransientError(error);
}

/** `generated/endpoints.js` adds the endpoints. The store's thunk argument holds the client. */
export const baseApi = createApi({
  baseQuery: retry(sendRequest, { retryCondition: shouldRetry }),
  endpoints: () => ({}),
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_S,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo(action, { reducerPath }) {
    if (action.type !== REHYDRATE || action.key !== reducerPath) return undefined;
    return { queries: action.payload?.queries ?? {}, mutations: {}, provided: {} };
  },
});
