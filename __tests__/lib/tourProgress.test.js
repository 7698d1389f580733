import { advanceTour, getDeadline, isSkippingRepeat, matchScan } from '../../src/lib/tourProgress';
import cases from '../../test-cases/tour-scans.json';

const SCAN_TIME = Date.parse('2027-01-11T22:00:00Z');

/** Each letter of `route` is a checkpoint id. */
function createTour({ route, next_index: nextIndex = 0, last_scan: lastScan = null }) {
  const steps = [...route].map((checkpointId, index) => ({
    checkpoint_index: index,
    checkpoint_id: checkpointId,
    state: index < nextIndex ? 'skipped' : 'pending',
  }));
  if (lastScan) {
    const scan = { scanned_at: SCAN_TIME - lastScan.age_s * 1000 };
    Object.assign(steps[route.lastIndexOf(lastScan.checkpoint, nextIndex - 1)], {
      state: 'done',
      scan,
    });
  }
  return { status: 'active', started_at: SCAN_TIME, max_gap_min: 5, next_index: nextIndex, steps };
}

const scanStep = (tour, index) =>
  advanceTour(tour, index, { state: 'done', scan: { scanned_at: SCAN_TIME } }, SCAN_TIME);

it.each(cases)('matches a scan: $name', (testCase) => {
  expect(matchScan(createTour(testCase), testCase.scan, SCAN_TIME)).toEqual(testCase.expected);
});

it('skips the steps before a later scan', () => {
  const tour = scanStep(createTour({ route: 'ABC' }), 1);

  expect(tour.steps.map(({ state }) => state)).toEqual(['skipped', 'done', 'pending']);
});

it.each([
  [[0, 1], 'completed'],
  [[1], 'incomplete'],
])('ends after scans at %j as %s', (indexes, expectedStatus) => {
  expect(indexes.reduce(scanStep, createTour({ route: 'AB' })).status).toBe(expectedStatus);
});

it.each([
  ['ABCA', true],
  ['ABCD', false],
])('detects whether the last step of %s is a repeat that skips', (route, expected) => {
  expect(isSkippingRepeat([0, 1].reduce(scanStep, createTour({ route })), 3)).toBe(expected);
});

it('counts the deadline from the last scan', () => {
  const tour = createTour({
    route: 'AB',
    next_index: 1,
    last_scan: { checkpoint: 'A', age_s: 60 },
  });

  expect(getDeadline(tour)).toBe(Date.parse('2027-01-11T22:04:00Z'));
});
