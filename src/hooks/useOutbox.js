import { useSyncExternalStore } from 'react';

import { getRejection, isPending } from '../outbox/items';

import { useUserSession } from './useUserSession';

/**
 * The signed-in user's outbox, oldest item first.
 *
 * `append({type, payload, id?, files?})` resolves to the item once it is on disk. An applied item
 * stays listed until stored server data contains it, and can be in both for a while, so apply
 * items to server data by id.
 */
export function useOutbox() {
  const { outbox, retryNow } = useUserSession();
  /** @type {import('../outbox/items').OutboxItem[]} */
  const items = useSyncExternalStore(outbox.subscribe, outbox.getItems);
  return {
    items,
    pendingCount: items.filter(isPending).length,
    rejectedCount: items.filter(getRejection).length,
    append: outbox.append,
    dismiss: outbox.dismiss,
    retryNow,
  };
}
