import { fieldsOf } from '@/core/model/expense';
import { createMemoryWorld } from '@/test/support/memoryWorld';
import { SimulatedDevice } from './device';
import { Scheduler } from './scheduler';

/** Creates a group of two Pro accounts and one external person, and three devices that are not running yet. */
export async function createSimulation(seed = 1) {
  const scheduler = new Scheduler(seed);
  const world = createMemoryWorld({ now: scheduler.clock.now });
  const ada = await world.person('Ada', { pro: true });
  const ben = await world.person('Ben', { pro: true });
  const group = await world.group(ada, { members: [ben], externals: ['Cy'] });
  const devices = [
    new SimulatedDevice('adaPhone', ada, scheduler, world.database),
    new SimulatedDevice('adaTablet', ada, scheduler, world.database),
    new SimulatedDevice('benPhone', ben, scheduler, world.database),
  ];
  return { scheduler, world, ada, group, devices };
}

/** Starts Ada's phone and syncs it, with faults disabled. Each returned action resolves once no I/O is pending. */
export async function createSingleDeviceSimulation({ expenseCount = 0 } = {}) {
  const simulation = await createSimulation();
  const { scheduler, ada, group } = simulation;
  const [device] = simulation.devices;
  const getLedger = () => device.engine.ledgers.get(group.id);

  async function restart() {
    await device.restart();
    await scheduler.drainTasks();
  }

  function reconnect() {
    device.network.connected = true;
    return restart();
  }

  async function dispatchCommand(command) {
    const result = device.dispatch({ ...command, groupId: group.id });
    await scheduler.drainTasks();
    return result;
  }

  function addExpense(overrides?) {
    const fields = group.expenseFields(ada, overrides);
    return dispatchCommand({ type: 'expense.add', expenseId: device.createId(), fields });
  }

  function renameExpense(oldTitle: string, newTitle: string) {
    const expense = getLedger().expenses.find(({ title }) => title === oldTitle);
    return dispatchCommand({
      type: 'expense.edit',
      expenseId: expense.id,
      baseUpdatedAt: expense.updatedAt,
      fields: { ...fieldsOf(expense), title: newTitle },
    });
  }

  await group.fill(ada, expenseCount);
  await restart();
  return { ...simulation, device, getLedger, restart, reconnect, addExpense, renameExpense };
}
