import { AxiosError } from 'axios';

export function createNetworkError(config) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
}

/** The error for a response from a proxy in front of the server. */
export function createStatusError(config, status) {
  const response = { status, data: '<html></html>', headers: {}, config };
  return new AxiosError(`status=${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

/** An `intercept` for `startPhone` that fails the first `count` requests whose URL matches. */
export function failRequests(urlPattern, createError, count = Infinity) {
  let failureCount = 0;
  return async (config, send) => {
    if (!urlPattern.test(config.url) || failureCount >= count) return send(config);
    failureCount += 1;
    throw createError(config);
  };
}

/** The server answers 401 to a token with a wrong signature, as it does to an expired one. */
export function invalidateToken(token) {
  return `${token.slice(0, token.lastIndexOf('.'))}.invalid`;
}

export function withExpiredAccessToken(tokens) {
  return { ...tokens, access_token: invalidateToken(tokens.access_token) };
}

export function withExpiredTokens(tokens) {
  return {
    ...withExpiredAccessToken(tokens),
    refresh_token: invalidateToken(tokens.refresh_token),
  };
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
