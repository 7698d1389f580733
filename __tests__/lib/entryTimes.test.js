import {
  findTimeProblem,
  getChangedTimes,
  toEntryTimes,
  toFormValues,
} from '../../src/lib/entryTimes';

const ZONE = 'Europe/Berlin';
const NIGHT_ENTRY = {
  check_in_at: '2027-01-04T21:00:42Z',
  check_out_at: '2027-01-05T05:00:00Z',
  breaks: [{ start_at: '2027-01-05T01:00:07Z', end_at: '2027-01-05T01:30:00Z' }],
};

function editEntry(entry, formChanges) {
  const values = { ...toFormValues(entry, NIGHT_ENTRY.check_out_at, ZONE), ...formChanges };
  return getChangedTimes(toEntryTimes(values, entry, ZONE), entry);
}

it('reports only the edited time, so that the others keep their seconds', () => {
  expect(editEntry(NIGHT_ENTRY, { check_out_time: '06:30' })).toEqual({
    check_out_at: '2027-01-05T05:30:00.000Z',
  });
});

it('keeps an untouched check-in in the second occurrence of a repeated hour', () => {
  const entry = { check_in_at: '2027-10-31T01:30:00Z', check_out_at: null, breaks: [] };

  expect(editEntry(entry, {})).toEqual({});
});

it('dates the end of a break that crosses midnight on the next day', () => {
  const { breaks } = editEntry(NIGHT_ENTRY, {
    breaks: [{ start_time: '23:45', end_time: '00:15' }],
  });

  expect(breaks).toEqual([
    { start_at: '2027-01-04T22:45:00.000Z', end_at: '2027-01-04T23:15:00.000Z' },
  ]);
});

it.each([
  ['2027-01-04T08:00:00Z', '2027-01-04T08:00:00Z', 'reversed'],
  ['2027-01-04T08:00:00Z', '2027-01-05T08:01:00Z', 'tooLong'],
  ['2027-01-05T08:00:00Z', '2027-01-05T12:01:00Z', 'inFuture'],
  ['2027-01-05T12:01:00Z', null, 'inFuture'],
  ['2027-01-04T08:00:00Z', '2027-01-05T08:00:00Z', null],
])('finds in %s to %s the problem %s', (checkInAt, checkOutAt, expectedProblem) => {
  const times = { check_in_at: checkInAt, check_out_at: checkOutAt };

  expect(findTimeProblem(times, Date.parse('2027-01-05T12:00:00Z'))).toBe(expectedProblem);
});
