import { computeDuty, getNextAction, isCheckInOpen } from '../../src/lib/duty';
import windowCases from '../../test-cases/check-in-window.json';

const getTimestamp = (time) => `2027-01-11T${time}:00Z`;

function createShift(id, startTime, endTime) {
  const times = { start_at: getTimestamp(startTime), end_at: getTimestamp(endTime) };
  return { id, site_id: 'site', status: 'published', ...times };
}

function createItem(id, type, time, payload) {
  return { id, type, state: 'pending', payload: { occurred_at: getTimestamp(time), ...payload } };
}

const SNAPSHOT = {
  shifts: [createShift('early', '06:00', '14:00')],
  sites: [{ id: 'site' }],
  routes: [{ id: 'route', site_id: 'site', checkpoint_ids: ['A', 'B'] }],
  checkpoints: [{ id: 'A' }, { id: 'B' }],
  time_entries: [],
  tour_run: null,
};
const ON_ENTRY = { time_entry_id: 'entry' };
const CHECK_IN = createItem('entry', 'check_in', '05:55', { shift_id: 'early' });
const TOUR_START = createItem('tour', 'tour_start', '06:30', {
  shift_id: 'early',
  route_id: 'route',
});
const SCAN = createItem('scan', 'scan', '06:35', { tour_run_id: 'tour', checkpoint_index: 0 });
const BREAK_START = createItem('break', 'break_start', '10:00', ON_ENTRY);
const BREAK_END = createItem('break-end', 'break_end', '10:30', ON_ENTRY);
const CHECK_OUT = createItem('check-out', 'check_out', '14:00', ON_ENTRY);

function getAction(snapshot, items, time) {
  const currentTime = Date.parse(getTimestamp(time));
  return getNextAction(computeDuty(snapshot, items), snapshot, currentTime)?.action;
}

it.each(windowCases)('opens check-in like the server: $name', (testCase) => {
  expect(isCheckInOpen(testCase, Date.parse(testCase.time))).toBe(testCase.expected_code === null);
});

it.each([
  ['view', '05:00', []],
  ['checkIn', '05:45', []],
  ['startTour', '06:00', [CHECK_IN]],
  ['continueTour', '06:40', [CHECK_IN, TOUR_START]],
  ['endBreak', '10:10', [CHECK_IN, TOUR_START, BREAK_START]],
  ['checkOut', '14:00', [CHECK_IN]],
  ['checkOut', '16:01', [CHECK_IN, TOUR_START]],
  [undefined, '14:05', [CHECK_IN, CHECK_OUT]],
])('offers %s at %s', (expectedAction, time, items) => {
  expect(getAction(SNAPSHOT, items, time)).toBe(expectedAction);
});

it('offers the move into an adjoining shift', () => {
  const snapshot = {
    ...SNAPSHOT,
    shifts: [...SNAPSHOT.shifts, createShift('late', '14:00', '20:00')],
  };

  expect(getAction(snapshot, [CHECK_IN], '13:50')).toBe('moveToShift');
});

it('ignores a rejected check-in', () => {
  expect(computeDuty(SNAPSHOT, [{ ...CHECK_IN, state: 'rejected' }]).entry).toBeNull();
});

it('ends the break and the tour at check-out', () => {
  const duty = computeDuty(SNAPSHOT, [CHECK_IN, TOUR_START, BREAK_START, CHECK_OUT]);

  expect(duty.entries[0].breaks[0].end_at).toBe(getTimestamp('14:00'));
  expect(duty.latestTour.status).toBe('incomplete');
});

it('changes nothing for items that the snapshot already contains', () => {
  const secondBreak = createItem('second-break', 'break_start', '12:00', ON_ENTRY);
  const items = [CHECK_IN, TOUR_START, SCAN, BREAK_START, BREAK_END, secondBreak];
  const duty = computeDuty(SNAPSHOT, items);

  const newerSnapshot = { ...SNAPSHOT, time_entries: duty.entries, tour_run: duty.tour };

  expect(computeDuty(newerSnapshot, items)).toEqual(duty);
});

it('keeps an open entry whose shift went to another guard', () => {
  const { entries } = computeDuty(SNAPSHOT, [CHECK_IN]);

  const duty = computeDuty({ ...SNAPSHOT, shifts: [], time_entries: entries }, []);

  expect(duty.shift).toMatchObject({ id: 'early', end_at: getTimestamp('14:00') });
});
