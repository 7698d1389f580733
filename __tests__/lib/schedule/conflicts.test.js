import { findConflict } from '../../../src/lib/schedule/conflicts';
import { cases, time_zone as timeZone } from '../../../test-cases/shift-conflicts.json';

const assignTo = (guardId) => (row, index) => ({ id: `row-${index}`, guard_id: guardId, ...row });
const DAY_SHIFT = { start_at: '2027-07-05T06:00:00Z', end_at: '2027-07-05T14:00:00Z' };

it.each(cases)('answers $expected_code for $name', (testCase) => {
  const schedule = {
    shifts: testCase.other_shifts.map(assignTo('jonas')),
    leave: testCase.leave.map(assignTo('jonas')),
  };

  const conflict = findConflict({ guard_id: 'jonas', ...testCase.shift }, schedule, timeZone);

  expect(conflict?.code ?? null).toBe(testCase.expected_code);
});

it.each([
  ['its stored copy', { id: 'row-0', guard_id: 'jonas' }, 'jonas'],
  ['a shift of another guard', { guard_id: 'jonas' }, 'mia'],
  ['another open shift', { guard_id: null }, null],
])('lets a shift overlap %s', (_name, fields, otherGuardId) => {
  const schedule = { shifts: [DAY_SHIFT].map(assignTo(otherGuardId)), leave: [] };

  expect(findConflict({ ...DAY_SHIFT, ...fields }, schedule, timeZone)).toBeNull();
});
