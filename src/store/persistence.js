import { createMigrate, createTransform, persistReducer } from 'redux-persist';

/**
 * Raise this when the shape of stored state changes. Add a migration for each affected key, and
 * a fixture of the new version to `__tests__/fixtures/`.
 */
const STORE_VERSION = 1;

/** `{ [state key]: { [new version]: (state) => state } }` */
const MIGRATIONS = {};

const MAX_STORED_QUERY_COUNT = 100;
const MAX_STORED_MESSAGE_COUNT = 200;
const QUERY_WRITE_THROTTLE_MS = 1000;

/** RTK Query does not restore a pending entry, although one that is refetching holds data. */
function selectStoredQueries(queries) {
  const entries = Object.entries(queries)
    .filter(([, query]) => query.data !== undefined)
    .sort(([, first], [, second]) => second.fulfilledTimeStamp - first.fulfilledTimeStamp)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map(([cacheKey, query]) => [cacheKey, { ...query, status: 'fulfilled', error: undefined }]);
  return Object.fromEntries(entries);
}

export const QUERY_CACHE_OPTIONS = {
  whitelist: ['queries'],
  transforms: [createTransform(selectStoredQueries, null, { whitelist: ['queries'] })],
  throttle: QUERY_WRITE_THROTTLE_MS,
  // `extractRehydrationInfo` in baseApi.js restores the entries.
  stateReconciler: false,
};

export const CHAT_OPTIONS = {
  transforms: [
    // redux-persist passes undefined for a conversation that has been removed.
    createTransform((messages) => messages?.slice(-MAX_STORED_MESSAGE_COUNT), null, {
      blacklist: ['_persist'],
    }),
  ],
};

export function persistStateKey({ key, reducer, options, storage, onWriteError }) {
  return persistReducer(
    {
      key,
      keyPrefix: '',
      storage,
      version: STORE_VERSION,
      migrate: createMigrate(MIGRATIONS[key] ?? {}),
      // After a timeout, redux-persist would overwrite the stored state with the initial state.
      timeout: 0,
      writeFailHandler: onWriteError,
      ...options,
    },
    reducer,
  );
}
