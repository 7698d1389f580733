import { createRetryWorker, getBackoffDelay } from '../../src/lib/retryWorker';
import { createDeferred } from '../support/faults';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const createFailingTask = () => jest.fn().mockRejectedValue(new Error('Offline'));

it('retries a failing task after each delay', async () => {
  const task = createFailingTask();
  createRetryWorker(task, () => 2000).trigger();

  await jest.advanceTimersByTimeAsync(6000);

  expect(task).toHaveBeenCalledTimes(4);
});

it('runs once more, and not concurrently, when triggered during a run', async () => {
  const firstRun = createDeferred();
  const task = jest.fn(() => firstRun.promise);
  const worker = createRetryWorker(task);
  const completion = worker.trigger();

  worker.trigger();
  worker.trigger();
  expect(task).toHaveBeenCalledTimes(1);
  firstRun.resolve();
  await completion;

  expect(task).toHaveBeenCalledTimes(2);
});

it('does not retry after it is stopped', async () => {
  const task = createFailingTask();
  const worker = createRetryWorker(task);
  await worker.trigger();

  worker.stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(task).toHaveBeenCalledTimes(1);
});

it.each([
  [1, 1000],
  [3, 4000],
  [5000, 30_000],
])('waits after failure %i for at most %i ms', (failureCount, maxDelayMs) => {
  const delayMs = getBackoffDelay(failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
