import { createRetryWorker } from '../lib/retryWorker';

import { LANES } from './lanes';

function startLane(lane, context) {
  const getWaitingItems = () => context.outbox.getItems().filter(lane.isWaiting);
  let knownIds = new Set();
  let isStopped = false;

  const worker = createRetryWorker(async () => {
    while (!isStopped && getWaitingItems().length > 0) {
      await lane.send(getWaitingItems(), context);
    }
  }, lane.getRetryDelay);

  // Only a new item ends a retry delay. A change in another lane does not.
  function triggerOnNewItem() {
    const waitingIds = getWaitingItems().map((item) => item.id);
    const hasNewItem = waitingIds.some((id) => !knownIds.has(id));
    knownIds = new Set(waitingIds);
    if (hasNewItem) worker.trigger();
  }

  const unsubscribe = context.outbox.subscribe(triggerOnNewItem);
  triggerOnNewItem();

  return {
    trigger: worker.trigger,
    stop() {
      isStopped = true;
      unsubscribe();
      worker.stop();
    },
  };
}

/**
 * Sends the outbox's items until `stop()`. `retryNow()` ends every retry delay.
 *
 * @param {import('./lanes').LaneContext} context
 */
export function startSending(context) {
  const lanes = LANES.map((lane) => startLane(lane, context));
  return {
    retryNow: () => Promise.all(lanes.map((lane) => lane.trigger())),
    stop: () => lanes.forEach((lane) => lane.stop()),
  };
}
