import { parseISO } from 'date-fns/parseISO';
import { isDay, type Day } from '@/core/days/day';
import { LIMITS } from '@/core/limits';
import type { Share } from '@/core/model/expense';
import { mapCategory } from '../categories';
import { buildExpense, buildShare } from '../entries';
import { ImportException } from '../errors';
import { normaliseLine } from '../text';
import type { ImportEntry, ImportOptions, ParsedFile, SkippedRow } from '../types';
import { convertToMinorUnits, resolveCurrency, type SpliitCurrency } from './currency';
import { expenseSchema, parseSpliitFile, participantSchema, type SpliitExpense } from './schema';
import { splitByLargestRemainder } from './shares';

const UTC_OFFSET_SUFFIX = /:\d\d(\.\d+)?(Z|[+-]\d\d(:?\d\d)?)$/;

interface ExpenseContext {
  /** The 1-based index of the expense. */
  row: number;
  currency: SpliitCurrency;
  participantIds: readonly string[];
}

/** Returns the UTC day of `timestamp`. A timestamp without an offset is in UTC. */
function readDate(timestamp: string, { row }: ExpenseContext): Day {
  const date = parseISO(UTC_OFFSET_SUFFIX.test(timestamp) ? timestamp : `${timestamp}Z`);
  const day = Number.isNaN(date.getTime()) ? '' : date.toISOString().slice(0, 10);
  if (!isDay(day)) throw new ImportException('invalidDate', row, timestamp);
  return day;
}

function readAmount({ amount, title }: SpliitExpense, { row, currency }: ExpenseContext): number {
  const amountMinor = convertToMinorUnits(amount, currency);
  if (!Number.isInteger(amountMinor)) throw new ImportException('tooManyDecimals', row, title);
  if (Math.abs(amountMinor) > LIMITS.amountMinor) throw new ImportException('amountTooLarge', row, title);
  return amountMinor;
}

function getPersonId(participantId: string, { row, participantIds }: ExpenseContext): string {
  const index = participantIds.indexOf(participantId);
  if (index < 0) throw new ImportException('invalidExpense', row);
  return String(index);
}

/** Returns the unsigned shares of `expense`. */
function readShares(expense: SpliitExpense, context: ExpenseContext): Share[] {
  const weights = expense.paidFor.map(({ participantId, shares }) => ({
    participantId,
    weight: expense.splitMode === 'EVENLY' ? 1 : shares,
  }));
  if (weights.every(({ weight }) => weight === 0)) throw new ImportException('invalidExpense', context.row);

  // Shares are rounded to Spliit's smallest unit, which can be larger than the currency's minor unit.
  const unitMinor = Math.max(1, convertToMinorUnits(1, context.currency));
  const unitCount = readAmount(expense, context) / unitMinor;
  return splitByLargestRemainder(unitCount, weights, expense.id).map(({ participantId, amount }) =>
    buildShare(getPersonId(participantId, context), Math.abs(amount) * unitMinor),
  );
}

/** Returns one expense, or one payment per recipient of a reimbursement. */
function readEntries(expense: SpliitExpense, context: ExpenseContext): ImportEntry[] {
  if (expense.amount === 0) return [];
  const date = readDate(expense.expenseDate, context);
  const payerId = getPersonId(expense.paidById, context);
  const shares = readShares(expense, context);
  const isReversed = expense.amount < 0;

  if (expense.isReimbursement) {
    return shares
      .filter(({ participantId, amountMinor }) => participantId !== payerId && amountMinor > 0)
      .map(({ participantId, amountMinor }) => ({
        fromParticipantId: isReversed ? participantId : payerId,
        toParticipantId: isReversed ? payerId : participantId,
        amountMinor,
        method: 'cash',
        date,
      }));
  }
  const { title, notes } = expense;
  const category = mapCategory(expense.category?.name ?? '', title);
  return [buildExpense({ title, date, category, note: notes ?? '', refund: isReversed }, payerId, shares)];
}

export function parseSpliit(text: string, options: ImportOptions): ParsedFile {
  const file = parseSpliitFile(text);
  const currency = resolveCurrency(file, options.currency);

  const namesById = new Map<string, string>();
  file.participants.forEach((item, index) => {
    const participant = participantSchema.safeParse(item).data;
    if (!participant || namesById.has(participant.id))
      throw new ImportException('invalidParticipant', index + 1);
    namesById.set(participant.id, participant.name);
  });

  const participantIds = [...namesById.keys()];
  const skippedRows: SkippedRow[] = [];
  const entries = file.expenses.flatMap((item, index) => {
    const row = index + 1;
    const expense = expenseSchema.safeParse(item).data;
    if (!expense) throw new ImportException('invalidExpense', row);
    const rowEntries = readEntries(expense, { row, currency, participantIds });
    if (rowEntries.length === 0) skippedRows.push({ row, title: expense.title, reason: 'noBalanceChange' });
    return rowEntries;
  });

  return {
    source: 'spliit',
    groupName: normaliseLine(file.name ?? '') || null,
    names: [...namesById.values()],
    entriesByCurrency: new Map([[currency.code, entries]]),
    skippedRows,
    ambiguousDate: null,
    isCurrencyAssumed: currency.isAssumed,
  };
}
