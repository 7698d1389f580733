/**
 * The progress of a tour, in the shape of the API's `TourRunDetail`. The server has the same scan
 * rule, and both are tested against test-cases/tour-scans.json.
 */
import { MINUTE_MS, toEpochMs } from './time';

const DUPLICATE_SCAN_WINDOW_MS = MINUTE_MS;

function findLastScannedStep(tour) {
  return tour.steps.findLast((step) => step.state === 'done');
}

/**
 * @returns {{ outcome: 'matched' | 'ignored' | 'already_scanned' | 'passed' | 'unknown',
 *   index?: number }} `index` is that of the matched step.
 */
export function matchScan(tour, checkpointId, scannedAt) {
  const steps = tour.steps.filter((step) => step.checkpoint_id === checkpointId);
  if (steps.length === 0) return { outcome: 'unknown' };

  const index = steps.find((step) => step.checkpoint_index >= tour.next_index)?.checkpoint_index;
  const lastStep = findLastScannedStep(tour);
  if (lastStep?.checkpoint_id === checkpointId) {
    const elapsedMs = Math.abs(toEpochMs(scannedAt) - toEpochMs(lastStep.scan.scanned_at));
    if (elapsedMs <= DUPLICATE_SCAN_WINDOW_MS) return { outcome: 'ignored' };
    // "Can't scan" can make the last-scanned checkpoint the next one, as in A, B, A.
    if (index !== tour.next_index) return { outcome: 'already_scanned' };
  }
  return index === undefined ? { outcome: 'passed' } : { outcome: 'matched', index };
}

/** Whether a match at `index` skips others with a checkpoint that was scanned before. */
export function isSkippingRepeat(tour, index) {
  const checkpointId = tour.steps[index].checkpoint_id;
  return (
    index > tour.next_index &&
    tour.steps.some((step) => step.checkpoint_id === checkpointId && step.state === 'done')
  );
}

export function countSteps(tour, state) {
  return tour.steps.filter((step) => step.state === state).length;
}

export function endTour(tour, endedAt) {
  const isComplete = countSteps(tour, 'done') === tour.steps.length;
  return { ...tour, status: isComplete ? 'completed' : 'incomplete', ended_at: endedAt };
}

/** Applies `changes` to the step at `index`, and skips the pending steps before it. */
export function advanceTour(tour, index, changes, occurredAt) {
  if (index < tour.next_index) return tour;
  const steps = tour.steps.map((step) => {
    if (step.checkpoint_index === index) return { ...step, ...changes };
    const isBypassed = step.checkpoint_index < index && step.state === 'pending';
    return isBypassed ? { ...step, state: 'skipped' } : step;
  });
  const advancedTour = { ...tour, steps, next_index: index + 1 };
  return index + 1 < steps.length ? advancedTour : endTour(advancedTour, occurredAt);
}

/** Returns when the next checkpoint is overdue, in epoch milliseconds of the phone's clock. */
export function getDeadline(tour) {
  const countedFrom = findLastScannedStep(tour)?.scan.scanned_at ?? tour.started_at;
  return toEpochMs(countedFrom) + tour.max_gap_min * MINUTE_MS;
}

/** @returns {'done' | 'skipped' | 'next' | 'pending'} */
export function getStepState(tour, step) {
  const isNext = tour.status === 'active' && step.checkpoint_index === tour.next_index;
  return isNext ? 'next' : step.state;
}
