import { createTermLookup, type DetailCells } from '@/core/exports/vocabulary';
import { expenseFieldsSchema, SPLIT_MODES, type ExpenseFields } from '@/core/model/expense';
import { isCurrency } from '@/core/money/currency';
import { ImportException } from '../errors';
import { normaliseSplit } from '../split';
import { readAmount, type CsvLayout } from './layout';
import type { CsvRow } from './table';

const findSplitMode = createTermLookup(SPLIT_MODES);

/** Restores the split mode that `details` names, if it yields the amounts of `expense`. */
export function restoreSplitMode(expense: ExpenseFields, details: DetailCells): ExpenseFields {
  const splitMode = findSplitMode(details.method) ?? 'amounts';
  if (splitMode !== 'shares') return normaliseSplit({ ...expense, splitMode });

  const units = details.shares.split('+').map(Number);
  const shares = expenseFieldsSchema.shape.shares.safeParse(
    expense.shares.map((share, index) => ({ ...share, shareUnits: units[index] })),
  );
  return shares.success ? normaliseSplit({ ...expense, splitMode, shares: shares.data }) : expense;
}

/** Returns what was paid in another currency, or null if `details` has no original amount. */
export function readOriginal(
  details: DetailCells,
  row: CsvRow,
  layout: CsvLayout,
): ExpenseFields['original'] {
  if (details.originalAmount === '') return null;
  const currency = details.originalCurrency.toUpperCase();
  if (!isCurrency(currency)) throw new ImportException('invalidCurrency', row.number, currency);

  const original = expenseFieldsSchema.shape.original.safeParse({
    currency,
    amountMinor: readAmount(details.originalAmount, { ...row, currency }, layout),
    rate: details.rate.replace(',', '.') || null,
  });
  if (original.success) return original.data;
  const isRateInvalid = original.error.issues[0]?.path[0] === 'rate';
  throw new ImportException(
    'invalidAmount',
    row.number,
    isRateInvalid ? details.rate : details.originalAmount,
  );
}
