import fc from 'fast-check';
import { generateCommand } from './commands';
import type { SimulatedDevice } from './device';
import {
  assertAppliedExactlyOnce,
  assertEqualToServer,
  assertNoDoubleCount,
  recordServerHistory,
} from './invariants';
import type { Scheduler } from './scheduler';
import { createSimulation } from './setup';

const SCHEDULE_COUNT = Number(process.env.SCHEDULES ?? 100);
const STEPS_PER_SCHEDULE = 400;
const MAX_RETRY_DELAY_MS = 60_000;
/** Each round releases the commands that a parked one blocked, so this bounds the length of such a chain. */
const RECOVERY_ROUNDS = 12;

async function runRandomStep(scheduler: Scheduler, device: SimulatedDevice) {
  const { random } = scheduler;
  const percentile = random.below(100);
  const ledger = random.pick(device.getLedgers());
  if (percentile < 1) await device.restart();
  else if (percentile < 2) device.discardParkedItems();
  else if (percentile < 5) await scheduler.advanceTime(random.below(20_000));
  else if (percentile < 12 && ledger)
    void device.dispatch(generateCommand({ ledger, random, createId: device.createId }));
  await scheduler.runNextTask();
}

async function runSchedule(seed: number) {
  const { scheduler, world, devices } = await createSimulation(seed);
  const history = recordServerHistory(world.database);
  const checkBalances = () => devices.forEach((device) => assertNoDoubleCount(device, history));
  for (const device of devices) await device.restart();

  scheduler.faultsEnabled = true;
  for (let step = 0; step < STEPS_PER_SCHEDULE; step++) {
    await runRandomStep(scheduler, scheduler.random.pick(devices));
    checkBalances();
  }

  scheduler.faultsEnabled = false;
  for (let round = 0; round < RECOVERY_ROUNDS; round++) {
    for (const device of devices) device.discardParkedItems();
    await scheduler.advanceTime(MAX_RETRY_DELAY_MS);
    await scheduler.drainTasks(checkBalances);
  }

  for (const device of devices) {
    assertAppliedExactlyOnce(device, history);
    assertEqualToServer(device, world.database);
  }
}

test(
  `three devices converge on the server's state under ${SCHEDULE_COUNT} random fault schedules`,
  () => {
    const seeds = fc.noBias(fc.integer({ min: 1, max: 2 ** 31 - 2 }));
    return fc.assert(fc.asyncProperty(seeds, runSchedule), { numRuns: SCHEDULE_COUNT, endOnFailure: true });
  },
  SCHEDULE_COUNT * 2000,
);
