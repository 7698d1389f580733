import { listMerits, listRequestActions } from '../../src/lib/staffing';

const USERS = {
  requester: { id: 'a', role: 'guard' },
  colleague: { id: 'b', role: 'guard' },
  planner: { id: 'c', role: 'supervisor' },
};

it.each([
  ['requester', 'offer', 'awaiting_approval', ['withdraw']],
  ['colleague', 'offer', 'awaiting_colleague', ['accept']],
  ['colleague', 'swap', 'awaiting_colleague', ['decline', 'accept']],
  ['colleague', 'swap', 'awaiting_approval', []],
  ['planner', 'swap', 'awaiting_colleague', ['reject']],
  ['planner', 'take', 'awaiting_approval', ['reject', 'approve']],
  ['planner', 'call_off', 'awaiting_approval', ['reject', 'release', 'replace']],
  ['planner', 'call_off', 'obsolete', []],
])('lists the actions of the %s for kind %s and status %s', (userKey, kind, status, expected) => {
  expect(listRequestActions({ kind, status, guard_id: 'a' }, USERS[userKey])).toEqual(expected);
});

it('lists no merit that a warning contradicts', () => {
  const replacement = { findings: [{ code: 'short_rest' }], site_shift_count: 2 };

  expect(listMerits(replacement, true)).toEqual(['free', 'licensed', 'withinHours', 'knowsSite']);
});

it('lists no merits for a guard with a conflict', () => {
  expect(listMerits({ has_conflict: true }, true)).toEqual([]);
});
