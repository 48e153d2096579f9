import type { Group } from '@/core/model/group';
import { transact } from '../db/transact';
import type { Scope, Server } from '../feature';
import { changeGroup } from '../ledger/change';
import { deleteUnusedReceipt, saveReceipt } from './lifecycle';
import { findReceipts, getReceiptPath, type ReceiptRecord } from './record';
import { getOrphansJobPath } from './register';

/** Marks the record of `key` as discarded, and clears the key on the expense that refers to it. */
async function discardReceipt(scope: Scope, key: string): Promise<void> {
  const record = await scope.work.get<ReceiptRecord>(getReceiptPath(key));
  if (!record) return;
  const { status, groupId, expenseId } = record;
  const group = status === 'attached' ? await scope.work.get<Group>(`groups/${groupId}`) : undefined;
  if (group?.deletedAt === null && expenseId !== null) {
    await changeGroup(scope, group.id, (draft) =>
      draft.replace('expenses', { ...draft.live('expenses', expenseId), receiptKey: null }),
    );
  }
  saveReceipt(scope, { ...record, status: 'discarded' });
}

async function eraseReceipts(server: Server, records: readonly ReceiptRecord[]): Promise<void> {
  for (const { key } of records) {
    await transact(server.db, (work) => discardReceipt({ server, work, user: null }, key));
    await deleteUnusedReceipt(server, key);
  }
}

export async function eraseGroupReceipts(server: Server, groupId: string): Promise<void> {
  await eraseReceipts(server, await findReceipts(server, 'groupId', groupId));
}

/** Deletes every file that `userId` uploaded: in current and former groups, unattached and unregistered. */
export async function eraseAccountReceipts(server: Server, userId: string): Promise<void> {
  const { db, media } = server;
  await eraseReceipts(server, await findReceipts(server, 'userId', userId));
  if (!media) return;
  for (const { key } of await media.listFiles(userId)) await media.delete(key);
  await db.commit([{ path: getOrphansJobPath(userId), data: null }]);
}
