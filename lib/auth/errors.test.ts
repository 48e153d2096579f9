import { TEXTS } from '@/locales';
import { runAuthRequest } from './errors';

const rejectWithCode = (code: string) => () => Promise.reject(Object.assign(new Error(code), { code }));

test.each([
  ['auth/invalid-credential', 'wrongCredentials'],
  ['auth/too-many-requests', 'tooManyRequests'],
  ['auth/expired-action-code', 'linkExpired'],
  ['auth/password-does-not-meet-requirements', 'weakPassword'],
  ['auth/requires-recent-login', 'recentSignInNeeded'],
  ['auth/internal-error', 'unknown'],
])('the production error %s maps to %s', async (firebaseCode, expected) => {
  expect(await runAuthRequest(rejectWithCode(firebaseCode))).toEqual({ ok: false, error: expected });
});

test.each(Object.entries(TEXTS))('every error has a distinct message in %s', (_, texts) => {
  const messages = Object.values(texts.auth.errors);
  expect(new Set(messages).size).toBe(messages.length);
});
