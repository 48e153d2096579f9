import { isDeepStrictEqual } from 'node:util';
import { fail, ok } from '@/core/result';
import type { Person } from '@/dev/scenario/person';
import type { Remote } from '@/lib/remote/remote';
import type { MemoryDatabase } from '@/test/support/memoryDatabase';
import type { Scheduler } from './scheduler';

/**
 * Creates a `Remote` whose requests can be lost, delayed or duplicated, whose responses can be lost, and whose
 * listeners deliver late and independently of each other.
 */
export function createSimulatedRemote(
  scheduler: Scheduler,
  database: MemoryDatabase,
  person: Person,
  network: { connected: boolean; requestTimes: number[]; readPaths: string[] },
): Remote {
  function subscribe(collection: string, read, observer) {
    const snapshots = [];
    let previous;

    function deliverSnapshot() {
      if (scheduler.shouldFail(60)) return scheduler.addTask(deliverSnapshot);
      // Firestore coalesces snapshots that a slow listener has not received yet.
      const batch = snapshots.splice(0, scheduler.shouldFail(30) ? snapshots.length : 1);
      if (batch.length > 0 && database.commitListeners.has(handleCommit)) observer.next(batch.at(-1));
    }

    function queueSnapshot(snapshot) {
      previous = snapshot;
      snapshots.push(snapshot);
      if (network.connected) scheduler.addTask(deliverSnapshot);
    }

    function handleCommit(writes) {
      if (!writes.some(({ path }) => path.startsWith(`${collection}/`))) return;
      const snapshot = read();
      if (!isDeepStrictEqual(snapshot, previous)) queueSnapshot(snapshot);
    }

    database.commitListeners.add(handleCommit);
    queueSnapshot(read());
    return () => database.commitListeners.delete(handleCommit);
  }

  function runQuery(query) {
    const snapshots = database.querySync(query);
    network.readPaths.push(...snapshots.map(({ path }) => path));
    return snapshots.map(({ data }) => data);
  }

  function sendRequest(timeoutMs: number, handleRequest) {
    network.requestTimes.push(scheduler.clock.now());
    if (!network.connected) return Promise.resolve(fail({ code: 'offline' }));
    return new Promise((resolve) => {
      scheduler.clock.after(timeoutMs, () => resolve(fail({ code: 'offline' })));
      async function deliverRequest() {
        if (scheduler.shouldFail(15)) {
          scheduler.clock.after(scheduler.random.below(60_000), () => scheduler.addTask(deliverRequest));
        }
        if (scheduler.shouldFail(15)) return;
        const response = await handleRequest();
        if (!scheduler.shouldFail(20)) scheduler.addTask(() => resolve(response));
      }
      scheduler.addTask(deliverRequest);
    });
  }

  return {
    call: (endpoint, input) => sendRequest(endpoint.timeoutMs, () => person.call(endpoint, input)),
    fetch: (query) => sendRequest(10_000, () => ok(runQuery(query))),
    listen: (query, observer) => subscribe(query.collection, () => runQuery(query), observer),
    reconnect() {},
    listenTo: (path, observer) =>
      subscribe(path.split('/')[0], () => database.documents.get(path)?.data, observer),
  };
}
