import { useSelector } from 'react-redux';

/** `isOnline`: requests are expected to succeed. `isLive`: the socket is connected. */
export function useConnection() {
  const { hasNetwork, isServerReachable, isSocketConnected } = useSelector(
    (state) => state.connection,
  );
  return { hasNetwork, isOnline: hasNetwork && isServerReachable, isLive: isSocketConnected };
}
