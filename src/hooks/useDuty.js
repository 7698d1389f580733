import { useMemo } from 'react';

import { computeDuty } from '../lib/duty';

import { useOfflineSnapshot } from './useOfflineSnapshot';
import { useOutbox } from './useOutbox';

/**
 * The guard's duty state, with the outbox applied on top of the offline snapshot.
 *
 * @returns {import('../lib/duty').Duty & { snapshot: object | undefined }}
 */
export function useDuty() {
  const { data: snapshot } = useOfflineSnapshot();
  const { items } = useOutbox();
  return useMemo(() => ({ snapshot, ...computeDuty(snapshot, items) }), [snapshot, items]);
}
