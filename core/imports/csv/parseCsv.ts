import { recount } from '@/core/balances/nets';
import { LIMITS } from '@/core/limits';
import { isCurrency } from '@/core/money/currency';
import { netOf } from '@/core/people/roster';
import { ImportException } from '../errors';
import type { ImportEntry, ImportOptions, ParsedFile, SkippedRow } from '../types';
import { isDateCell, parseDateColumn } from './dates';
import { detectLayout, getPersonCells, readBalances, type CsvLayout } from './layout';
import { readRowEntries } from './rowEntries';
import { parseTable, type CsvRow } from './table';

/** Returns true for a comment or a sum that someone added in a spreadsheet. */
function isAnnotationRow(row: CsvRow, layout: CsvLayout): boolean {
  if (isCurrency(row.currency)) return false;
  const hasAmounts = getPersonCells(row, layout).some((cell) => /\d/.test(cell));
  return !hasAmounts || (row.currency === '' && !isDateCell(row.date));
}

/** The label of a total row is translated, so the row is recognised by its blank cells. */
const isTotalRow = (row: CsvRow) => row.category === '' && row.cost === '' && row.currency !== '';

/** Throws unless each currency in `dataRows` has a total row and the last row has a cell for each person. */
function assertComplete(dataRows: readonly CsvRow[], layout: CsvLayout, lastRowNumber?: number): void {
  const totalCurrencies = new Set(dataRows.filter(isTotalRow).map((row) => row.currency));
  const lastCellCount = dataRows.at(-1)?.trailingCells.length ?? 0;
  if (totalCurrencies.size === 0 || lastCellCount <= (layout.personColumnIndexes.at(-1) ?? Infinity)) {
    throw new ImportException('truncatedFile', lastRowNumber);
  }
  const uncheckedRow = dataRows.find((row) => !totalCurrencies.has(row.currency));
  if (!uncheckedRow) return;
  const code = isCurrency(uncheckedRow.currency) ? 'missingTotal' : 'invalidCurrency';
  throw new ImportException(code, uncheckedRow.number, uncheckedRow.currency);
}

function assertTotalsMatch(totalRow: CsvRow, layout: CsvLayout, entries: readonly ImportEntry[]): void {
  const nets = recount({ people: [] }, entries);
  const mismatchIndex = readBalances(totalRow, layout).findIndex(
    ({ id, net }) => net !== netOf({ nets }, id),
  );
  if (mismatchIndex >= 0) {
    throw new ImportException('totalsMismatch', totalRow.number, layout.names[mismatchIndex]);
  }
}

/** Parses a Splitwise or Quotino CSV and verifies the resulting nets against its total rows. */
export function parseCsv(text: string, { dateOrder }: ImportOptions): ParsedFile {
  const table = parseTable(text);
  const layout = detectLayout(table);
  const hasExpectedColumns =
    layout.names.length > 0 && table.rows.some((row) => /^[A-Z]{3}$/.test(row.currency));
  // A single incomplete row is reported as a truncated file below.
  if (!hasExpectedColumns && table.rows.length > 1) throw new ImportException('unknownFormat');

  const dataRows = table.rows.filter((row) => !isAnnotationRow(row, layout));
  const entryRows = dataRows.filter((row) => !isTotalRow(row));
  if (entryRows.length > LIMITS.importRows) throw new ImportException('tooManyRows');
  assertComplete(dataRows, layout, table.rows.at(-1)?.number);
  if (!dataRows.some((row) => isCurrency(row.currency))) {
    throw new ImportException('invalidCurrency', dataRows[0]?.number, dataRows[0]?.currency);
  }

  const dateCells = dataRows.map((row) => row.date);
  const { daysByCell, ambiguousDate } = parseDateColumn(dateCells, dateOrder);
  const entriesByCurrency = new Map<string, ImportEntry[]>();
  const skippedRows: SkippedRow[] = [];
  const skipRow = (row: CsvRow, reason: SkippedRow['reason']) =>
    skippedRows.push({ row: row.number, title: row.title || row.date, reason });

  function addRow(row: CsvRow): void {
    const date = daysByCell.get(row.date);
    if (!date) throw new ImportException('invalidDate', row.number, row.date);
    const rowEntries = readRowEntries(row, layout, date);
    const currencyEntries = entriesByCurrency.get(row.currency);
    if (rowEntries.length === 0) skipRow(row, 'noBalanceChange');
    if (currencyEntries) currencyEntries.push(...rowEntries);
    else entriesByCurrency.set(row.currency, rowEntries);
  }

  for (const row of table.rows) {
    if (isAnnotationRow(row, layout)) skipRow(row, 'notAnEntry');
    else if (!isCurrency(row.currency)) skipRow(row, 'unsupportedCurrency');
    else if (!isTotalRow(row)) addRow(row);
  }
  for (const totalRow of dataRows.filter((row) => isTotalRow(row) && isCurrency(row.currency))) {
    const entries = entriesByCurrency.get(totalRow.currency) ?? [];
    assertTotalsMatch(totalRow, layout, entries);
    entriesByCurrency.set(totalRow.currency, entries);
  }

  return {
    source: layout.detailIndexes === null ? 'splitwise' : 'quotino',
    groupName: null,
    names: layout.names,
    entriesByCurrency,
    skippedRows,
    ambiguousDate,
    isCurrencyAssumed: false,
  };
}
