import { signInWithEmailAndPassword, signInWithEmailLink } from 'firebase/auth';
import type { AuthContext } from './context';
import { EMAIL_LINK_ROUTE } from './emailLink';
import { runAuthRequest, type ErrorCodeMap } from './errors';

/** Firebase reports an address that differs from the link's recipient as an invalid address. */
export const SIGN_IN_LINK_ERROR_CODES: ErrorCodeMap = {
  'auth/invalid-email': 'linkMismatch',
  'auth/user-mismatch': 'linkMismatch',
};

/** Returns the action URL for `oobCode`. The SDK accepts a sign-in code only in this form. */
export function buildSignInLink({ firebase, services }: AuthContext, oobCode: string): string {
  const query = new URLSearchParams({ mode: 'signIn', oobCode, apiKey: firebase.auth.config.apiKey });
  return `${services.firebase.linkOrigin}${EMAIL_LINK_ROUTE}?${query}`;
}

export const recordAuthentication = ({ preferences }: AuthContext) =>
  preferences.setState({ authenticatedAt: Date.now(), linkEmail: null });

/** Succeeds for an unverified address too; the identity's status is then `unverified`. */
export const signInWithPassword = (context: AuthContext, email: string, password: string) =>
  runAuthRequest(async () => {
    await signInWithEmailAndPassword(context.firebase.auth, email, password);
    recordAuthentication(context);
  });

/** Creates a verified Auth user if `email` has none. */
export const signInWithLink = (context: AuthContext, email: string, oobCode: string) =>
  runAuthRequest(async () => {
    await signInWithEmailLink(context.firebase.auth, email, buildSignInLink(context, oobCode));
    recordAuthentication(context);
  }, SIGN_IN_LINK_ERROR_CODES);
