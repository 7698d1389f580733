import { toEpochMs } from './time';

const countSites = (sites, state) => sites.filter((site) => site.state === state).length;

/**
 * Names the worst state among `sites`. It claims that all are covered only if each has a guard.
 *
 * @returns {{ name: 'uncovered' | 'short' | 'noShift' | 'asPlanned' | 'bothCovered' | 'covered',
 *   count?: number }}
 */
export function getCoverageHeadline(sites) {
  const problem = ['uncovered', 'short'].find((state) => countSites(sites, state) > 0);
  if (problem) return { name: problem, count: countSites(sites, problem) };

  const count = countSites(sites, 'covered');
  if (count === 0) return { name: 'noShift' };
  if (count < sites.length) return { name: 'asPlanned' };
  return count === 2 ? { name: 'bothCovered' } : { name: 'covered', count };
}

/** Returns the sites that lack guards first, then those with a guard, each in the given order. */
export function sortByUrgency(sites) {
  const states = ['uncovered', 'short', 'covered', 'no_shift'];
  return states.flatMap((state) => sites.filter((site) => site.state === state));
}

/** Returns epoch milliseconds, or null if no site has a recent scan. */
export function getLastScanTime(sites) {
  const timestamps = sites.map((site) => site.last_scanned_at).filter(Boolean);
  return timestamps.length > 0 ? Math.max(...timestamps.map(toEpochMs)) : null;
}

/** Returns the `segments` of ProgressSegments for a tour of `GET /coverage`. */
export function getTourSegments(tour) {
  return Array.from({ length: tour.checkpoint_count }, (_, index) => {
    if (tour.skipped_indexes.includes(index)) return 'skipped';
    if (index < tour.next_index) return 'done';
    return index === tour.next_index && tour.status === 'active' ? 'next' : 'pending';
  });
}
