import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { mediaKeySchema } from './keys';

/** Records a file that the caller uploaded to the media store, so that an expense can refer to it. Idempotent. */
export const registerReceipt = endpoint(
  'receipts.register',
  z.strictObject({ key: mediaKeySchema }),
).returning<null>();
