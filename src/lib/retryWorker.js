const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;

/** Exponential backoff. The jitter spreads the retries of many phones after a server restart. */
export function getBackoffDelay(failureCount) {
  const delayMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/**
 * Runs `task` after each `trigger()`, never concurrently, and retries it until it resolves.
 * A trigger during a run causes one more run. A trigger during a retry delay ends the delay.
 *
 * @param {() => Promise<void>} task
 * @param {(failureCount: number) => number} getRetryDelay Milliseconds.
 */
export function createRetryWorker(task, getRetryDelay = getBackoffDelay) {
  let isRunning = false;
  let isStopped = false;
  let isRunRequested = false;
  let failureCount = 0;
  let retryTimer;

  async function trigger() {
    isRunRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      await runTask();
    }
    isRunning = false;
  }

  async function runTask() {
    try {
      await task();
      failureCount = 0;
    } catch {
      failureCount += 1;
      if (!isStopped) retryTimer = setTimeout(trigger, getRetryDelay(failureCount));
    }
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { trigger, stop };
}
