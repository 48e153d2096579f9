import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { compare, unique } from '@/core/collections';
import type { Group } from '@/core/model/group';
import { groupsOf } from '@/core/store/queries';
import type { Clock } from '@/lib/clock';
import { inTurn } from '@/lib/inTurn';
import { isShown, type OutboxItem } from '@/lib/outbox/item';
import type { Outbox } from '@/lib/outbox/outbox';
import type { Remote } from '@/lib/remote/remote';
import type { Vault } from '@/lib/storage/vault';
import type { Connection } from './connection';
import { MANIFESTS, type Manifest } from './copy';
import { GroupSync, type SyncContext } from './groupSync';
import { buildLedger, hasLanded, type Actor, type Ledger } from './ledger';
import { PAGE_SIZE } from './queries';

const FIRST_ANSWER_MS = 6000;

export interface LedgersState {
  /** Most recently changed first. */
  all: readonly Ledger[];
  /** Whether the server has listed this account's groups since the app started. */
  heard: boolean;
}

export interface Ledgers {
  store: StoreApi<LedgersState>;
  get(groupId: string): Ledger | undefined;
  close(): void;
}

interface Needs {
  userId: string;
  actor(): Actor;
  remote: Remote;
  vault: Vault;
  clock: Clock;
  outbox: Outbox;
  connection: Connection;
  pageSize?: number;
}

/** Opens every group from the offline copy, without waiting for the network, and then follows the server. */
export async function openLedgers(needs: Needs): Promise<Ledgers> {
  const { userId, actor, remote, vault, clock, outbox, connection, pageSize = PAGE_SIZE } = needs;
  const store = createStore<LedgersState>(() => ({ all: [], heard: false }));
  const syncs = new Map<string, GroupSync>();

  const itemsOf = (groupId: string, items = outbox.store.getState().items) =>
    items.filter((item) => item.groupId === groupId);

  function pendingOf(groupId: string, items?: readonly OutboxItem[]) {
    const group = syncs.get(groupId)?.replica.group;
    return itemsOf(groupId, items).filter(
      (item) => isShown(item) && !(group && hasLanded(item, group, userId)),
    );
  }

  function publish(groupId: string) {
    const ledger = buildLedger(syncs.get(groupId)?.replica, pendingOf(groupId), actor());
    const all = store.getState().all.filter(({ group }) => group.id !== groupId);
    if (ledger) all.push(ledger);
    all.sort((a, b) => b.group.updatedAt - a.group.updatedAt || compare(a.group.id, b.group.id));
    store.setState({ all });
  }

  /** A command leaves the outbox only once the copy on disk includes it. */
  const retireSaved = (group: Group) =>
    outbox.retire(itemsOf(group.id).filter((item) => hasLanded(item, group, userId)));

  const retireAccepted = (items: readonly OutboxItem[]) =>
    outbox.retire(items.filter(({ seq }) => seq !== null));

  const keys = await vault.keys('');
  const context: SyncContext = {
    remote,
    vault,
    clock,
    pageSize,
    storedKeys: keys,
    onDisk: inTurn(),
    onChange: publish,
    onSaved: retireSaved,
  };

  async function openCopy(key: string) {
    const manifest = await vault.get<Manifest>(key);
    if (!manifest) return;
    const sync = new GroupSync(context, manifest.group);
    syncs.set(manifest.group.id, sync);
    await sync.loadOverview(manifest);
    const history = sync.loadHistory(manifest);
    // A pending edit moves balances by the difference from its row, so the first screen has to wait for the rows.
    if (pendingOf(manifest.group.id).some(({ command }) => command.type !== 'expense.add')) await history;
  }

  function receive(group: Group) {
    const known = syncs.get(group.id);
    if (known) return group.seq > known.replica.latest.seq ? known.receive(group) : undefined;
    const sync = new GroupSync(context, group);
    syncs.set(group.id, sync);
    sync.start();
  }

  function drop(groupId: string, sync: GroupSync) {
    syncs.delete(groupId);
    // If this fails, the copy opens at the next start and is dropped again.
    sync.erase().catch(() => undefined);
    retireAccepted(itemsOf(groupId));
    publish(groupId);
  }

  const groupIdsOf = (items: readonly OutboxItem[]) => unique(items.flatMap(({ groupId }) => groupId ?? []));

  await Promise.all(keys.filter((key) => key.startsWith(MANIFESTS)).map(openCopy));
  const itemsAtStart = outbox.store.getState().items;
  unique([...syncs.keys(), ...groupIdsOf(itemsAtStart)]).forEach(publish);

  const stopWaiting = clock.after(FIRST_ANSWER_MS, () => connection.report('listener', false));

  const stopGroups = remote.listen(groupsOf(userId), {
    stale: () => connection.report('listener', false),
    next(groups) {
      stopWaiting();
      groups.forEach(receive);
      for (const [id, sync] of syncs) if (!groups.some((group) => group.id === id)) drop(id, sync);
      if (!store.getState().heard) {
        // Accepted before this list was asked for, in a group that isn't on it: the group has gone since.
        retireAccepted(itemsAtStart.filter(({ groupId }) => groupId !== null && !syncs.has(groupId)));
        store.setState({ heard: true });
      }
      connection.report('listener', true);
    },
  });

  const stopOutbox = outbox.store.subscribe(({ items }, before) => {
    for (const groupId of groupIdsOf([...before.items, ...items])) {
      const [was, is] = [before.items, items].map((list) =>
        pendingOf(groupId, list).map(({ command }) => command),
      );
      if (!shallow(was, is)) publish(groupId);

      const sync = syncs.get(groupId);
      if (sync?.saved) retireSaved(sync.saved);
      const isNew = itemsOf(groupId).some(({ command }) => command.type === 'group.create');
      if (!sync && !isNew) retireAccepted(itemsOf(groupId));
    }
  });

  return {
    store,
    get: (groupId) => store.getState().all.find(({ group }) => group.id === groupId),
    close() {
      [stopWaiting, stopGroups, stopOutbox].forEach((stop) => stop());
      syncs.forEach((sync) => sync.close());
    },
  };
}
