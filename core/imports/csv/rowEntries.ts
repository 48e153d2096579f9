import { suggestTransfers, type Balance } from '@/core/balances/transfers';
import { groupBy, sum } from '@/core/collections';
import type { Day } from '@/core/days/day';
import { unescapeFormulas } from '@/core/exports/formulas';
import { createTermLookup } from '@/core/exports/vocabulary';
import { LIMITS } from '@/core/limits';
import { CATEGORIES, type ExpenseFields, type Share } from '@/core/model/expense';
import { PAYMENT_METHODS } from '@/core/model/settlement';
import { equalShares } from '@/core/split/shares';
import { foldText } from '@/core/text';
import { mapCategory } from '../categories';
import { buildExpense, buildPayments, buildShare } from '../entries';
import { ImportException } from '../errors';
import type { ImportEntry, ImportPayment } from '../types';
import { readOriginal, restoreSplitMode } from './details';
import { getDetailCells, getPersonCells, readAmount, readBalances, type CsvLayout } from './layout';
import type { CsvRow } from './table';

/** In an unlisted language a payment is imported as an expense, with the same effect on balances. */
const PAYMENT_CATEGORIES = new Set(
  'Payment Pagamento Pago Paiement Zahlung Betaling Betalning Maksu Płatność Platba Pembayaran 支払い การชำระเงิน'
    .split(' ')
    .map(foldText),
);

const findCategory = createTermLookup(CATEGORIES);
const findPaymentMethod = createTermLookup([...PAYMENT_METHODS, 'openingBalance']);

interface RowValues {
  date: Day;
  /** Negative for a refund. */
  costMinor: number;
  balances: Balance[];
}

interface PayerSplit {
  payerId: string;
  shares: Share[];
}

/**
 * Returns one split per person with a positive net. The nets do not say how much each payer consumed, so the part
 * of `amountMinor` that nobody owes is divided equally among the payers, which changes no balance.
 */
function inferSplits(amountMinor: number, balances: readonly Balance[]): PayerSplit[] {
  const payers = balances.filter(({ net }) => net > 0);
  const debtsByPayer = groupBy(suggestTransfers(balances), (debt) => debt.to);
  const payerShares = equalShares(
    amountMinor - sum(payers.map(({ net }) => net)),
    payers.map(({ id }) => id),
  );
  return payerShares.map((payerShare) => {
    const debts = debtsByPayer.get(payerShare.participantId) ?? [];
    const shares = [payerShare, ...debts.map((debt) => buildShare(debt.from, debt.amountMinor))];
    return { payerId: payerShare.participantId, shares: shares.filter((share) => share.amountMinor > 0) };
  });
}

/** Returns the only payer's id. A row of zeros has one only if its `payerName` cell names a person. */
function findSolePayerId(balances: readonly Balance[], names: readonly string[], payerName = '') {
  const payers = balances.filter(({ net }) => net > 0);
  if (payers.length === 0) return balances[names.indexOf(payerName)]?.id;
  return payers.length === 1 ? payers[0]?.id : undefined;
}

function readSplits(row: CsvRow, layout: CsvLayout, values: RowValues, payerName?: string): PayerSplit[] {
  const amountMinor = Math.abs(values.costMinor);
  const balances = values.balances.map(({ id, net }) => ({ id, net: values.costMinor < 0 ? -net : net }));
  const owedMinor = sum(balances.map(({ net }) => Math.max(net, 0)));
  if (owedMinor > amountMinor) throw new ImportException('unbalancedRow', row.number);

  const payerId = findSolePayerId(balances, layout.names, payerName);
  if (payerId === undefined || amountMinor === 0) return inferSplits(amountMinor, balances);

  // Quotino leaves the cells of non-participants blank, so its zeros are shares. Splitwise writes 0 for them.
  const personCells = getPersonCells(row, layout);
  const isZeroShare = (id: string) =>
    layout.detailIndexes !== null && id !== payerId && personCells[Number(id)] !== '';
  const shares = balances
    .map(({ id, net }) => buildShare(id, (id === payerId ? amountMinor : 0) - net))
    .filter((share) => share.amountMinor > 0 || isZeroShare(share.participantId));
  return [{ payerId, shares }];
}

function readExpenses(row: CsvRow, layout: CsvLayout, values: RowValues): ExpenseFields[] {
  const details = getDetailCells(row, layout);
  const description = {
    title: unescapeFormulas(row.title) || row.category,
    date: values.date,
    category: findCategory(row.category) ?? mapCategory(row.category, row.title),
    note: details?.note ?? '',
    refund: values.costMinor < 0,
  };
  const expenses = readSplits(row, layout, values, details?.payer).map(({ payerId, shares }) =>
    buildExpense(description, payerId, shares),
  );
  if (!details || expenses.length > 1) return expenses;
  const original = readOriginal(details, row, layout);
  return expenses.map((expense) => restoreSplitMode({ ...expense, original }, details));
}

function readPayments(row: CsvRow, layout: CsvLayout, { date, balances }: RowValues): ImportPayment[] {
  const method = findPaymentMethod(getDetailCells(row, layout)?.method ?? '') ?? 'cash';
  if (method !== 'openingBalance') return buildPayments(balances, { date, method });
  return buildPayments(balances, { date, method: 'cash', isOpeningBalance: true });
}

/** Returns entries whose nets equal the person cells of `row`. The result is empty if the row records nothing. */
export function readRowEntries(row: CsvRow, layout: CsvLayout, date: Day): ImportEntry[] {
  const costMinor = readAmount(row.cost, row, layout);
  const balances = readBalances(row, layout);
  if (sum(balances.map(({ net }) => net)) !== 0) throw new ImportException('unbalancedRow', row.number);

  const readEntries = PAYMENT_CATEGORIES.has(foldText(row.category)) ? readPayments : readExpenses;
  const entries = readEntries(row, layout, { date, costMinor, balances });
  if (entries.some((entry) => entry.amountMinor > LIMITS.amountMinor)) {
    throw new ImportException('amountTooLarge', row.number, row.cost);
  }
  return entries;
}
