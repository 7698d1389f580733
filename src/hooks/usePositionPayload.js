import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useStore } from 'react-redux';

import { MINUTE_MS } from '../lib/time';
import { storePosition } from '../store/positionSlice';

import { useServices } from './useServices';

// An older fix would place a scan or an alarm where the guard no longer is.
const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;

/** Keeps the store's position current while `isActive`, in the foreground and with permission. */
export function usePositionWatch(isActive) {
  const { location, clock } = useServices();
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isActive) return undefined;
    let isMounted = true;
    let stopWatch = null;

    async function updateWatch() {
      const permission = await location.getPermission();
      if (!isMounted || permission !== 'granted' || AppState.currentState === 'background') {
        stopWatch?.();
        stopWatch = null;
        return;
      }
      stopWatch ??= location.watchPosition((position) =>
        dispatch(storePosition({ position, receivedAt: clock.getTime() })),
      );
    }

    updateWatch();
    const subscription = AppState.addEventListener('change', updateWatch);
    return () => {
      isMounted = false;
      subscription.remove();
      stopWatch?.();
    };
  }, [isActive, location, clock, dispatch]);
}

/**
 * Returns `getPositionPayload()`, which never waits: the position fields of a sync payload, or `{}`
 * without a recent fix.
 *
 * @param {{ shouldWatch?: boolean }} [options] Pass false in a component that is always mounted.
 */
export function usePositionPayload({ shouldWatch = true } = {}) {
  const { clock } = useServices();
  const store = useStore();
  usePositionWatch(shouldWatch);

  return useCallback(() => {
    const { position, receivedAt } = store.getState().position;
    return position && clock.getTime() - receivedAt <= MAX_POSITION_AGE_MS ? position : {};
  }, [store, clock]);
}
