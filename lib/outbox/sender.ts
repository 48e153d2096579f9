import { sendCommand, type Envelope } from '@/core/api/command';
import type { Refusal } from '@/core/refusal';
import type { Result } from '@/core/result';
import { retryDelay, type Clock, type Stop } from '@/lib/clock';
import type { Remote } from '@/lib/remote/remote';
import type { Vault } from '@/lib/storage/vault';
import type { Connection } from '@/lib/sync/connection';
import { findNextItem, type OutboxItem } from './item';
import type { Outbox } from './outbox';

const MARK_KEY = 'lastMark';
const FAULTS_BEFORE_PARKING = 4;

type Reply = Result<{ seq: number }, Refusal>;

/** How a feature takes part in sending. Each hook sees every item. */
export interface SendHooks {
  /** True while the item must wait, as for a photo to upload. Changing the item asks again. */
  holds?(item: OutboxItem): boolean;
  /** Another way to deliver the item than the command endpoint. */
  deliver?(item: OutboxItem): Promise<Reply> | undefined;
  /** Runs once the server has accepted the item, and may run twice. An account command is retired after it. */
  accepted?(item: OutboxItem): Promise<void> | void;
}

export interface Sender {
  addHooks(hooks: SendHooks): void;
  start(): void;
  close(): void;
}

interface Needs {
  outbox: Outbox;
  remote: Remote;
  vault: Vault;
  clock: Clock;
  connection: Connection;
  newId(): string;
}

/** Sends the outbox in order, one at a time, for as long as it takes. */
export async function openSender({
  outbox,
  remote,
  vault,
  clock,
  connection,
  newId,
}: Needs): Promise<Sender> {
  const hooks: SendHooks[] = [];
  let lastMark = (await vault.get<Envelope['mark']>(MARK_KEY)) ?? { deviceId: newId(), number: 0 };
  let state: 'closed' | 'idle' | 'sending' | 'waiting' = 'closed';
  let failures = 0;
  let faults = 0;
  let chanceMissed = false;
  let stopWaiting: Stop | undefined;

  const next = () =>
    findNextItem(outbox.store.getState().items, (item) => hooks.some((hook) => hook.holds?.(item)));

  async function numbered(item: OutboxItem) {
    if (item.mark) return item;
    const mark = (lastMark = { ...lastMark, number: lastMark.number + 1 });
    await vault.set(MARK_KEY, mark);
    return outbox.update(item.id, (current) => (current === item ? { mark } : null));
  }

  function deliver(item: OutboxItem, mark: Envelope['mark']): Promise<Reply> {
    for (const hook of hooks) {
      const reply = hook.deliver?.(item);
      if (reply) return reply;
    }
    const { id, at, currency, command } = item;
    return remote.call(sendCommand, { id, mark, at, currency, command });
  }

  /** Resolves to false if the item has to be sent again. */
  async function send(queued: OutboxItem): Promise<boolean> {
    const item = await numbered(queued);
    if (!item?.mark || state === 'closed') return true;
    const reply = await deliver(item, item.mark);
    const code = reply.ok ? null : reply.error.code;
    connection.report('calls', code !== 'offline');
    if (state !== 'sending' || code === 'offline') return false;
    if (code === 'serverFault' && ++faults < FAULTS_BEFORE_PARKING) return false;
    faults = 0;

    if (!reply.ok) {
      await outbox.update(item.id, () => ({ mark: null, refusal: reply.error }));
      return true;
    }
    for (const hook of hooks) await hook.accepted?.(item);
    await outbox.update(item.id, () => reply.value);
    return true;
  }

  async function run() {
    if (state !== 'idle') return;
    outbox.retire(
      outbox.store.getState().items.filter(({ groupId, seq }) => groupId === null && seq !== null),
    );
    const item = next();
    // With nothing to send, an earlier failure says nothing about now.
    if (!item) return connection.report('calls', true);

    state = 'sending';
    chanceMissed = false;
    const done = await send(item).catch(() => false);
    if (state !== 'sending') return;
    state = 'waiting';
    if (done || chanceMissed) retryNow();
    else stopWaiting = clock.after(retryDelay(++failures), resume);
  }

  function resume() {
    stopWaiting?.();
    if (state === 'waiting') state = 'idle';
    void run();
  }

  function retryNow() {
    failures = 0;
    chanceMissed = state === 'sending';
    resume();
  }

  return {
    addHooks: (hook) => void hooks.push(hook),
    start() {
      state = 'idle';
      // An item can land through the listener while its reply is lost. Those behind it needn't wait out its delay.
      outbox.store.subscribe(({ items }, before) =>
        items.length < before.items.length ? resume() : void run(),
      );
      connection.onChance(retryNow);
      void run();
    },
    close() {
      state = 'closed';
      stopWaiting?.();
    },
  };
}
