import { addListener, isFulfilled, isPending, isRejected } from '@reduxjs/toolkit';

import { waitForRunningQueries } from '../api/liveUpdates';
import { isDelivered } from '../outbox/items';

function isSnapshotRequest(action) {
  return isPending(action) && action.meta.arg?.endpointName === 'getOfflineSnapshot';
}

/**
 * Removes a delivered item from the outbox once a snapshot that was requested after its delivery
 * is on disk. Screens draw the item until then, so a check-in or a scan never disappears.
 *
 * @returns {() => void} Stops the pruning.
 */
export function startPruning({ store, flushState }, outbox) {
  async function pruneAfterSnapshot(request, { take, pause }) {
    const deliveredIds = outbox
      .getItems()
      .filter(isDelivered)
      .map((item) => item.id);
    if (deliveredIds.length === 0) return;

    const [response] = await take(
      (action) =>
        (isFulfilled(action) || isRejected(action)) &&
        action.meta.requestId === request.meta.requestId,
    );
    if (isRejected(response)) return;

    // Lists that show the same items, such as the incidents, are refetched with the snapshot.
    await pause(waitForRunningQueries(store));
    await pause(flushState('workingData'));
    await outbox.removeItems(deliveredIds);
  }

  const unsubscribe = store.dispatch(
    addListener({ predicate: isSnapshotRequest, effect: pruneAfterSnapshot }),
  );
  return () => unsubscribe({ cancelActive: true });
}
