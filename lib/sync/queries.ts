import type { Expense } from '@/core/model/expense';
import type { RowKind, StoredRow } from '@/core/model/rows';
import { DOCUMENT_ID, type Query } from '@/core/store/query';

export const PAGE_SIZE = 500;
const FIRST_SCREEN_SIZE = 50;

/** A place in a collection's changes: after a whole `seq`, or after one row of it. */
export type Cursor = readonly [seq: number] | readonly [seq: number, id: string];

export const changesAfter = <K extends RowKind>(
  kind: K,
  groupId: string,
  cursor: Cursor,
  limit: number,
): Query<StoredRow<K>> => ({
  collection: kind,
  where: [['groupId', '==', groupId]],
  orderBy: [
    ['seq', 'asc'],
    [DOCUMENT_ID, 'asc'],
  ],
  after: cursor,
  limit,
});

export const newestExpenses = (groupId: string): Query<Expense> => ({
  collection: 'expenses',
  where: [['groupId', '==', groupId]],
  orderBy: [['date', 'desc']],
  limit: FIRST_SCREEN_SIZE,
});
