/**
 * @typedef {import('../api/generated/types').components['schemas']['MessageOut']} Message
 *
 * @typedef {object} MessageRow
 * @property {string} id
 * @property {string | null} text
 * @property {string | number} createdAt
 * @property {'received' | 'sending' | 'sent' | 'read' | 'failed'} state
 * @property {string} senderId
 * @property {string} [senderName]
 * @property {string} [failureMessage]
 * @property {boolean} isFirstOfDay
 * @property {boolean} isFirstOfSender
 */

/** Returns the union in sequence order. Of two copies, the one in `newMessages` is kept. */
export function mergeMessages(messages, newMessages) {
  const messageById = new Map(
    [...messages, ...newMessages].map((message) => [message.id, message]),
  );
  return [...messageById.values()].sort((first, second) => first.sequence - second.sequence);
}

/** Returns the first message whose successor is missing although a later one is present. */
export function findMessageBeforeGap(messages) {
  return messages.find((message, index) => messages[index + 1]?.sequence > message.sequence + 1);
}

function toStoredRow(message, userId, othersReadSequence) {
  const ownState = message.sequence <= othersReadSequence ? 'read' : 'sent';
  return {
    id: message.id,
    text: message.text,
    createdAt: message.created_at,
    senderId: message.sender_id,
    senderName: message.sender_name,
    state: message.sender_id === userId ? ownState : 'received',
  };
}

function toQueuedRow(item, userId) {
  return {
    id: item.id,
    text: item.payload.text,
    createdAt: item.createdAt,
    senderId: userId,
    state: item.state === 'rejected' ? 'failed' : 'sending',
    failureMessage: item.result?.message,
  };
}

/**
 * Returns the stored messages followed by the outbox's, oldest first.
 *
 * @param {(instant: string | number) => string} input.getDate The local date of an instant.
 * @returns {MessageRow[]}
 */
export function buildMessageRows({ messages, queuedItems, userId, othersReadSequence, getDate }) {
  const storedIds = new Set(messages.map((message) => message.id));
  const rows = [
    ...messages.map((message) => toStoredRow(message, userId, othersReadSequence)),
    ...queuedItems.filter(({ id }) => !storedIds.has(id)).map((item) => toQueuedRow(item, userId)),
  ];
  const dates = rows.map((row) => getDate(row.createdAt));
  return rows.map((row, index) => {
    const isFirstOfDay = dates[index] !== dates[index - 1];
    const isFirstOfSender = isFirstOfDay || row.senderId !== rows[index - 1].senderId;
    return { ...row, isFirstOfDay, isFirstOfSender };
  });
}
