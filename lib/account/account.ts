import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { updateProfile } from '@/core/account/open';
import type { Profile, UsageCounter, User } from '@/core/model/user';
import { ok } from '@/core/result';
import type { OutboxItem } from '@/lib/outbox/item';
import type { Outbox } from '@/lib/outbox/outbox';
import type { Sender } from '@/lib/outbox/sender';
import type { Remote } from '@/lib/remote/remote';
import { openSavedStore } from '@/lib/storage/savedStore';
import type { Vault } from '@/lib/storage/vault';
import { recentUsage } from './queries';

export interface AccountState {
  /** With pending profile changes. Undefined until it is known, and null if the server has no such account. */
  user: User | null | undefined;
  /** The latest months' counts, as confirmed. */
  usage: readonly UsageCounter[];
}

export interface Account {
  store: StoreApi<AccountState>;
  close(): void;
}

interface Needs {
  userId: string;
  remote: Remote;
  vault: Vault;
  outbox: Outbox;
  sender: Sender;
}

const patchOf = ({ command }: OutboxItem): Partial<Profile> | undefined =>
  command.type === updateProfile.type ? updateProfile.schema.safeParse(command).data?.patch : undefined;

/** The account's own document and usage: from the offline copy at once, then from the server. */
export async function followAccount({ userId, remote, vault, outbox, sender }: Needs): Promise<Account> {
  const confirmed = await openSavedStore<AccountState>(vault, 'account', { user: undefined, usage: [] });
  const store = createStore(() => confirmed.getState());

  function publish() {
    const { user: known, usage } = confirmed.getState();
    const pending = outbox.store.getState().items.filter(({ refusal }) => refusal === null);
    const user = known && pending.reduce((all, item) => ({ ...all, ...patchOf(item) }), known);
    const shown = store.getState();
    if (!shallow(user, shown.user)) store.setState({ user, usage });
    else if (usage !== shown.usage) store.setState({ usage });
  }

  sender.addHooks({
    deliver(item) {
      const patch = patchOf(item);
      return patch && remote.updateProfile(patch).then((reply) => (reply.ok ? ok({ seq: 0 }) : reply));
    },
    accepted(item) {
      const patch = patchOf(item);
      if (patch) confirmed.setState(({ user }) => ({ user: user && { ...user, ...patch } }));
    },
  });

  publish();
  const stops = [
    confirmed.subscribe(publish),
    outbox.store.subscribe(publish),
    remote.listenTo<User>(`users/${userId}`, { next: (user) => confirmed.setState({ user: user ?? null }) }),
    remote.listen(recentUsage(userId), { next: (usage) => confirmed.setState({ usage }) }),
  ];
  return { store, close: () => stops.forEach((stop) => stop()) };
}
