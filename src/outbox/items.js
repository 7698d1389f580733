/**
 * @typedef {'pending' | 'applied' | 'rejected'} DeliveryState
 * @typedef {{ code: string | null, message: string | null }} DeliveryResult
 * @typedef {import('../hooks/useServices').LocalFile &
 *   { id: string, state: DeliveryState, result: DeliveryResult | null }} OutboxFile
 *
 * @typedef {object} OutboxItem
 * @property {string} id Also the id of the row that the item creates, if any.
 * @property {string} type A `POST /sync` item type, or `chat_message`.
 * @property {object} payload
 * @property {number} sequence Defines the order of sending.
 * @property {number} createdAt Epoch milliseconds.
 * @property {DeliveryState} state
 * @property {DeliveryResult | null} result
 * @property {OutboxFile[]} files An incident's photos.
 */

export const CHAT_MESSAGE_TYPE = 'chat_message';

const STATE_BY_STATUS = { applied: 'applied', duplicate: 'applied', rejected: 'rejected' };

/** An alarm, or the report that it was false, which must follow it. */
export function isAlarm({ type }) {
  return type === 'alarm' || type === 'false_alarm';
}

/** Converts one result of `POST /sync` to the fields that it changes in an item. */
export function toOutcome({ status, code = null, message = null }) {
  const state = STATE_BY_STATUS[status];
  if (!state)
    throw new Error(`Result has status=${status}, expected applied, duplicate or rejected`);
  return { state, result: { code, message } };
}

export function getPendingFiles(item) {
  return item.state === 'rejected' ? [] : item.files.filter((file) => file.state === 'pending');
}

/** The server's result for the item if it was rejected, else for its first rejected file. */
export function getRejection(item) {
  return [item, ...item.files].find(({ state }) => state === 'rejected')?.result ?? null;
}

/** Whether the item or one of its files still has to be sent. */
export function isPending(item) {
  return item.state === 'pending' || getPendingFiles(item).length > 0;
}

/** Whether the server has the item and all of its files. */
export function isDelivered(item) {
  return [item, ...item.files].every(({ state }) => state === 'applied');
}
