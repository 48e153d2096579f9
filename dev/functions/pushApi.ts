import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import type { PushMessage } from '@/core/notifications/api';

/** The local sender reports any token without this prefix as `deadToken`. */
export const LOCAL_TOKEN_PREFIX = 'local-';

/** Returns and deletes the messages queued for `token`, oldest first. */
export const dequeuePushes = endpoint('dev.dequeuePushes', z.strictObject({ token: z.string() })).returning<
  PushMessage[]
>();
