import assert from 'node:assert';
import { recount } from '@/core/balances/nets';
import { newestFirst } from '@/core/ledger/order';
import { isLive } from '@/core/model/rows';
import { groupsOf } from '@/core/store/queries';
import type { MemoryDatabase } from '@/test/support/memoryDatabase';
import type { SimulatedDevice } from './device';

/** Records, from the commits alone, how often the server applied each command and when it created each row. */
export function recordServerHistory(database: MemoryDatabase) {
  const applyCounts = new Map<string, number>();
  const creationSeqs = new Map<string, number>();
  database.commitListeners.add((writes) => {
    for (const { path, data } of writes) {
      const [collection, id] = path.split('/');
      if (collection === 'commandLog' && data.outcome.ok) {
        const commandId = id.slice(data.userId.length + 1);
        applyCounts.set(commandId, (applyCounts.get(commandId) ?? 0) + 1);
      }
      if (['expenses', 'settlements'].includes(collection) && !creationSeqs.has(id)) {
        creationSeqs.set(id, data.seq);
      }
    }
  });
  return { applyCounts, creationSeqs };
}

type ServerHistory = ReturnType<typeof recordServerHistory>;

/** Asserts that the displayed balances count every displayed entry exactly once. */
export function assertNoDoubleCount(device: SimulatedDevice, { creationSeqs }: ServerHistory) {
  for (const { group, expenses, settlements, complete, pendingActivity } of device.getLedgers()) {
    if (complete) assert.deepEqual(group.nets, recount(group, [...expenses, ...settlements]));
    const confirmedSeq = pendingActivity[0]?.seq - 1;
    for (const { subjectId, event } of pendingActivity) {
      const isConfirmed = event.type.endsWith('.added') && creationSeqs.get(subjectId) <= confirmedSeq;
      assert(!isConfirmed, `${device.name} counts ${subjectId} as both confirmed and pending.`);
    }
  }
}

/** Asserts that the server applied each saved command once, and no command that the user discarded. */
export function assertAppliedExactlyOnce(device: SimulatedDevice, { applyCounts }: ServerHistory) {
  assert.deepEqual(device.getOutboxItems(), []);
  for (const commandId of device.savedCommandIds) {
    const expectedCount = device.discardedCommandIds.has(commandId) ? 0 : 1;
    const applyCount = applyCounts.get(commandId) ?? 0;
    assert.equal(applyCount, expectedCount, `Command ${commandId} was applied ${applyCount} times.`);
  }
}

export function assertEqualToServer(device: SimulatedDevice, database: MemoryDatabase) {
  const runQuery = (query) => database.querySync(query).map(({ data }) => data);
  const expectedGroups = runQuery(groupsOf(device.engine.userId));
  assert.equal(device.getLedgers().length, expectedGroups.length);
  for (const expectedGroup of expectedGroups) {
    const ledger = device.engine.ledgers.get(expectedGroup.id);
    assert.deepEqual(ledger.group, expectedGroup);
    assert(ledger.complete, `The ledger of ${expectedGroup.id} is incomplete on ${device.name}.`);
    for (const collection of ['expenses', 'settlements']) {
      const expectedRows = runQuery({ collection, where: [['groupId', '==', expectedGroup.id]] });
      assert.deepEqual(ledger[collection], expectedRows.filter(isLive).sort(newestFirst));
    }
  }
}
