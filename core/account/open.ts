import { accountCommand } from '@/core/api/command';
import { endpoint } from '@/core/api/endpoint';
import { profileSchema } from '@/core/model/user';

/** Makes `users/{uid}` at the first verified sign-in. Later calls change nothing. */
export const openAccount = endpoint(
  'account.open',
  profileSchema.omit({ notifications: true }),
).returning<null>();

/** Queued like any command, but written by its owner straight to Firestore. */
export const updateProfile = accountCommand('profile.update', { patch: profileSchema.partial() });
