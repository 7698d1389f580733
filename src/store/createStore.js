import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { baseApi } from '../api/baseApi';

import { chatSlice } from './chatSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { createFileStorage } from './fileStorage';
import { passwordOfferSlice } from './passwordOfferSlice';
import { CHAT_OPTIONS, persistStateKey, QUERY_CACHE_OPTIONS } from './persistence';
import { positionSlice } from './positionSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { workingDataSlice } from './workingDataSlice';

/** Never stored. */
const DISCARDED_STATE = {
  connection: connectionSlice.reducer,
  passwordOffer: passwordOfferSlice.reducer,
  position: positionSlice.reducer,
};

/** Stored, and kept at sign-out. */
const PHONE_OWNED_STATE = {
  session: { reducer: sessionSlice.reducer },
  preferences: { reducer: preferencesSlice.reducer },
  drafts: { reducer: draftsSlice.reducer },
};

/** Stored, and cleared by `resetApiState` at every sign-in and sign-out. */
const SERVER_CACHE_STATE = {
  workingData: { reducer: workingDataSlice.reducer },
  chat: { reducer: chatSlice.reducer, options: CHAT_OPTIONS },
  [baseApi.reducerPath]: { reducer: baseApi.reducer, options: QUERY_CACHE_OPTIONS },
};

/**
 * @param {import('../hooks/useServices').Services} services
 * @param {{ client: import('axios').AxiosInstance, i18n: import('i18next').i18n }} thunkArgument
 */
export function createStore(services, thunkArgument) {
  const storage = createFileStorage(services.files);
  const onWriteError = services.crashReporter.recordError;
  const storedReducers = Object.entries({ ...PHONE_OWNED_STATE, ...SERVER_CACHE_STATE }).map(
    ([key, declaration]) => [key, persistStateKey({ key, storage, onWriteError, ...declaration })],
  );

  const store = configureStore({
    reducer: { ...DISCARDED_STATE, ...Object.fromEntries(storedReducers) },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: thunkArgument },
        // These development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });

  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, { manualPersist: true }, resolve);
  });

  return {
    store,
    /** Resolves once the stored state has been read. */
    startStore() {
      persistor.persist();
      return rehydration;
    },
    /** Writes all changes now. Rejects if `key` could not be written. */
    async flushState(key) {
      await persistor.flush();
      await storage.waitForWrite(key);
    },
    /** Writes all changes, then clears RTK Query's timers without clearing the stored cache. */
    stopStore() {
      persistor.flush();
      persistor.pause();
      store.dispatch(baseApi.util.resetApiState());
    },
  };
}
