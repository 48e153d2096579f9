import type { Locale } from '@/core/locale';
import type { Theme } from '@/core/model/user';
import type { SortOrder } from '@/core/subscriptions/sorting';

/** An account whose sign-in the server ended. Its offline copy and outbox are still on the device. */
export interface ExpiredAccount {
  userId: string;
  email: string;
  unsentCount: number;
}

/** What this phone remembers apart from any account. */
export interface Preferences {
  /** Those of the signed-in account, kept so that the screens before sign-in match. */
  locale: Locale;
  theme: Theme;
  onboardingDone: boolean;
  /** The account whose offline copy opens at the start. */
  lastUserId: string | null;
  /** An invite code that was opened before signing in. */
  pendingInvite: string | null;
  /** The address to which a sign-in link was sent. */
  linkEmail: string | null;
  /** When this device last requested a verification e-mail for the unverified account, in epoch milliseconds. */
  verificationSentAt: number | null;
  /** When a password or sign-in link was last accepted on this device, in epoch milliseconds. */
  authenticatedAt: number | null;
  expiredAccount: ExpiredAccount | null;
  appLockEnabled: boolean;
  subscriptionSort: SortOrder;
}

export const firstPreferences = (locale: Locale): Preferences => ({
  locale,
  theme: 'system',
  onboardingDone: false,
  lastUserId: null,
  pendingInvite: null,
  linkEmail: null,
  verificationSentAt: null,
  authenticatedAt: null,
  expiredAccount: null,
  appLockEnabled: false,
  subscriptionSort: 'nextDue',
});
