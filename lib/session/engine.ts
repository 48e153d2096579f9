import { followAccount } from '@/lib/account/account';
import { watchPlan } from '@/lib/account/plan';
import type { Clock } from '@/lib/clock';
import { openOutbox } from '@/lib/outbox/outbox';
import { openSender } from '@/lib/outbox/sender';
import type { Remote } from '@/lib/remote/remote';
import type { Vault } from '@/lib/storage/vault';
import { watchConnection, type Presence } from '@/lib/sync/connection';
import { openLedgers } from '@/lib/sync/ledgers';
import { createDispatcher } from './dispatch';

export interface EngineNeeds {
  userId: string;
  remote: Remote;
  /** The account's own: all of it is wiped at sign-out. */
  vault: Vault;
  clock: Clock;
  presence: Presence;
  newId(): string;
  /** Rows per request when following a collection. */
  pageSize?: number;
}

export type Engine = Awaited<ReturnType<typeof openEngine>>;

/**
 * One account's stores, outbox and sync on one device, with no React and no module state. Nothing is sent until
 * `sender.start()`, so that features can add their hooks first.
 */
export async function openEngine(needs: EngineNeeds) {
  const connection = watchConnection(needs.presence, needs.remote);
  const outbox = await openOutbox(needs.vault);
  const sender = await openSender({ ...needs, outbox, connection });
  const account = await followAccount({ ...needs, outbox, sender });
  const actor = () => ({ userId: needs.userId, name: account.store.getState().user?.displayName ?? '' });
  const ledgers = await openLedgers({ ...needs, actor, outbox, connection });
  const plan = watchPlan({ ...needs, account, ledgers, connection });

  return {
    ...needs,
    ...createDispatcher({ ...needs, actor, outbox, ledgers, plan }),
    connection,
    outbox,
    sender,
    account,
    ledgers,
    plan,
    close: () => [sender, ledgers, account, connection].forEach((part) => part.close()),
  };
}
