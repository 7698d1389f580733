import { createFakeServices, createMemoryStorage } from '../../dev/services';
import { endpointsApi } from '../../src/api/generated/endpoints';
import { saveTokens } from '../../src/api/tokenStorage';
import { createRuntime } from '../../src/runtime/createRuntime';
import { startUserSession } from '../../src/runtime/startUserSession';

import { addCleanup } from './cleanup';
import { API_URL } from './server';

/**
 * Starts the app's data layer on a fake phone, without any screen.
 *
 * @param {object} [options]
 * @param {object} [options.tokens] Written to the secure store before the start.
 * @param {(config: object, send: (config: object) => Promise<object>) => Promise<object>}
 *   [options.intercept] Handles each HTTP request. `send` passes it on to the server.
 * @param {(phone: { services: object, simulator: object }) => void} [options.prepare]
 */
export async function startPhone({
  tokens,
  intercept = (config, send) => send(config),
  prepare,
  storage = createMemoryStorage(),
} = {}) {
  const { services, simulator } = createFakeServices({ apiUrl: API_URL, storage });
  const requests = [];
  const sendRequest = services.network.httpAdapter;
  services.network.httpAdapter = (config) => {
    requests.push(config);
    return intercept(config, sendRequest);
  };
  if (tokens) await saveTokens(services.secureStore, tokens);
  await prepare?.({ services, simulator });

  const runtime = createRuntime(services);
  await runtime.start();
  const getUserId = () => runtime.store.getState().session.userId;
  const sessions = [];

  /** Starts the signed-in user's socket and outbox, as the signed-in screens do. */
  async function startSession() {
    const session = startUserSession(runtime, getUserId());
    sessions.push(session);
    await session.loading;
    return session;
  }

  /** Subscribes to an endpoint, as a mounted screen does. */
  function query(endpointName, args) {
    return runtime.store.dispatch(endpointsApi.endpoints[endpointName].initiate(args));
  }

  function stop() {
    sessions.forEach((session) => session.stop());
    runtime.stop();
  }

  async function restart(options) {
    await runtime.flushState('workingData');
    stop();
    return startPhone({ ...options, storage });
  }

  addCleanup(stop);
  return {
    services,
    simulator,
    runtime,
    getUserId,
    getRequests: (url) => requests.filter((request) => request.url === url),
    startSession,
    query,
    stop,
    restart,
  };
}
