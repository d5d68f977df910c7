const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/**
 * Wraps `task` so that runs never overlap and a failed run is retried with exponential backoff.
 *
 * `run()` resolves with `{ error }` (null on success) once a run that started after the call has
 * ended. Calls made during a run share one following run.
 */
export function createRetryingTask(task) {
  let lastRun = Promise.resolve();
  let queuedRun = null;
  let retryTimer;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry() {
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(run, retryDelayMs);
  }

  async function executeTask() {
    queuedRun = null;
    clearTimeout(retryTimer);
    if (isStopped) return { error: new Error('The task was stopped') };
    try {
      await task();
      failureCount = 0;
      return { error: null };
    } catch (error) {
      if (!isStopped) scheduleRetry();
      return { error };
    }
  }

  function run() {
    queuedRun ??= lastRun.then(executeTask);
    lastRun = queuedRun;
    return queuedRun;
  }

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, stop };
}
