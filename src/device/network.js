import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { io } from 'socket.io-client';

// `isInternetReachable` is false on a site's closed network, where the server may still answer.
const hasConnection = ({ isConnected }) => isConnected !== false;

export const network = {
  getIsOnline: async () => hasConnection(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
  createSocket: io,
};
