import { buildMessageRows, findMessageBeforeGap, mergeMessages } from '../../src/lib/chatMessages';

function createMessage(sequence, fields) {
  const defaults = { sender_id: 'peer', text: 'Hello', created_at: '2027-01-11T08:00:00Z' };
  return { id: `message-${sequence}`, sequence, ...defaults, ...fields };
}

function createQueuedItem(id, state = 'pending') {
  return { id, state, payload: { text: 'Queued' }, createdAt: '2027-01-11T09:00:00Z' };
}

function buildRows(messages, queuedItems = []) {
  const getDate = (instant) => instant.slice(0, 10);
  return buildMessageRows({ messages, queuedItems, userId: 'me', othersReadSequence: 1, getDate });
}

it('merges overlapping pages in sequence order', () => {
  const merged = mergeMessages([2, 3].map(createMessage), [2, 1].map(createMessage));

  expect(merged.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
});

it.each([
  [[4, 5, 9, 10], 5],
  [[4, 5, 6], undefined],
  [[], undefined],
])('finds the message before the gap in %j', (sequences, expected) => {
  expect(findMessageBeforeGap(sequences.map(createMessage))?.sequence).toBe(expected);
});

it('gives each own message its delivery state', () => {
  const messages = [1, 2].map((sequence) => createMessage(sequence, { sender_id: 'me' }));

  const rows = buildRows(messages, [createQueuedItem('a', 'rejected'), createQueuedItem('b')]);

  expect(rows.map(({ state }) => state)).toEqual(['read', 'sent', 'failed', 'sending']);
});

it('shows a message once while it is both stored and queued', () => {
  expect(buildRows([createMessage(1)], [createQueuedItem('message-1')])).toHaveLength(1);
});

it('starts a day at its first message', () => {
  const nextDay = createMessage(3, { created_at: '2027-01-12T08:00:00Z' });

  const rows = buildRows([createMessage(1), createMessage(2), nextDay]);

  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});
