/** Returns a runner with at most `concurrency` tasks in progress. A task aborted while queued never starts. */
export function createTaskPool(concurrency: number) {
  const queue: (() => void)[] = [];
  let freeSlotCount = concurrency;

  return async function runTask<T>(task: () => Promise<T>, signal: AbortSignal): Promise<T> {
    if (freeSlotCount > 0) freeSlotCount--;
    else await new Promise<void>((resolve) => queue.push(resolve));

    try {
      if (signal.aborted) throw new Error('The task was aborted before it started.');
      return await task();
    } finally {
      const startNext = queue.shift();
      if (startNext) startNext();
      else freeSlotCount++;
    }
  };
}
