import type { ExpenseFields } from '@/core/model/expense';
import { convertToExactAmounts, portionsOf, splitShares } from '@/core/split/shares';

/**
 * Sorts the shares by person index. Keeps the split mode if it yields the same amounts in that order, and otherwise
 * switches to exact amounts, so that no leftover cent moves to another person.
 */
export function normaliseSplit(expense: ExpenseFields): ExpenseFields {
  const { amountMinor, splitMode } = expense;
  const shares = [...expense.shares].sort((a, b) => Number(a.participantId) - Number(b.participantId));
  const expected = splitShares(amountMinor, splitMode, portionsOf({ shares, splitMode }));
  if (
    expected.ok &&
    expected.value.every((share, index) => share.amountMinor === shares[index]?.amountMinor)
  ) {
    return { ...expense, shares };
  }
  return convertToExactAmounts({ ...expense, shares });
}
