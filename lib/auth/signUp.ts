import {
  applyActionCode,
  createUserWithEmailAndPassword,
  deleteUser,
  reload,
  signOut,
  updateProfile,
} from 'firebase/auth';
import { personNameSchema } from '@/core/model/fields';
import { requireAuthUser, type AuthContext } from './context';
import { sendVerificationEmail } from './emails';
import { runAuthRequest, type AuthResult } from './errors';

interface SignUpFields {
  name: string;
  email: string;
  password: string;
}

/** Creates an unverified Auth user. The value is the result of sending the verification e-mail. */
export function signUp(
  context: AuthContext,
  { name, email, password }: SignUpFields,
): Promise<AuthResult<AuthResult>> {
  return context.identity.deferUpdates(() =>
    runAuthRequest(async () => {
      const { user } = await createUserWithEmailAndPassword(context.firebase.auth, email, password);
      const [emailResult] = await Promise.all([
        sendVerificationEmail(context),
        // If this request fails, the first verified sign-in asks for the name again.
        runAuthRequest(() => updateProfile(user, { displayName: name.trim() })),
      ]);
      return emailResult;
    }),
  );
}

/** Returns the name given at sign-up, or undefined if the Auth user has no valid `displayName`. */
export const getSignUpName = ({ firebase }: AuthContext): string | undefined =>
  personNameSchema.safeParse(firebase.auth.currentUser?.displayName).data;

/** Reloads the Auth user and returns `emailVerified`. If it is true, the identity becomes `signedIn`. */
export const checkVerification = (context: AuthContext) =>
  runAuthRequest(async () => {
    const user = await requireAuthUser(context);
    await reload(user);
    return user.emailVerified;
  });

/** Verifies the address that received `oobCode`, whether or not its user is signed in on this device. */
export const applyVerificationCode = (context: AuthContext, oobCode: string) =>
  runAuthRequest(async () => {
    await applyActionCode(context.firebase.auth, oobCode);
    await checkVerification(context);
  });

/** Deletes the Auth user unless it has been verified meanwhile, in which case it may already own data. */
export const deleteUnverifiedUser = (context: AuthContext) =>
  runAuthRequest(async () => {
    const user = await requireAuthUser(context);
    await reload(user);
    if (!user.emailVerified) await deleteUser(user);
  });

/** An unverified user has no local data, so nothing is wiped. */
export const signOutUnverifiedUser = ({ firebase }: AuthContext) =>
  runAuthRequest(() => signOut(firebase.auth));
