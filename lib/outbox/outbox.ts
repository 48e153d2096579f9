import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AnyCommand } from '@/core/api/command';
import type { Refusal } from '@/core/refusal';
import { inTurn } from '@/lib/inTurn';
import type { Vault } from '@/lib/storage/vault';
import type { NewItem, OutboxItem } from './item';

const FOLDER = 'outbox/';

/** The queue of commands. Every change is on disk before it shows, and rejects if the disk refuses it. */
export interface Outbox {
  store: StoreApi<{ items: readonly OutboxItem[] }>;
  /** With `replaces`, it takes the place of that parked item: this is how one is fixed. */
  add(item: NewItem, replaces?: string): Promise<void>;
  /** Sends a parked item again, or with `command` changes one that isn't under way. */
  retry(id: string, command?: AnyCommand): Promise<void>;
  /** Parks an item that isn't under way. */
  park(id: string, refusal: Refusal): Promise<void>;
  /** Drops an item, unless it is under way. Says whether it did. */
  discard(id: string): Promise<boolean>;
  /** For the sender. Resolves to the item as it now is, or to undefined if it has gone. */
  update(
    id: string,
    change: (item: OutboxItem) => Partial<OutboxItem> | null,
  ): Promise<OutboxItem | undefined>;
  /** Forgets items that have done their work. */
  retire(items: readonly OutboxItem[]): void;
}

const inOrder = (items: OutboxItem[]) => items.sort((a, b) => a.position - b.position);

export async function openOutbox(vault: Vault): Promise<Outbox> {
  const stored = await Promise.all((await vault.keys(FOLDER)).map((key) => vault.get<OutboxItem>(key)));
  const store: Outbox['store'] = createStore(() => ({
    items: inOrder(stored.filter((item) => item !== undefined)) as readonly OutboxItem[],
  }));
  const change = inTurn();
  let lastPosition = store.getState().items.at(-1)?.position ?? 0;

  const find = (id: string | undefined) => store.getState().items.find((item) => item.id === id);
  const without = (gone: readonly OutboxItem[]) =>
    store.getState().items.filter((item) => !gone.some(({ position }) => position === item.position));

  async function put(item: OutboxItem) {
    await vault.set(FOLDER + item.position, item);
    store.setState({ items: inOrder([...without([item]), item]) });
    return item;
  }

  async function remove(items: readonly OutboxItem[]) {
    if (items.length === 0) return;
    await vault.remove(items.map(({ position }) => FOLDER + position));
    store.setState({ items: without(items) });
  }

  const update: Outbox['update'] = (id, patchOf) =>
    change(async () => {
      const item = find(id);
      const patch = item && patchOf(item);
      return item && patch ? put({ ...item, ...patch }) : item;
    });

  return {
    store,
    update,
    add: (item, replaces) =>
      change(async () => {
        const replaced = find(replaces);
        const position = replaced?.mark === null ? replaced.position : ++lastPosition;
        await put({ ...item, position, mark: null, seq: null, refusal: null });
      }),
    async retry(id, command) {
      await update(id, (item) => (item.mark ? null : { refusal: null, command: command ?? item.command }));
    },
    async park(id, refusal) {
      await update(id, (item) => (item.mark ? null : { refusal }));
    },
    discard: (id) =>
      change(async () => {
        const item = find(id);
        if (!item || item.mark) return false;
        await remove([item]);
        return true;
      }),
    retire(items) {
      if (items.length === 0) return;
      // If the disk write fails, the items are loaded and retired again at the next start.
      change(() => remove(items.filter(({ id }) => find(id)))).catch(() =>
        store.setState({ items: without(items) }),
      );
    },
  };
}
