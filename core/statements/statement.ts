import { recordOf } from '@/core/collections';
import { mergeNewestFirst } from '@/core/ledger/order';
import type { Expense } from '@/core/model/expense';
import { isExpense, type Entry } from '@/core/model/rows';
import type { Settlement } from '@/core/model/settlement';
import { shareOf } from '@/core/split/shares';

export const POSTING_KINDS = [
  'paid',
  'shares',
  'refundsReceived',
  'refundShares',
  'sent',
  'received',
] as const;
export type PostingKind = (typeof POSTING_KINDS)[number];

/** One effect of an entry on a participant's net. `amountMinor` is signed. */
export interface Posting {
  kind: PostingKind;
  amountMinor: number;
}

export interface StatementLine {
  entry: Entry;
  postings: Posting[];
  /** The sum of `postings`. */
  changeMinor: number;
  /** The net after this entry and all older ones. */
  balanceMinor: number;
}

export interface Statement {
  /** Newest first. */
  lines: StatementLine[];
  /** Signed sums, which add up to `netMinor`. */
  totals: Record<PostingKind, number>;
  netMinor: number;
}

function getExpensePostings(expense: Expense, participantId: string): Posting[] {
  const { amountMinor, refund } = expense;
  const postings: Posting[] = [];
  if (expense.payerParticipantId === participantId)
    postings.push(
      refund ? { kind: 'refundsReceived', amountMinor: -amountMinor } : { kind: 'paid', amountMinor },
    );

  const shareMinor = shareOf(expense, participantId) ?? 0;
  if (shareMinor > 0)
    postings.push(
      refund
        ? { kind: 'refundShares', amountMinor: shareMinor }
        : { kind: 'shares', amountMinor: -shareMinor },
    );
  return postings;
}

function getSettlementPostings(settlement: Settlement, participantId: string): Posting[] {
  const { amountMinor } = settlement;
  const postings: Posting[] = [];
  // Both apply when a member paid an external person and later took that person over.
  if (settlement.fromParticipantId === participantId) postings.push({ kind: 'sent', amountMinor });
  if (settlement.toParticipantId === participantId)
    postings.push({ kind: 'received', amountMinor: -amountMinor });
  return postings;
}

/** Builds the statement of `participantId`. Both lists are sorted newest first, with merged people resolved. */
export function buildStatement(
  participantId: string,
  expenses: readonly Expense[],
  settlements: readonly Settlement[],
): Statement {
  const totals = recordOf(POSTING_KINDS, () => 0);
  const lines: StatementLine[] = [];
  let balanceMinor = 0;

  for (const entry of mergeNewestFirst<Entry>(expenses, settlements).reverse()) {
    const postings = isExpense(entry)
      ? getExpensePostings(entry, participantId)
      : getSettlementPostings(entry, participantId);
    if (postings.length === 0) continue;

    let changeMinor = 0;
    for (const { kind, amountMinor } of postings) {
      totals[kind] += amountMinor;
      changeMinor += amountMinor;
    }
    balanceMinor += changeMinor;
    lines.push({ entry, postings, changeMinor, balanceMinor });
  }
  return { lines: lines.reverse(), totals, netMinor: balanceMinor };
}
