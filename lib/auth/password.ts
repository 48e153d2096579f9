import { confirmPasswordReset, updatePassword, verifyPasswordResetCode } from 'firebase/auth';
import { requireAuthUser, type AuthContext } from './context';
import { runAuthRequest } from './errors';
import { signInWithPassword } from './signIn';

interface PasswordReset {
  oobCode: string;
  email: string;
  newPassword: string;
}

/** Also sets the first password of an account created by a sign-in link. Requires a recent sign-in. */
export const changePassword = (context: AuthContext, newPassword: string) =>
  runAuthRequest(async () => updatePassword(await requireAuthUser(context), newPassword));

/** Returns the address that received `oobCode`, without consuming the code. */
export const getPasswordResetEmail = ({ firebase }: AuthContext, oobCode: string) =>
  runAuthRequest(() => verifyPasswordResetCode(firebase.auth, oobCode), {
    'auth/user-not-found': 'linkInvalid',
  });

/** Sets `newPassword`, then signs in as `email` unless a different account is signed in on this device. */
export const resetPassword = (context: AuthContext, { oobCode, email, newPassword }: PasswordReset) =>
  runAuthRequest(async () => {
    const { auth } = context.firebase;
    await confirmPasswordReset(auth, oobCode, newPassword);
    await auth.authStateReady();
    if (!auth.currentUser || auth.currentUser.email === email)
      await signInWithPassword(context, email, newPassword);
  });
