import { PHOTO_MAX_BYTES } from '@/core/receipts/photo';
import { refuse } from '@/core/refusal';
import { loadUser } from '@/functions/src/account/user';
import { Work } from '@/functions/src/db/transact';
import { serve } from '@/functions/src/feature';
import { canViewReceipt } from '@/functions/src/receipts/access';
import type { MediaAdmin } from '@/functions/src/receipts/mediaAdmin';
import { getReceiptPath } from '@/functions/src/receipts/record';
import { mediaEndpoints } from '../standins/mediaEndpoints';
import { directoryMediaAdmin, readMediaFile, writeMediaFile } from './mediaDirectory';
import type { StandIn } from './standIn';

const endpoints = [
  serve(mediaEndpoints.upload, async (server, { userId }, { base64 }) => {
    await loadUser(new Work(server.db), userId);
    const bytes = Buffer.from(base64, 'base64');
    if (bytes.length > PHOTO_MAX_BYTES) refuse('invalid');
    return writeMediaFile(userId, bytes, server.now());
  }),

  serve(mediaEndpoints.download, async (server, { userId }, { key }) => {
    if (!(await canViewReceipt(server, userId, key))) refuse('notFound');
    return { base64: (readMediaFile(key) ?? refuse('notFound')).toString('base64') };
  }),

  serve(mediaEndpoints.delete, async (server, { userId }, { key }) => {
    const file = await directoryMediaAdmin.getFile(key);
    const record = await new Work(server.db).get(getReceiptPath(key));
    if (record || (file && file.uploaderId !== userId)) refuse('notOwner');
    await directoryMediaAdmin.delete(key);
    return null;
  }),

  serve(mediaEndpoints.listOwnKeys, async (_server, { userId }) =>
    (await directoryMediaAdmin.listFiles(userId)).map(({ key }) => key),
  ),
];

export const mediaStandIn: StandIn<MediaAdmin> = () => ({
  service: directoryMediaAdmin,
  feature: { endpoints },
});
