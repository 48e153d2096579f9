import type { Group } from '@/core/model/group';
import { Work } from '../db/transact';
import type { Server } from '../feature';
import { getReceiptPath, requireMedia, type ReceiptRecord } from './record';

/**
 * The download policy for a media store. An attached photo is visible to the current members of its group, on
 * any plan. Any other file is visible to its uploader alone.
 */
export async function canViewReceipt(server: Server, userId: string, key: string): Promise<boolean> {
  const work = new Work(server.db);
  const record = await work.get<ReceiptRecord>(getReceiptPath(key));
  if (record?.status !== 'attached') return (await requireMedia(server).getFile(key))?.uploaderId === userId;
  const group = await work.get<Group>(`groups/${record.groupId}`);
  return group?.memberIds.includes(userId) ?? false;
}
