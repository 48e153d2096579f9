import { onIdTokenChanged, signOut, type Auth, type User } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { inTurn } from '@/lib/inTurn';
import { isUnsent } from '@/lib/outbox/item';
import type { Session } from '@/lib/session/session';
import type { ExpiredAccount, Preferences } from './preferences';

export type IdentityState =
  | { status: 'signedOut' }
  | { status: 'unverified'; email: string }
  | { status: 'signedIn'; session: Session };

export interface Identity {
  store: StoreApi<IdentityState>;
  /** Runs `task` and delays every update of `store` until it settles, so the current screen stays mounted. */
  deferUpdates<T>(task: () => Promise<T>): Promise<T>;
  /** Signs out and deletes the local data, outbox included, of the signed-in or else the expired account. */
  signOutAndWipe(): Promise<void>;
}

interface Dependencies {
  auth: Auth;
  preferences: StoreApi<Preferences>;
  openSessionOf(userId: string): Promise<Session>;
}

const buildExpiredAccount = ({ userId, account, outbox }: Session): ExpiredAccount => ({
  userId,
  email: account.store.getState().user?.email ?? '',
  unsentCount: outbox.store.getState().items.filter(isUnsent).length,
});

/**
 * Tracks the Auth user and owns the session. The session of `lastUserId` opens without waiting for Auth, whose
 * initialization takes 60 s on an unresponsive network.
 */
export async function openIdentity({ auth, preferences, openSessionOf }: Dependencies): Promise<Identity> {
  const { lastUserId } = preferences.getState();
  const initialState: IdentityState = lastUserId
    ? { status: 'signedIn', session: await openSessionOf(lastUserId) }
    : { status: 'signedOut' };
  const store = createStore<IdentityState>(() => initialState);
  const runSerially = inTurn();

  function getSession() {
    const state = store.getState();
    return state.status === 'signedIn' ? state.session : undefined;
  }

  function setIdentity(state: IdentityState) {
    getSession()?.close();
    preferences.setState({ lastUserId: state.status === 'signedIn' ? state.session.userId : null });
    if (state.status === 'signedOut')
      preferences.setState({ verificationSentAt: null, authenticatedAt: null });
    else preferences.setState({ onboardingDone: true });
    store.setState(state, true);
  }

  function clearExpiredAccount(userId: string | undefined) {
    if (preferences.getState().expiredAccount?.userId === userId)
      preferences.setState({ expiredAccount: null });
  }

  async function applyAuthUser(user: User | null) {
    const state = store.getState();
    if (!user) {
      if (state.status === 'signedIn')
        preferences.setState({ expiredAccount: buildExpiredAccount(state.session) });
      if (state.status !== 'signedOut') setIdentity({ status: 'signedOut' });
    } else if (!user.emailVerified) {
      const email = user.email ?? '';
      if (state.status !== 'unverified' || state.email !== email)
        setIdentity({ status: 'unverified', email });
    } else if (user.uid !== getSession()?.userId) {
      // Rules and functions read `email_verified` from the ID token, which is stale until it is refreshed.
      if (!(await user.getIdTokenResult()).claims.email_verified) await user.getIdToken(true);
      setIdentity({ status: 'signedIn', session: await openSessionOf(user.uid) });
      clearExpiredAccount(user.uid);
    }
  }

  /** Returns the closed session of the expired account, or undefined if there is no such account. */
  async function loadExpiredSession() {
    const { expiredAccount } = preferences.getState();
    if (!expiredAccount) return undefined;
    const session = await openSessionOf(expiredAccount.userId);
    session.close();
    return session;
  }

  async function signOutAndWipe() {
    await getSession()?.sayFarewell();
    const session = getSession() ?? (await loadExpiredSession());
    clearExpiredAccount(session?.userId);
    preferences.setState({ linkEmail: null, appLockEnabled: false });
    setIdentity({ status: 'signedOut' });
    await Promise.all([session?.wipe(), signOut(auth)]);
  }

  // If the token refresh fails, the state is unchanged until the next Auth event.
  onIdTokenChanged(
    auth,
    () => void runSerially(() => applyAuthUser(auth.currentUser)).catch(() => undefined),
  );

  return { store, deferUpdates: runSerially, signOutAndWipe: () => runSerially(signOutAndWipe) };
}
