import { DAY_MS, HOUR_MS } from '@/core/days/day';
import { registerReceipt } from '@/core/receipts/endpoints';
import { PHOTO_MAX_BYTES } from '@/core/receipts/photo';
import { refuse } from '@/core/refusal';
import { loadUser } from '../account/user';
import { transact } from '../db/transact';
import { serve } from '../feature';
import { jobKind } from '../jobs/jobs';
import { saveReceipt } from './lifecycle';
import { createReceiptRecord, findReceipts, getReceiptPath, requireMedia } from './record';

/** An older file is refused and the client uploads it again, so registration never races the orphan job. */
const REGISTRATION_WINDOW_MS = HOUR_MS;
const ORPHAN_MIN_AGE_MS = 2 * REGISTRATION_WINDOW_MS;

/** Deletes an account's files that have no record: uploads whose reply never reached the client. */
export const deleteOrphansJob = jobKind<{ userId: string }>(
  'deleteOrphanFiles',
  async (server, { userId }) => {
    const media = requireMedia(server);
    const cutoff = server.now() - ORPHAN_MIN_AGE_MS;
    const registeredKeys = new Set((await findReceipts(server, 'userId', userId)).map(({ key }) => key));
    for (const { key, uploadedAt } of await media.listFiles(userId)) {
      if (uploadedAt < cutoff && !registeredKeys.has(key)) await media.delete(key);
    }
  },
);

export const getOrphansJobPath = (userId: string): string => `jobs/${deleteOrphansJob.kind}_${userId}`;

export const serveRegistration = serve(registerReceipt, async (server, { userId }, { key }) => {
  const file = await requireMedia(server).getFile(key);
  const [recordPath, jobPath] = [getReceiptPath(key), getOrphansJobPath(userId)];

  await transact(server.db, async (work) => {
    await work.load([`users/${userId}`, recordPath, jobPath]);
    await loadUser(work, userId);
    if (file?.uploaderId !== userId) refuse('receiptNotYours');
    if (work.peek(recordPath)) return;
    if (file.byteCount > PHOTO_MAX_BYTES) refuse('invalid');
    if (file.uploadedAt < server.now() - REGISTRATION_WINDOW_MS) refuse('notFound');

    // Orders this transaction with account deletion, which must find every record.
    await work.guard(`users/${userId}`);
    const scope = { server, work };
    saveReceipt(scope, createReceiptRecord(file));
    if (!work.peek(jobPath)) deleteOrphansJob.schedule(scope, userId, { userId }, server.now() + DAY_MS);
  });
  return null;
});
