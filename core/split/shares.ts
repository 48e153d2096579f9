import { sum } from '@/core/collections';
import type { ExpenseFields, Share, SplitMode } from '@/core/model/expense';
import { fail, ok, type Result } from '@/core/result';
import { splitByUnits } from './units';

/** One person's part: share units, minor units, or ignored, as the mode says. */
export interface Portion {
  participantId: string;
  value: number;
}

/** Each person's share. Give the portions in the group's list order, which decides the leftover cents. */
export function splitShares(
  total: number,
  mode: SplitMode,
  portions: readonly Portion[],
): Result<Share[], { unassigned: number }> {
  const values = portions.map(({ value }) => (mode === 'equal' ? 1 : value));
  const amounts = mode === 'amounts' ? values : splitByUnits(total, values);
  const unassigned = total - sum(amounts);
  if (unassigned !== 0) return fail({ unassigned });
  return ok(
    portions.map(({ participantId, value }, i) => ({
      participantId,
      shareUnits: mode === 'shares' ? value : null,
      amountMinor: amounts[i] ?? 0,
    })),
  );
}

export const portionsOf = ({ shares, splitMode }: Pick<ExpenseFields, 'shares' | 'splitMode'>): Portion[] =>
  shares.map(({ participantId, shareUnits, amountMinor }) => ({
    participantId,
    value: splitMode === 'amounts' ? amountMinor : (shareUnits ?? 1),
  }));

export function equalShares(total: number, participantIds: readonly string[]): Share[] {
  const amounts = splitByUnits(
    total,
    participantIds.map(() => 1),
  );
  return participantIds.map((participantId, i) => ({
    participantId,
    shareUnits: null,
    amountMinor: amounts[i] ?? 0,
  }));
}

/** Undefined for someone who is not in the split. */
export const shareOf = (expense: Pick<ExpenseFields, 'shares'>, participantId: string): number | undefined =>
  expense.shares.find((share) => share.participantId === participantId)?.amountMinor;

/** Returns `fields` with the same share amounts, in the `amounts` split mode. */
export const convertToExactAmounts = (fields: ExpenseFields): ExpenseFields => ({
  ...fields,
  splitMode: 'amounts',
  shares: fields.shares.map((share) => ({ ...share, shareUnits: null })),
});
