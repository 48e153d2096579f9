import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createTaskPool } from './taskPool';

const { signal } = new AbortController();

test('runs at most `concurrency` tasks at a time', async () => {
  const runTask = createTaskPool(2);
  let runningCount = 0;
  async function countRunningTasks() {
    runningCount++;
    await yieldToEventLoop();
    return runningCount--;
  }
  const counts = await Promise.all(Array.from({ length: 7 }, () => runTask(countRunningTasks, signal)));
  expect(Math.max(...counts)).toBe(2);
});

test('does not start a task that was aborted while queued', async () => {
  const runTask = createTaskPool(1);
  const controller = new AbortController();
  const task = jest.fn();
  const results = Promise.allSettled([runTask(yieldToEventLoop, signal), runTask(task, controller.signal)]);
  controller.abort();
  await results;
  expect(task).not.toHaveBeenCalled();
});

test('frees the slot of a task that rejects', async () => {
  const runTask = createTaskPool(1);
  await expect(runTask(() => Promise.reject(new Error('Task failed.')), signal)).rejects.toThrow();
  await expect(runTask(async () => 'done', signal)).resolves.toBe('done');
});
