import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { seededRandom, type Random } from '@/dev/scenario/random';
import type { Clock } from '@/lib/clock';

const MAX_DRAIN_STEPS = 20_000;

/** A deterministic event loop: pending I/O completes in a seeded random order, on a virtual clock. */
export class Scheduler {
  readonly random: Random;
  /** While false, `shouldFail` never returns true. */
  faultsEnabled = false;
  private tasks: (() => unknown)[] = [];
  private timers = new Set<{ dueAt: number; callback(): void }>();
  private time = Date.parse('2027-01-08T12:00:00Z');

  readonly clock: Clock = {
    now: () => this.time,
    timeZone: () => 'Europe/Rome',
    after: (delayMs, callback) => {
      const timer = { dueAt: this.time + delayMs, callback };
      this.timers.add(timer);
      return () => this.timers.delete(timer);
    },
  };

  constructor(seed: number) {
    this.random = seededRandom(seed);
  }

  addTask(task: () => unknown) {
    this.tasks.push(task);
  }

  shouldFail(percent: number) {
    return this.faultsEnabled && this.random.below(100) < percent;
  }

  /** Runs one randomly chosen task, if any is pending, and then all promise callbacks. */
  async runNextTask() {
    this.time++;
    if (this.tasks.length > 0) await this.tasks.splice(this.random.below(this.tasks.length), 1)[0]();
    await flushMicrotasks();
  }

  async advanceTime(durationMs: number) {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAt <= this.time && this.timers.delete(timer)) timer.callback();
    }
    await flushMicrotasks();
  }

  /** Runs tasks until none is pending, and calls `afterEach` after every one. Timers do not fire. */
  async drainTasks(afterEach = () => {}) {
    await flushMicrotasks();
    for (let stepCount = 0; this.tasks.length > 0; stepCount++) {
      if (stepCount === MAX_DRAIN_STEPS) throw new Error(`Tasks are still pending after ${stepCount} steps.`);
      await this.runNextTask();
      afterEach();
    }
  }
}
