import Papa from 'papaparse';
import { LEADING_COLUMNS } from '@/core/exports/vocabulary';
import { LIMITS } from '@/core/limits';
import { CURRENCIES, isCurrency } from '@/core/money/currency';
import { ImportException } from '../errors';
import { isDateCell } from './dates';

/** The header must be within this many rows of the start. */
const PREVIEW_ROW_COUNT = 100;
const PREVIEW_LENGTH = 100_000;
/** The entry limit plus the rows above the header and one total row per currency. */
const MAX_FILLED_ROW_COUNT = LIMITS.importRows + PREVIEW_ROW_COUNT + CURRENCIES.length;
/** The height of an Excel sheet. It bounds the time spent on blank rows. */
const MAX_ROW_COUNT = 2 ** 20 + 1;
/** A quote opens a cell only directly after the delimiter, so a following space must be part of the delimiter. */
const DELIMITERS = [', ', '; ', ',', ';', '\t'];

export interface CsvRow extends Record<(typeof LEADING_COLUMNS)[number], string> {
  /** The 1-based row number that a spreadsheet shows. */
  number: number;
  /** The cells after the currency. */
  trailingCells: string[];
}

export interface CsvTable {
  header: CsvRow;
  /** The non-blank rows below the header. */
  rows: CsvRow[];
}

const isBlank = (cells: readonly string[]) => cells.every((cell) => /^[\s,;]*$/.test(cell));

function createRow(cells: readonly string[], number: number): CsvRow {
  const trimmedCells = cells.map((cell) => cell.trim());
  const [date = '', title = '', category = '', cost = '', currency = '', ...trailingCells] = trimmedCells;
  return { number, date, title, category, cost, currency: currency.toUpperCase(), trailingCells };
}

const isDataRow = ({ date, currency }: CsvRow) =>
  isCurrency(currency) || (isDateCell(date) && /^[A-Z]{3}$/.test(currency));

/** Column names are translated, so a header is recognised by its shape. */
const isHeaderRow = ({ date, category, cost, currency, trailingCells }: CsvRow) =>
  [date, category, cost, currency].every((cell) => /^\D+$/.test(cell)) && !isBlank(trailingCells);

/** Returns the last header-shaped row above the first data row, or undefined if `delimiter` yields no such rows. */
function findHeader(text: string, delimiter: string): CsvRow | undefined {
  const config = { delimiter, newline: '\n', preview: PREVIEW_ROW_COUNT } as const;
  const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), config);
  const rows = data.flatMap((cells, index) => (isBlank(cells) ? [] : createRow(cells, index + 1)));

  const firstDataIndex = rows.findIndex(isDataRow);
  const candidates = (firstDataIndex < 0 ? rows : rows.slice(0, firstDataIndex)).filter(isHeaderRow);
  const columnNames = candidates.flatMap((row) => row.trailingCells);
  if (columnNames.some((name) => /^is reimbursement$/i.test(name))) throw new ImportException('spliitCsv');
  if (rows.length === 1 && candidates.length === 1) throw new ImportException('noEntries');
  return firstDataIndex < 0 ? undefined : candidates.at(-1);
}

function parseRows(text: string, delimiter: string, header: CsvRow): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the entire text before the first step, which delays the row limit.
    fastMode: false,
    step({ data: cells, errors }) {
      rowNumber++;
      if (errors.length > 0) throw new ImportException('invalidQuotes', rowNumber);
      if (rowNumber > header.number && !isBlank(cells)) rows.push(createRow(cells, rowNumber));
      if (rows.length > MAX_FILLED_ROW_COUNT || rowNumber > MAX_ROW_COUNT) {
        throw new ImportException('tooManyRows');
      }
    },
  });
  return rows;
}

/** Splits `fileText` into a header and rows, with the first delimiter that yields the expected columns. */
export function parseTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const header = findHeader(text, delimiter);
    if (header) return { header, rows: parseRows(text, delimiter, header) };
  }
  throw new ImportException('unknownFormat');
}
