import { isTransientError } from '../api/errors';
import { uploadFile } from '../api/transfers';

import { takeBatch, toSyncItem } from './batches';
import { CHAT_MESSAGE_TYPE, getPendingFiles, isAlarm, toOutcome } from './items';

const SYNC_TIMEOUT_MS = 60_000;
const ALARM_TIMEOUT_MS = 10_000;
const ALARM_RETRY_DELAY_MS = 2000;
const MESSAGE_TIMEOUT_MS = 10_000;

/**
 * A lane sends one kind of item, independently of the other lanes. `send` rejects to be retried.
 *
 * @typedef {object} Lane
 * @property {(item: import('./items').OutboxItem) => boolean} isWaiting
 * @property {(items: import('./items').OutboxItem[], context: LaneContext) => Promise<void>} send
 * @property {() => number} [getRetryDelay] By default, exponential backoff.
 *
 * @typedef {object} LaneContext
 * @property {import('../runtime/createRuntime').Runtime} runtime
 * @property {ReturnType<import('./createOutbox').createOutbox>} outbox
 * @property {import('socket.io-client').Socket} socket
 * @property {() => void} onConfirm Called after the server has answered for a field item.
 */

async function postBatch(items, { runtime, outbox, onConfirm }, timeout) {
  const batch = takeBatch(items);
  const body = {
    sent_at: new Date(runtime.services.clock.getTime()).toISOString(),
    items: batch.map(toSyncItem),
  };
  const { data } = await runtime.client.post('/sync', body, { timeout, userId: outbox.userId });
  // A response without an item's result, such as a captive portal's page, throws here.
  const resultById = new Map(data.results.map((result) => [result.id, result]));
  const outcomes = batch.map(({ id }) => ({ id, outcome: toOutcome(resultById.get(id)) }));
  await outbox.recordOutcomes(outcomes);
  onConfirm();
}

/** Only a refusal of the item itself rejects it. A 401 says nothing about the item. */
function toRejectionOrThrow(error) {
  if (isTransientError(error) || error.status === 401) throw error;
  return { ...error, status: 'rejected' };
}

async function requestPhotoUpload(incident, file, { runtime, outbox }) {
  try {
    const path = `/incidents/${incident.id}/photos`;
    await uploadFile(runtime, { path, file, fields: { id: file.id }, userId: outbox.userId });
    return { status: 'applied' };
  } catch (error) {
    return toRejectionOrThrow(error);
  }
}

/** One upload runs at a time, because phones limit the number of connections to one host. */
async function uploadPhotos(incidents, context) {
  const errors = [];
  for (const incident of incidents) {
    for (const file of getPendingFiles(incident)) {
      try {
        const result = await requestPhotoUpload(incident, file, context);
        await context.outbox.recordFileOutcome(incident.id, file.id, toOutcome(result));
        context.onConfirm();
      } catch (error) {
        errors.push(error);
      }
    }
  }
  if (errors.length > 0) throw errors[0];
}

async function sendChatMessage([{ id, payload }], { outbox, socket }) {
  if (!socket.connected) throw new Error(`Cannot send message id=${id}: socket is disconnected`);
  const ack = await socket
    .timeout(MESSAGE_TIMEOUT_MS)
    .emitWithAck('message:send', { id, ...payload });
  const result = ack.error ? toRejectionOrThrow({ ...ack.error, status: ack.http_status }) : ack;
  const outcome = toOutcome(result);
  // The sender's own `message:new` event precedes the acknowledgement and replaces the item.
  if (outcome.state === 'applied') await outbox.removeItems([id]);
  else await outbox.recordOutcomes([{ id, outcome }]);
}

/** @type {Lane[]} */
export const LANES = [
  {
    isWaiting: (item) => item.state === 'pending' && isAlarm(item),
    send: (alarms, context) => postBatch(alarms, context, ALARM_TIMEOUT_MS),
    getRetryDelay: () => ALARM_RETRY_DELAY_MS,
  },
  {
    isWaiting: (item) =>
      item.state === 'pending' && !isAlarm(item) && item.type !== CHAT_MESSAGE_TYPE,
    send: (items, context) => postBatch(items, context, SYNC_TIMEOUT_MS),
  },
  {
    isWaiting: (item) => item.state === 'applied' && getPendingFiles(item).length > 0,
    send: uploadPhotos,
  },
  {
    isWaiting: ({ state, type }) => state === 'pending' && type === CHAT_MESSAGE_TYPE,
    send: sendChatMessage,
  },
];
