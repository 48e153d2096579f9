import { httpsCallable } from 'firebase/functions';
import {
  ACCOUNT_STATUS_CALLABLE_NAME,
  CONFIRMATION_WORD,
  deleteAccount,
  type AccountStatus,
  type AccountStatusRequest,
} from '@/core/account/deletion';
import type { Refusal } from '@/core/refusal';
import { ok, type Result } from '@/core/result';
import type { Runtime } from '@/lib/app/runtime';
import type { Stop } from '@/lib/clock';
import type { Session } from '@/lib/session/session';

/** Requests the deletion. On success it sets the local `deletedAt`, which `watchSessionDeletion` reports. */
export async function requestAccountDeletion(session: Session): Promise<Result<null, Refusal>> {
  const result = await session.remote.call(deleteAccount, { confirmation: CONFIRMATION_WORD });
  // `accountGone` means that an earlier request succeeded and its response was lost.
  if (!result.ok && result.error.code !== 'accountGone') return result;
  session.account.store.setState(({ user }) => ({ user: user && { ...user, deletedAt: Date.now() } }));
  return ok(null);
}

/** Calls `onDeleted` once, when the user document of `session` has a `deletedAt` or stops existing. */
export function watchSessionDeletion({ account }: Pick<Session, 'account'>, onDeleted: () => void): Stop {
  let hasSeenUser = false;

  function checkUser() {
    const { user } = account.store.getState();
    if (user) hasSeenUser = true;
    const isDeleted = user ? user.deletedAt !== null : hasSeenUser;
    if (!isDeleted) return;
    unsubscribe();
    onDeleted();
  }

  const unsubscribe = account.store.subscribe(checkUser);
  checkUser();
  return unsubscribe;
}

/**
 * Calls `onDeleted` once if the account `userId`, whose sign-in has ended on this device, was deleted. The Auth SDK
 * reports a deleted account and a changed password with the same code, and only the first may discard the outbox.
 */
export function watchExpiredAccountDeletion(
  { firebase, services }: Pick<Runtime, 'firebase' | 'services'>,
  userId: string,
  onDeleted: () => void,
): Stop {
  const fetchStatus = httpsCallable<AccountStatusRequest, AccountStatus>(
    firebase.functions,
    ACCOUNT_STATUS_CALLABLE_NAME,
  );
  let isStopped = false;

  async function checkStatus() {
    // A failed request is repeated at the next reconnection or return to the foreground.
    const response = await fetchStatus({ userId }).catch(() => undefined);
    const isSigningIn = firebase.auth.currentUser !== null;
    if (isStopped || isSigningIn || !response?.data.isDeleted) return;
    stopWatching();
    onDeleted();
  }

  const subscriptions = [
    services.presence.onNetwork((isConnected) => isConnected && void checkStatus()),
    services.presence.onForeground(() => void checkStatus()),
  ];

  function stopWatching() {
    isStopped = true;
    for (const unsubscribe of subscriptions) unsubscribe();
  }
  return stopWatching;
}
