import type { RowChange } from '@/core/ledger/types';
import type { Expense } from '@/core/model/expense';
import { isLive, type StoredRow } from '@/core/model/rows';
import { refuse } from '@/core/refusal';
import type { Consequence, Scope } from '../feature';
import { chargePlan } from '../plans/usage';
import { saveReceipt } from './lifecycle';
import { getReceiptPath, type ReceiptRecord } from './record';

const getReceiptKey = (row: StoredRow<'expenses'> | undefined) =>
  isLive<Expense>(row) ? row.receiptKey : null;

async function attachReceipt(scope: Scope, key: string, { after }: RowChange<'expenses'>): Promise<void> {
  const user = scope.user ?? refuse('receiptNotYours');
  const record = await scope.work.get<ReceiptRecord>(getReceiptPath(key));

  // Undoing a delete returns the expense's own photo on any plan. Every other key is a new attachment.
  if (record?.status === 'restorable' && record.expenseId === after.id) {
    return saveReceipt(scope, { ...record, status: 'attached' });
  }

  await chargePlan({ ...scope, user }, 'receipts');
  if (record?.userId !== user.id || record.status !== 'unattached') refuse('receiptNotYours');
  saveReceipt(scope, { ...record, status: 'attached', groupId: after.groupId, expenseId: after.id });
}

async function detachReceipt(scope: Scope, key: string, { after }: RowChange<'expenses'>): Promise<void> {
  const record = await scope.work.get<ReceiptRecord>(getReceiptPath(key));
  if (record) saveReceipt(scope, { ...record, status: isLive(after) ? 'discarded' : 'restorable' });
}

/** Validates every change of an expense's `receiptKey` and updates the records in the same transaction. */
export const trackAttachments: Consequence = async (scope, { rows }) => {
  for (const change of rows) {
    if (change.kind !== 'expenses') continue;
    const [previousKey, nextKey] = [getReceiptKey(change.before), getReceiptKey(change.after)];
    if (previousKey === nextKey) continue;
    if (nextKey !== null) await attachReceipt(scope, nextKey, change);
    if (previousKey !== null) await detachReceipt(scope, previousKey, change);
  }
};
