import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { idSchema } from '@/core/model/fields';

/** Reminds `debtorId` of what they owe the caller. Allowed once per debt and day in the group's time zone. */
export const sendReminder = endpoint(
  'reminders.send',
  z.strictObject({ groupId: idSchema, debtorId: idSchema }),
).returning<null>();
