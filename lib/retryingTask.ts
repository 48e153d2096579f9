import { retryDelay, type Clock, type Stop } from './clock';

/** Creates a task that repeats `runAttempt` with exponential backoff while it rejects or resolves to false. */
export function createRetryingTask(clock: Clock, runAttempt: () => Promise<boolean>) {
  let failureCount = 0;
  let cancelRetry: Stop | undefined;
  let isStopped = false;

  /** Runs one attempt now. It replaces any retry that was scheduled. */
  async function runTask(): Promise<void> {
    const hasSucceeded = await runAttempt().catch(() => false);
    cancelRetry?.();
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!hasSucceeded && !isStopped)
      cancelRetry = clock.after(retryDelay(failureCount), () => void runTask());
  }

  function stopRetries(): void {
    isStopped = true;
    cancelRetry?.();
  }

  return { runTask, stopRetries, isStopped: () => isStopped };
}
