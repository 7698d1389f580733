import { useCallback, useEffect, useEffectEvent } from 'react';

import { useUserSession } from './useUserSession';

/** Calls `listener(payload)` for each `event` while the component is mounted. */
export function useSocketEvent(event, listener) {
  const { socket } = useUserSession();
  const handleEvent = useEffectEvent(listener);

  useEffect(() => {
    const forwardEvent = (payload) => handleEvent(payload);
    socket.on(event, forwardEvent);
    return () => {
      socket.off(event, forwardEvent);
    };
  }, [socket, event]);
}

/** Returns `emit(event, payload)`, which drops the event while the socket is down. */
export function useSocketEmit() {
  const { socket } = useUserSession();
  return useCallback(
    (event, payload) => {
      if (socket.connected) socket.emit(event, payload);
    },
    [socket],
  );
}
