import type { Locale } from '@/core/locale';
import type { Theme } from '@/core/model/user';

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
}

export const firstPreferences = (locale: Locale): Preferences => ({
  locale,
  theme: 'system',
  onboardingDone: false,
  lastUserId: null,
  pendingInvite: null,
  linkEmail: null,
});
