import axios, { AxiosError, getAdapter } from 'axios';
import { io } from 'socket.io-client';

export function createFakeNetwork(simulator) {
  const getIsOnline = () => simulator.getState().isOnline;

  function assertOnline(config) {
    if (!getIsOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }

  async function httpAdapter(config) {
    assertOnline(config);
    const response = await getAdapter(axios.defaults.adapter)(config);
    // A response that arrives after the connection was cut is lost, as on a phone.
    assertOnline(config);
    return response;
  }

  function createSocket(url, options) {
    // With no transport, each attempt fails and the client backs off as it does without a signal.
    const getTransports = () => (getIsOnline() ? ['websocket'] : []);
    const socket = io(url, { ...options, forceNew: true, transports: getTransports() });
    simulator.subscribeToKey('isOnline', (isOnline) => {
      socket.io.opts.transports = getTransports();
      if (!isOnline) socket.io.engine?.close();
    });
    return socket;
  }

  return {
    getIsOnline: async () => getIsOnline(),
    subscribe: (listener) => simulator.subscribeToKey('isOnline', listener),
    httpAdapter,
    createSocket,
  };
}
