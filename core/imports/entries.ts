import { suggestTransfers, type Balance } from '@/core/balances/transfers';
import { sum } from '@/core/collections';
import { LIMITS } from '@/core/limits';
import type { ExpenseFields, Share } from '@/core/model/expense';
import { normaliseLine, truncateText } from './text';
import { isExpenseEntry, type ImportEntry, type ImportPayment } from './types';

const EMPTY_TITLE = '—';

export type ExpenseDescription = Pick<ExpenseFields, 'title' | 'date' | 'category' | 'note' | 'refund'>;

export const buildShare = (participantId: string, amountMinor: number): Share => ({
  participantId,
  shareUnits: null,
  amountMinor,
});

/** Builds an expense that is split by exact amounts. A title over the length limit is kept in full in the note. */
export function buildExpense(
  description: ExpenseDescription,
  payerParticipantId: string,
  shares: Share[],
): ExpenseFields {
  const title = normaliseLine(description.title) || EMPTY_TITLE;
  const note = title.length > LIMITS.title ? `${title}\n${description.note}` : description.note;
  return {
    date: description.date,
    category: description.category,
    refund: description.refund,
    title: truncateText(title, LIMITS.title),
    note: truncateText(note, LIMITS.note),
    amountMinor: sum(shares.map((share) => share.amountMinor)),
    payerParticipantId,
    splitMode: 'amounts',
    shares,
    original: null,
    receiptKey: null,
  };
}

/** Builds the payments that change each person's balance by their `net`. A sender's `net` is positive. */
export const buildPayments = (
  balances: readonly Balance[],
  fields: Omit<ImportPayment, 'fromParticipantId' | 'toParticipantId' | 'amountMinor'>,
): ImportPayment[] =>
  suggestTransfers(balances).map(({ from: debtorId, to: creditorId, amountMinor }) => ({
    ...fields,
    fromParticipantId: creditorId,
    toParticipantId: debtorId,
    amountMinor,
  }));

/** Returns `entry` with each participant id replaced by `mapId(id)`. */
export function mapParticipantIds(entry: ImportEntry, mapId: (id: string) => string): ImportEntry {
  if (!isExpenseEntry(entry)) {
    return {
      ...entry,
      fromParticipantId: mapId(entry.fromParticipantId),
      toParticipantId: mapId(entry.toParticipantId),
    };
  }
  return {
    ...entry,
    payerParticipantId: mapId(entry.payerParticipantId),
    shares: entry.shares.map((share) => ({ ...share, participantId: mapId(share.participantId) })),
  };
}
