import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { idSchema } from '@/core/model/fields';

/** The word that confirms a deletion, in every language. */
export const CONFIRMATION_WORD = 'DELETE';

/** Firebase applies the same limit to its own sensitive operations. */
export const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

/** Marks the caller's account as deleted and schedules its erasure. Irreversible. */
export const deleteAccount = endpoint(
  'account.delete',
  z.strictObject({ confirmation: z.literal(CONFIRMATION_WORD) }),
  30_000,
).returning<null>();

/** The only callable that needs no token, because a device of a deleted account has none. */
export const ACCOUNT_STATUS_CALLABLE_NAME = 'quotino-getAccountStatus';

export const accountStatusRequestSchema = z.strictObject({ userId: idSchema });
export type AccountStatusRequest = z.infer<typeof accountStatusRequestSchema>;

export interface AccountStatus {
  isDeleted: boolean;
}
