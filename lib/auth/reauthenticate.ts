import { EmailAuthProvider, reauthenticateWithCredential, type AuthCredential } from 'firebase/auth';
import { requireAuthUser, type AuthContext } from './context';
import { runAuthRequest, type ErrorCodeMap } from './errors';
import { buildSignInLink, recordAuthentication, SIGN_IN_LINK_ERROR_CODES } from './signIn';

/** Firebase accepts a sign-in as recent for 5 minutes. The margin is the time to submit a form. */
const RECENT_SIGN_IN_MS = 3 * 60_000;

const PASSWORD_ERROR_CODES: ErrorCodeMap = {
  'auth/invalid-credential': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
};

export function hasRecentSignIn({ preferences }: AuthContext): boolean {
  const { authenticatedAt } = preferences.getState();
  return authenticatedAt !== null && Date.now() - authenticatedAt < RECENT_SIGN_IN_MS;
}

async function reauthenticateUser(context: AuthContext, buildCredential: (email: string) => AuthCredential) {
  const user = await requireAuthUser(context);
  await reauthenticateWithCredential(user, buildCredential(user.email ?? ''));
  recordAuthentication(context);
}

/** On success, later requests carry an ID token whose `auth_time` is the current time. */
export const reauthenticateWithPassword = (context: AuthContext, password: string) =>
  runAuthRequest(
    () => reauthenticateUser(context, (email) => EmailAuthProvider.credential(email, password)),
    PASSWORD_ERROR_CODES,
  );

/** Like `reauthenticateWithPassword`, with the `oobCode` of a sign-in link sent to the user's own address. */
export function reauthenticateWithLink(context: AuthContext, oobCode: string) {
  const link = buildSignInLink(context, oobCode);
  return runAuthRequest(
    () => reauthenticateUser(context, (email) => EmailAuthProvider.credentialWithLink(email, link)),
    SIGN_IN_LINK_ERROR_CODES,
  );
}
