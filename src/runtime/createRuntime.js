import { jwtDecode } from 'jwt-decode';

import { baseApi } from '../api/baseApi';
import { createApiClient } from '../api/client';
import { addTagTypes } from '../api/generated/endpoints';
import { createI18n } from '../i18n';
import { updateConnection } from '../store/connectionSlice';
import { createStore } from '../store/createStore';
import { endSession, startSession } from '../store/sessionSlice';

const LOGOUT_TIMEOUT_MS = 3000;

/**
 * Creates what lives as long as the app does: the store, the API client and the translations.
 *
 * @typedef {ReturnType<typeof createRuntime>} Runtime
 * @param {import('../hooks/useServices').Services} services
 */
export function createRuntime(services) {
  const { crashReporter, files, localization, notifications } = services;
  const i18n = createI18n(localization.getLanguageTag());
  const { client, tokenManager } = createApiClient({
    services,
    getUserId,
    getLanguage: () => i18n.language,
    onExpire: () => clearSession({ hasExpired: true }),
    onReachabilityChange: (isServerReachable) =>
      store.dispatch(updateConnection({ isServerReachable })),
  });
  const { store, startStore, flushState, stopStore } = createStore(services, { client, i18n });

  function getUserId() {
    return store.getState().session.userId;
  }

  function adoptToken(accessToken) {
    const { sub: userId, role, company_id: companyId } = jwtDecode(accessToken);
    const { session } = store.getState();
    if (userId !== session.userId || companyId !== session.companyId) {
      store.dispatch(baseApi.util.resetApiState());
    } else if (role !== session.role) {
      // The cache holds what the earlier role was allowed to see.
      store.dispatch(baseApi.util.invalidateTags(addTagTypes));
    }
    store.dispatch(startSession({ userId, role, companyId }));
  }

  tokenManager.subscribe(() => {
    const accessToken = tokenManager.getAccessToken();
    // A refresh that ends during a sign-out must not start the session again.
    if (accessToken && jwtDecode(accessToken).sub === getUserId()) adoptToken(accessToken);
  });

  async function clearSession({ hasExpired }) {
    store.dispatch(endSession({ hasExpired }));
    store.dispatch(baseApi.util.resetApiState());
    await tokenManager.clearTokens();
    await Promise.all([
      flushState('workingData'),
      notifications.clearAll(),
      files.clearCache(),
    ]).catch(crashReporter.recordError);
  }

  /** Reads the stored state and tokens. An unreadable secure store leaves the session as it is. */
  async function start() {
    await startStore();
    try {
      const accessToken = await tokenManager.loadAccessToken();
      if (accessToken) adoptToken(accessToken);
      else if (getUserId()) await clearSession({ hasExpired: true });
    } catch (error) {
      crashReporter.recordError(error);
    }
  }

  /** @param {import('../api/tokenManager').TokenPair} tokens */
  async function signIn(tokens) {
    await tokenManager.storeTokens(tokens);
    adoptToken(tokens.access_token);
  }

  async function signOut() {
    // A user can sign out offline. The device's refresh token then expires unused.
    await client.post('/auth/logout', undefined, { timeout: LOGOUT_TIMEOUT_MS }).catch(() => {});
    await clearSession({ hasExpired: false });
  }

  return {
    services,
    i18n,
    client,
    tokenManager,
    store,
    flushState,
    start,
    stop: stopStore,
    signIn,
    signOut,
  };
}
