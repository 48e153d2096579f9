import { FirebaseError } from 'firebase/app';
import type { User } from 'firebase/auth';
import type { Runtime } from '@/lib/app/runtime';

/** The dependencies of the authentication functions. Components pass the result of `useRuntime()`. */
export type AuthContext = Pick<Runtime, 'firebase' | 'identity' | 'preferences' | 'services'>;

/** Returns the Auth user once Auth is initialized, or throws `auth/user-token-expired` if there is none. */
export async function requireAuthUser({ firebase: { auth } }: AuthContext): Promise<User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new FirebaseError('auth/user-token-expired', 'auth.currentUser is null.');
  return auth.currentUser;
}
