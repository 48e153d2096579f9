import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';

export interface PushMessage {
  /** The id of the activity entry. A device shows one notification per id. */
  id: string;
  /** The receiving account. A device that is signed in to another account drops the message. */
  userId: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
}

const tokenSchema = z.string().min(1).max(4096);

/** Assigns `token` to the caller, taking it from any account that registered it earlier. */
export const registerDeviceToken = endpoint(
  'deviceToken.register',
  z.strictObject({ token: tokenSchema, platform: z.string().min(1).max(20) }),
).returning<null>();

/** Deletes `token` if it belongs to the caller. */
export const unregisterDeviceToken = endpoint(
  'deviceToken.unregister',
  z.strictObject({ token: tokenSchema }),
).returning<null>();
