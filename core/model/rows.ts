import type { Expense } from './expense';
import type { Settlement } from './settlement';
import type { Subscription } from './subscription';
import type { Suggestion } from './suggestion';

/** What every document that a device follows by cursor carries. */
export interface RowMeta {
  id: string;
  groupId: string;
  /** The group's `seq` when this row last changed. */
  seq: number;
  /** The participant who made it. Rows never name an account. */
  createdBy: string;
  createdAt: number;
  /** Also the row's version: it grows with every change. */
  updatedAt: number;
}

/** What a deleted row leaves. It has no content. */
export interface Tombstone extends RowMeta {
  deleted: true;
}

export interface Rows {
  expenses: Expense;
  settlements: Settlement;
  subscriptions: Subscription;
  suggestions: Suggestion;
}

export const ROW_KINDS = ['subscriptions', 'suggestions', 'settlements', 'expenses'] as const;
export type RowKind = keyof Rows;
export type StoredRow<K extends RowKind = RowKind> = Rows[K] | Tombstone;
/** A row without the fields that the ledger stamps on it. */
export type RowContent<K extends RowKind> = Omit<Rows[K], keyof RowMeta>;

/** A row that moves balances. */
export type Entry = Expense | Settlement;

export const isLive = <T extends RowMeta>(row: T | Tombstone | undefined): row is T =>
  row !== undefined && !('deleted' in row);

export const isExpense = (entry: Entry): entry is Expense => 'shares' in entry;

/** Returns the payer of `entry`, followed by its payee or by everyone with a share. An id can repeat. */
export const getParticipantIds = (entry: Entry): string[] =>
  isExpense(entry)
    ? [entry.payerParticipantId, ...entry.shares.map((share) => share.participantId)]
    : [entry.fromParticipantId, entry.toParticipantId];
