import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { SECOND_MS } from '../lib/time';

import { useConnection } from './useConnection';
import { usePositionPayload } from './usePositionPayload';
import { useSocketEmit } from './useSocket';

const SHARING_INTERVAL_MS = 30 * SECOND_MS;

/** While `isActive`, sends the latest position over the socket: at once, then every 30 s. */
export function usePositionSharing(isActive) {
  const emit = useSocketEmit();
  const { isLive } = useConnection();
  const getPositionPayload = usePositionPayload({ shouldWatch: isActive });
  const hasPosition = useSelector((state) => state.position.position !== null);

  useEffect(() => {
    if (!isActive || !isLive || !hasPosition) return undefined;

    function sendPosition() {
      const position = getPositionPayload();
      if ('lat' in position) emit('position:update', position);
    }

    sendPosition();
    const intervalId = setInterval(sendPosition, SHARING_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isActive, isLive, hasPosition, emit, getPositionPayload]);
}
