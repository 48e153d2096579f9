import { refuse } from '@/core/refusal';
import { createHashId } from '../db/ids';
import { Work } from '../db/transact';
import type { Server } from '../feature';
import type { MediaAdmin, MediaFile } from './mediaAdmin';

/**
 * - `unattached`: uploaded, and no expense refers to it yet.
 * - `attached`: an expense refers to it.
 * - `restorable`: its expense was deleted, and `expense.restore` may still bring both back.
 * - `discarded`: final; the file is being deleted.
 */
export type ReceiptStatus = 'unattached' | 'attached' | 'restorable' | 'discarded';

/** `receipts/{id}`: one uploaded photo. Only the server reads and writes it. */
export interface ReceiptRecord {
  id: string;
  key: string;
  /** The uploader. */
  userId: string;
  uploadedAt: number;
  status: ReceiptStatus;
  groupId: string | null;
  expenseId: string | null;
  /** The job that will delete the file; null while it is attached. */
  deletionJobId: string | null;
}

/** A key may contain characters that a document id cannot, so the id is its hash. */
export const getReceiptId = (key: string): string => createHashId(key);

export const getReceiptPath = (key: string): string => `receipts/${getReceiptId(key)}`;

export const createReceiptRecord = ({ key, uploaderId, uploadedAt }: MediaFile): ReceiptRecord => ({
  id: getReceiptId(key),
  key,
  userId: uploaderId,
  uploadedAt,
  status: 'unattached',
  groupId: null,
  expenseId: null,
  deletionJobId: null,
});

export const findReceipts = ({ db }: Server, field: 'userId' | 'groupId', value: string) =>
  new Work(db).query<ReceiptRecord>({ collection: 'receipts', where: [[field, '==', value]] });

export const requireMedia = ({ media }: Server): MediaAdmin => media ?? refuse('unavailable');
