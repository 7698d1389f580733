import { useSelector } from 'react-redux';

/** `isOnline`: requests are expected to succeed. `isLive`: the socket is connected. */
export function useConnection() {
  const { hasNetwork, isServerReachable, isSocketConnected } = useSelector(
    (state) => state.connection,
  );
  // The system can report no network although a connection works.
  const isOnline = isServerReachable && (hasNetwork || isSocketConnected);
  return { hasNetwork, isOnline, isLive: isSocketConnected };
}
