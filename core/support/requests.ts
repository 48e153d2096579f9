import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import type { Locale } from '@/core/locale';
import { idSchema, textSchema } from '@/core/model/fields';
import type { Query } from '@/core/store/query';

export const SUPPORT_TOPICS = ['question', 'problem', 'billing', 'idea'] as const;
export type SupportTopic = (typeof SUPPORT_TOPICS)[number];

export const MAX_SUPPORT_MESSAGE_LENGTH = 2000;
/** Per account, in any 24 hours. */
export const MAX_SUPPORT_REQUESTS_PER_DAY = 5;

const supportFieldsSchema = z.strictObject({
  topic: z.enum(SUPPORT_TOPICS),
  message: textSchema(MAX_SUPPORT_MESSAGE_LENGTH),
  appVersion: z.string().max(40),
  platform: z.string().max(40),
});

/** `supportRequests/{userId}_{requestId}`. Written only by the server. */
export interface SupportRequest extends z.infer<typeof supportFieldsSchema> {
  id: string;
  userId: string;
  /** The reply address. */
  email: string;
  locale: Locale;
  /** Whether the account was Pro at `createdAt`. */
  priority: boolean;
  createdAt: number;
}

/** Idempotent for a given `requestId`. */
export const sendSupportRequest = endpoint(
  'support.send',
  supportFieldsSchema.extend({ requestId: idSchema }),
).returning<null>();

/** Returns the query for the requests of `userId`, newest first. */
export const buildSupportQuery = (userId: string, limit?: number): Query<SupportRequest> => ({
  collection: 'supportRequests',
  where: [['userId', '==', userId]],
  orderBy: [['createdAt', 'desc']],
  limit,
});
