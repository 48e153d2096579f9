import Papa from 'papaparse';
import { recount, signOf } from '@/core/balances/nets';
import type { Day } from '@/core/days/day';
import { deduplicateNames } from '@/core/imports/text';
import { isOpeningBalance } from '@/core/imports/types';
import { mergeNewestFirst } from '@/core/ledger/order';
import type { Locale } from '@/core/locale';
import type { Expense } from '@/core/model/expense';
import type { Group } from '@/core/model/group';
import { getParticipantIds, isExpense, type Entry } from '@/core/model/rows';
import type { Settlement } from '@/core/model/settlement';
import { decimalSeparator, formatPlain } from '@/core/money/format';
import { netOf } from '@/core/people/roster';
import { escapeFormulas } from './formulas';
import { DETAIL_COLUMNS, getTerm, LEADING_COLUMNS, type DetailCells } from './vocabulary';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Both lists are sorted newest first and have merged people resolved. */
interface GroupHistory {
  group: Group;
  expenses: readonly Expense[];
  settlements: readonly Settlement[];
}

interface ExportOptions {
  locale: Locale;
  today: Day;
  formerMemberName: string;
}

interface RowContext {
  group: Group;
  locale: Locale;
  /** Participant id to escaped name, in column order. */
  namesById: Map<string, string>;
}

type NamedCells = Partial<DetailCells & Record<(typeof LEADING_COLUMNS)[number], string>>;

const buildRow = (cells: NamedCells, personCells: readonly string[]): string[] => [
  ...LEADING_COLUMNS.map((column) => cells[column] ?? ''),
  ...personCells,
  ...DETAIL_COLUMNS.map((column) => cells[column] ?? ''),
];

function getExpenseCells(expense: Expense, { group, locale, namesById }: RowContext): NamedCells {
  const { original } = expense;
  return {
    title: escapeFormulas(expense.title),
    category: getTerm(expense.category, locale),
    cost: formatPlain(signOf(expense) * expense.amountMinor, group.currency, locale),
    payer: namesById.get(expense.payerParticipantId),
    method: getTerm(expense.splitMode, locale),
    // A spreadsheet would convert `2:1` to a time and `2/1` to a date.
    shares: expense.shares.flatMap((share) => share.shareUnits ?? []).join(' + '),
    note: escapeFormulas(expense.note),
    ...(original && {
      originalAmount: formatPlain(original.amountMinor, original.currency, locale),
      originalCurrency: original.currency,
      rate: original.rate?.replace('.', decimalSeparator(locale)),
    }),
  };
}

function getPaymentCells(payment: Settlement, { group, locale, namesById }: RowContext): NamedCells {
  const payer = namesById.get(payment.fromParticipantId);
  return {
    title: `${payer} → ${namesById.get(payment.toParticipantId)}`,
    category: getTerm('payment', locale),
    cost: formatPlain(payment.amountMinor, group.currency, locale),
    payer,
    method: getTerm(isOpeningBalance(payment) ? 'openingBalance' : payment.method, locale),
  };
}

function buildEntryRow(entry: Entry, context: RowContext): string[] {
  const { group, locale, namesById } = context;
  const nets = recount(group, [entry]);
  const participantIds = new Set(getParticipantIds(entry));
  const cells = isExpense(entry) ? getExpenseCells(entry, context) : getPaymentCells(entry, context);
  return buildRow(
    { ...cells, date: entry.date, currency: group.currency },
    [...namesById.keys()].map((id) =>
      participantIds.has(id) ? formatPlain(netOf({ nets }, id), group.currency, locale) : '',
    ),
  );
}

/** Names everyone who is listed in the group or appears in `entries`. */
function getColumnNames(group: Group, entries: readonly Entry[], formerMemberName: string) {
  const referencedIds = new Set(entries.flatMap(getParticipantIds));
  const people = group.people.filter(
    ({ id, removed, mergedInto }) => referencedIds.has(id) || (!removed && !mergedInto),
  );
  const names = deduplicateNames(people.map(({ former, name }) => (former ? formerMemberName : name)));
  return new Map(people.map(({ id }, index) => [id, escapeFormulas(names[index] ?? '')]));
}

/**
 * Returns the group's entries as CSV, oldest first, followed by a row of balances. A person's cell is their net for
 * that row. The delimiter and the decimal separator are those that a spreadsheet in `locale` expects.
 */
export function buildGroupCsv(
  { group, expenses, settlements }: GroupHistory,
  { locale, today, formerMemberName }: ExportOptions,
): string {
  const entries = mergeNewestFirst<Entry>(expenses, settlements).reverse();
  const namesById = getColumnNames(group, entries, formerMemberName);
  const headerRow = [
    ...LEADING_COLUMNS.map((column) => getTerm(column, locale)),
    ...namesById.values(),
    ...DETAIL_COLUMNS.map((column) => getTerm(column, locale)),
  ];
  const entryRows = entries.map((entry) => buildEntryRow(entry, { group, locale, namesById }));
  const totalRow = buildRow(
    { date: today, title: getTerm('total', locale), currency: group.currency },
    [...namesById.keys()].map((id) => formatPlain(netOf(group, id), group.currency, locale)),
  );
  const delimiter = decimalSeparator(locale) === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${Papa.unparse([headerRow, ...entryRows, totalRow], { delimiter })}\r\n`;
}

/** Returns `<groupName> <today>.csv` without the characters that file systems or file URIs reserve. */
export function buildExportFileName(groupName: string, today: Day): string {
  const baseName = `${groupName} ${today}`.replace(/[\u0000-\u001f\s\\/:*?"<>|#%.[\]^`{}]+/g, ' ');
  return `${baseName.trim()}.csv`;
}
