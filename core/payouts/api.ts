import { z } from 'zod';
import { accountCommand } from '@/core/api/command';
import { endpoint } from '@/core/api/endpoint';
import { LIMITS } from '@/core/limits';
import { idSchema } from '@/core/model/fields';
import { bankAccountSchema, payoutDetailsSchema, type VersionedPayoutDetails } from './details';

export const saveOwnPayouts = accountCommand('payouts.saveOwn', { details: payoutDetailsSchema });

/** Creator only. It is an account command so that the IBAN never enters the group's documents or activity. */
export const saveExternalIban = accountCommand('payouts.saveExternal', {
  groupId: idSchema,
  participantId: idSchema,
  account: bankAccountSchema,
});

export const fetchOwnPayouts = endpoint(
  'payouts.fetchOwn',
  z.strictObject({}),
).returning<VersionedPayoutDetails>();

/** Returns details by participant id, omitting anyone whose details are not shared with the group. */
export const fetchGroupPayouts = endpoint(
  'payouts.fetchGroup',
  z.strictObject({ groupId: idSchema, participantIds: z.array(idSchema).max(LIMITS.people) }),
).returning<Record<string, VersionedPayoutDetails>>();
