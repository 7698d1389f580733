import { createRetryWorker, getBackoffDelay } from '../lib/retryWorker';

const MAX_RECONNECTION_DELAY_MS = 10_000;

/**
 * Connects the signed-in user's socket and keeps it connected.
 *
 * socket.io-client recovers from a lost transport by itself. It stays closed after the server has
 * refused or ended the connection, which happens when the access token expires.
 */
export function openSocket({ services, tokenManager }) {
  const { origin, pathname } = new URL(services.config.apiUrl);
  let sentAccessToken;
  let refusalCount = 0;
  let renewalTimer;
  let isClosed = false;

  const socket = services.network.createSocket(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    async auth(sendCredentials) {
      // An unreadable secure store leads to a refusal, and so to another attempt.
      sentAccessToken = await tokenManager.loadAccessToken().catch(() => undefined);
      sendCredentials({ token: sentAccessToken });
    },
  });

  const renewalWorker = createRetryWorker(async () => {
    await tokenManager.refreshTokens(sentAccessToken);
    if (!isClosed) socket.connect();
  });

  function renewIfRefused() {
    if (socket.active || isClosed) return;
    clearTimeout(renewalTimer);
    const delayMs = refusalCount === 0 ? 0 : getBackoffDelay(refusalCount);
    renewalTimer = setTimeout(renewalWorker.trigger, delayMs);
    refusalCount += 1;
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', renewIfRefused);
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') renewIfRefused();
  });

  return {
    socket,
    /** Replaces the connection at once, where a dead one would be noticed only by a ping timeout. */
    reconnect() {
      socket.disconnect().connect();
    },
    close() {
      isClosed = true;
      clearTimeout(renewalTimer);
      renewalWorker.stop();
      socket.disconnect();
    },
  };
}
