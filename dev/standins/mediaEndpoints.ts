import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { mediaKeySchema } from '@/core/receipts/keys';

const TIMEOUT_MS = 30_000;
const keyInput = z.strictObject({ key: mediaKeySchema });

/** The calls from the local media store to its mirror in the dev functions. */
export const mediaEndpoints = {
  upload: endpoint(
    'dev.media.upload',
    z.strictObject({ base64: z.string() }),
    TIMEOUT_MS,
  ).returning<string>(),
  download: endpoint('dev.media.download', keyInput, TIMEOUT_MS).returning<{ base64: string }>(),
  delete: endpoint('dev.media.delete', keyInput, TIMEOUT_MS).returning<null>(),
  listOwnKeys: endpoint('dev.media.listOwnKeys', z.null(), TIMEOUT_MS).returning<string[]>(),
};
