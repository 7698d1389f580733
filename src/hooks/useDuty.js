import { lruMemoize } from '@reduxjs/toolkit';

import { computeDuty } from '../lib/duty';

import { useOfflineSnapshot } from './useOfflineSnapshot';
import { useOutbox } from './useOutbox';

// Many components use the hook at once, so they share one result.
const getDuty = lruMemoize((snapshot, items) => ({ snapshot, ...computeDuty(snapshot, items) }));

/**
 * The guard's duty state, with the outbox applied on top of the offline snapshot.
 *
 * @returns {import('../lib/duty').Duty & { snapshot: object | undefined }}
 */
export function useDuty() {
  const { data: snapshot } = useOfflineSnapshot();
  const { items } = useOutbox();
  return getDuty(snapshot, items);
}
