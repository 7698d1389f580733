import { createSerialQueue } from '../lib/serialQueue';

import { deleteTokens, readTokens, saveTokens } from './tokenStorage';

/**
 * Keeps the token pair in the secure store and rotates it.
 *
 * @typedef {{ access_token: string, refresh_token: string }} TokenPair
 * @param {object} options
 * @param {import('../hooks/useServices').Services} options.services
 * @param {(refreshToken?: string) => Promise<TokenPair>} options.requestRefresh
 * @param {() => void} options.onExpire Called when the server refuses the refresh token.
 */
export function createTokenManager({ services, requestRefresh, onExpire }) {
  const { secureStore, crashReporter } = services;
  const enqueue = createSerialQueue();
  const listeners = new Set();
  /** @type {TokenPair | null | undefined} Undefined until the secure store has been read. */
  let tokens;
  let runningRefresh = null;

  function setTokens(nextTokens) {
    tokens = nextTokens;
    listeners.forEach((listener) => listener());
  }

  /** Rejects if the secure store cannot be read. The next call reads it again. */
  function loadTokens() {
    return enqueue(async () => {
      if (tokens === undefined) setTokens(await readTokens(secureStore));
      return tokens;
    });
  }

  function storeTokens(nextTokens) {
    return enqueue(async () => {
      await saveTokens(secureStore, nextTokens);
      setTokens(nextTokens);
    });
  }

  function clearTokens() {
    return enqueue(async () => {
      setTokens(null);
      await deleteTokens(secureStore).catch(crashReporter.recordError);
    });
  }

  function replaceTokens(previousTokens, nextTokens) {
    return enqueue(async () => {
      // The user signed out while the refresh was running.
      if (tokens !== previousTokens) return;
      try {
        await saveTokens(secureStore, nextTokens);
        setTokens(nextTokens);
      } catch (error) {
        // Using a successor that is not stored would invalidate the refresh token that is.
        setTokens({ ...previousTokens, access_token: nextTokens.access_token });
        crashReporter.recordError(error);
      }
    });
  }

  async function rotateTokens() {
    const previousTokens = await loadTokens();
    try {
      await replaceTokens(previousTokens, await requestRefresh(previousTokens?.refresh_token));
    } catch (error) {
      if (error.response?.status === 401 && tokens === previousTokens) onExpire();
      throw error;
    }
  }

  /** Concurrent callers share one request, and a token that is already replaced causes none. */
  async function refreshTokens(refusedAccessToken) {
    if (tokens && tokens.access_token !== refusedAccessToken) return;
    runningRefresh ??= rotateTokens().finally(() => {
      runningRefresh = null;
    });
    await runningRefresh;
  }

  return {
    loadAccessToken: async () => (await loadTokens())?.access_token,
    getAccessToken: () => tokens?.access_token,
    storeTokens,
    clearTokens,
    refreshTokens,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
