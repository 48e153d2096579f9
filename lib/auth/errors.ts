import { fail, ok, type Result } from '@/core/result';

/** Each code has a message under `auth.errors` in the locales. */
export type AuthErrorCode =
  | 'nameRequired'
  | 'emailRequired'
  | 'invalidEmail'
  | 'emailTaken'
  | 'passwordRequired'
  | 'shortPassword'
  | 'weakPassword'
  | 'wrongCredentials'
  | 'wrongPassword'
  | 'accountDisabled'
  | 'tooManyRequests'
  | 'network'
  | 'linkExpired'
  | 'linkInvalid'
  | 'linkMismatch'
  | 'recentSignInNeeded'
  | 'sessionExpired'
  | 'unknown';

export type AuthResult<T = unknown> = Result<T, AuthErrorCode>;

/** Maps a Firebase error code to the app's. */
export type ErrorCodeMap = Readonly<Record<string, AuthErrorCode>>;

const DEFAULT_ERROR_CODES: ErrorCodeMap = {
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  // With e-mail enumeration protection, Firebase returns the first code instead of the other two.
  'auth/invalid-credential': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/quota-exceeded': 'tooManyRequests',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/expired-action-code': 'linkExpired',
  'auth/invalid-action-code': 'linkInvalid',
  'auth/requires-recent-login': 'recentSignInNeeded',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
};

/** Runs `request` and converts a rejection to an `AuthErrorCode`. `overrides` take precedence over the defaults. */
export async function runAuthRequest<T>(
  request: () => Promise<T>,
  overrides: ErrorCodeMap = {},
): Promise<AuthResult<T>> {
  try {
    return ok(await request());
  } catch (error) {
    const firebaseCode = error instanceof Error && 'code' in error ? String(error.code) : '';
    return fail(overrides[firebaseCode] ?? DEFAULT_ERROR_CODES[firebaseCode] ?? 'unknown');
  }
}
