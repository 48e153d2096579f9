import { z } from 'zod';
import type { Month } from '@/core/days/day';
import { LOCALES } from '@/core/locale';
import type { PayoutDetails } from '@/core/payouts/details';
import { personNameSchema, timeZoneSchema } from './fields';

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

export const NOTIFICATION_KINDS = [
  'expenses',
  'settlements',
  'subscriptions',
  'reminders',
  'suggestions',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** The part of `users/{uid}` that its owner writes. `firestore.rules` lists the same fields. */
export const profileSchema = z.strictObject({
  displayName: personNameSchema,
  locale: z.enum(LOCALES),
  theme: z.enum(THEMES),
  timeZone: timeZoneSchema,
  notifications: z.record(z.enum(NOTIFICATION_KINDS), z.boolean()),
});
export type Profile = z.infer<typeof profileSchema>;

/** The payout fields are absent until the first save, and `iban` holds ciphertext. */
export interface User extends Profile, Partial<PayoutDetails> {
  id: string;
  email: string;
  plan: 'free' | 'pro';
  proUntil: number | null;
  createdAt: number;
  /** Set when deletion starts. The server takes no call from the account afterwards. */
  deletedAt: number | null;
  /** Increases with every save of the payout details, and is copied to the account's participants. */
  payoutVersion?: number;
}

/** `usageCounters/{uid}_{month}` */
export interface UsageCounter {
  id: string;
  userId: string;
  month: Month;
  expensesCreated: number;
}

export const usageCounterId = (userId: string, month: Month): string => `${userId}_${month}`;
