import { getCoverageHeadline, getTourSegments, sortByUrgency } from '../../src/lib/coverage';

const createSites = (states) => states.map((state) => ({ state }));

it.each([
  [['covered', 'short', 'uncovered'], { name: 'uncovered', count: 1 }],
  [['covered', 'short', 'short'], { name: 'short', count: 2 }],
  [['covered', 'no_shift'], { name: 'asPlanned' }],
  [['no_shift'], { name: 'noShift' }],
  [['covered', 'covered'], { name: 'bothCovered' }],
  [['covered'], { name: 'covered', count: 1 }],
])('sums up sites that are %j', (states, expected) => {
  expect(getCoverageHeadline(createSites(states))).toEqual(expected);
});

it('sorts sites that lack guards first', () => {
  const sites = sortByUrgency(createSites(['no_shift', 'covered', 'uncovered']));

  expect(sites).toEqual(createSites(['uncovered', 'covered', 'no_shift']));
});

it.each([
  ['active', ['done', 'skipped', 'next', 'pending']],
  ['incomplete', ['done', 'skipped', 'pending', 'pending']],
])('gives the segments of an %s tour', (status, expected) => {
  const tour = { status, checkpoint_count: 4, next_index: 2, skipped_indexes: [1] };

  expect(getTourSegments(tour)).toEqual(expected);
});
