import { onIdTokenChanged, signOut, type Auth, type User } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inTurn } from '@/lib/inTurn';
import type { Session } from '@/lib/session/session';
import type { Preferences } from './preferences';

export type IdentityState =
  /** `expired`: the server ended the sign-in. The account's data and unsent changes are still on the phone. */
  | { status: 'signedOut'; expired: boolean }
  | { status: 'unverified'; email: string }
  | { status: 'signedIn'; session: Session };

export interface Identity {
  store: StoreApi<IdentityState>;
  /** Signs out and removes the account's data from the phone, unsent changes included. */
  signOutAndWipe(): Promise<void>;
}

interface Needs {
  auth: Auth;
  preferences: StoreApi<Preferences>;
  openSessionOf(userId: string): Promise<Session>;
}

/** Who is using the app. The last account opens at once: on a silent network, Auth takes a minute to answer. */
export async function openIdentity({ auth, preferences, openSessionOf }: Needs): Promise<Identity> {
  const { lastUserId } = preferences.getState();
  const initial: IdentityState = lastUserId
    ? { status: 'signedIn', session: await openSessionOf(lastUserId) }
    : { status: 'signedOut', expired: false };
  const store = createStore<IdentityState>(() => initial);
  const change = inTurn();

  function currentSession() {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  function become(state: IdentityState) {
    currentSession()?.close();
    preferences.setState({ lastUserId: state.status === 'signedIn' ? state.session.userId : null });
    store.setState(state, true);
  }

  async function follow(user: User | null) {
    const { status } = store.getState();
    if (!user) {
      if (status !== 'signedOut') become({ status: 'signedOut', expired: status === 'signedIn' });
    } else if (!user.emailVerified) {
      become({ status: 'unverified', email: user.email ?? '' });
    } else if (user.uid !== currentSession()?.userId) {
      // The server learns that an address is verified only from a new token.
      if (!(await user.getIdTokenResult()).claims.email_verified) await user.getIdToken(true);
      become({ status: 'signedIn', session: await openSessionOf(user.uid) });
    }
  }

  // If the token can't be renewed, the state stays as it is until Auth reports again.
  onIdTokenChanged(auth, () => void change(() => follow(auth.currentUser)).catch(() => undefined));

  return {
    store,
    signOutAndWipe: () =>
      change(async () => {
        const session = currentSession();
        await session?.sayFarewell();
        become({ status: 'signedOut', expired: false });
        await Promise.all([session?.wipe(), signOut(auth)]);
      }),
  };
}
