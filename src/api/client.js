import { CanceledError, create as createAxios, isCancel } from 'axios';

import { createTokenManager } from './tokenManager';

const REQUEST_TIMEOUT_MS = 20_000;
const UNAVAILABLE_STATUSES = [502, 503, 504];

export function buildAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * Creates the axios instance that authorizes each request and repeats it once after a refresh.
 * A request belongs to `config.userId`, by default the user who is signed in when it is made.
 *
 * @param {object} options
 * @param {import('../hooks/useServices').Services} options.services
 * @param {() => string | null} options.getUserId
 * @param {() => string} options.getLanguage
 * @param {() => void} options.onExpire
 * @param {(isReachable: boolean) => void} options.onReachabilityChange
 */
export function createApiClient({
  services,
  getUserId,
  getLanguage,
  onExpire,
  onReachabilityChange,
}) {
  const defaults = {
    baseURL: services.config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.network.httpAdapter,
  };
  const client = createAxios(defaults);
  const tokenManager = createTokenManager({ services, requestRefresh, onExpire });

  async function requestRefresh(refreshToken) {
    // A separate instance, because a 401 from this call must not start another refresh.
    const response = await createAxios(defaults).post('/auth/refresh', undefined, {
      headers: { ...buildAuthorizationHeaders(refreshToken), 'Accept-Language': getLanguage() },
    });
    return response.data;
  }

  function assertSameUser({ userId, url }) {
    if (userId && userId !== getUserId()) {
      throw new CanceledError(`Request for url=${url} belongs to a user who has signed out`);
    }
  }

  async function authorizeRequest(config) {
    config.userId ??= getUserId();
    config.accessToken = config.userId ? await tokenManager.loadAccessToken() : undefined;
    assertSameUser(config);
    config.headers.set(buildAuthorizationHeaders(config.accessToken));
    config.headers.set('Accept-Language', getLanguage());
    return config;
  }

  function acceptResponse(response) {
    onReachabilityChange(true);
    assertSameUser(response.config);
    return response;
  }

  async function recoverFromError(error) {
    const { config, response } = error;
    if (!config || isCancel(error)) throw error;
    onReachabilityChange(Boolean(response) && !UNAVAILABLE_STATUSES.includes(response.status));
    if (response?.status !== 401 || !config.userId || config.isRepeated) throw error;
    assertSameUser(config);
    await tokenManager.refreshTokens(config.accessToken);
    return client.request({ ...config, isRepeated: true });
  }

  client.interceptors.request.use(authorizeRequest);
  client.interceptors.response.use(acceptResponse, recoverFromError);

  return { client, tokenManager };
}
