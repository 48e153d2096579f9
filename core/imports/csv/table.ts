import Papa from 'papaparse';
import { LEADING_COLUMNS } from '@/core/exports/vocabulary';
import { LIMITS } from '@/core/limits';
import { CURRENCIES, isCurrency } from '@/core/money/currency';
import { ImportException } from '../errors';
import { createColumnReorderer, type ColumnReorderer } from './columnOrder';
import { isDateCell } from './dates';

/** The header must be within this many rows of the start. */
const PREVIEW_ROW_COUNT = 100;
const PREVIEW_LENGTH = 100_000;
/** The entry limit plus the rows above the header and one total row per currency. */
const MAX_FILLED_ROW_COUNT = LIMITS.importRows + PREVIEW_ROW_COUNT + CURRENCIES.length;
/** The height of an Excel sheet. It bounds the time spent on blank rows. */
const MAX_ROW_COUNT = 2 ** 20 + 1;
/** In characters. The longest valid row, a header with 200 quoted names, is shorter. */
const MAX_ROW_LENGTH = 20_000;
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

interface CsvDialect {
  delimiter: string;
  reorderColumns: ColumnReorderer;
  header: CsvRow;
}

const isBlank = (cells: readonly string[]) => cells.every((cell) => /^[\s,;]*$/.test(cell));

function createRow(cells: readonly string[], number: number): CsvRow {
  const trimmedCells = cells.map((cell) => cell.trim());
  const [date = '', title = '', category = '', cost = '', currency = '', ...trailingCells] = trimmedCells;
  return { number, date, title, category, cost, currency: currency.toUpperCase(), trailingCells };
}

/** The currency can be unknown, or incomplete in a truncated file. */
const isDataRow = ({ date, currency }: CsvRow) =>
  isCurrency(currency) || (isDateCell(date) && /^[A-Z]{0,3}$/.test(currency));

/** Column names are translated, so a header is recognised by its shape. */
const isHeaderRow = ({ date, category, cost, currency, trailingCells }: CsvRow) =>
  [date, category, cost, currency].every((cell) => /^\D+$/.test(cell)) && !isBlank(trailingCells);

/** Returns the last header-shaped row above the first data row, or undefined if `rows` lacks either. */
function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  let header: CsvRow | undefined;
  for (const row of rows) {
    if (header && isDataRow(row)) return header;
    if (row.trailingCells.some((cell) => /^is reimbursement$/i.test(cell)))
      throw new ImportException('spliitCsv');
    if (isHeaderRow(row)) header = row;
  }
  if (header && rows.length === 1) throw new ImportException('noEntries');
  return undefined;
}

/** Tries each delimiter on the start of `text` until one yields a header above a data row. */
function detectDialect(text: string): CsvDialect {
  for (const delimiter of DELIMITERS) {
    const config = { delimiter, newline: '\n', preview: PREVIEW_ROW_COUNT } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, PREVIEW_LENGTH), config);
    const reorderColumns = createColumnReorderer(data);
    const header = findHeader(
      data.flatMap((cells, index) => (isBlank(cells) ? [] : createRow(reorderColumns(cells), index + 1))),
    );
    if (header) return { delimiter, reorderColumns, header };
  }
  throw new ImportException('unknownFormat');
}

function parseRows(text: string, { delimiter, reorderColumns, header }: CsvDialect): CsvRow[] {
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  let rowStartOffset = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the entire text before the first step, which delays the row limit.
    fastMode: false,
    step({ data: cells, errors, meta }) {
      rowNumber++;
      if (errors.length > 0) throw new ImportException('invalidQuotes', rowNumber);
      if (meta.cursor - rowStartOffset > MAX_ROW_LENGTH) throw new ImportException('rowTooLong', rowNumber);
      rowStartOffset = meta.cursor;
      if (rowNumber > header.number && !isBlank(cells))
        rows.push(createRow(reorderColumns(cells), rowNumber));
      if (rows.length > MAX_FILLED_ROW_COUNT || rowNumber > MAX_ROW_COUNT) {
        throw new ImportException('tooManyRows');
      }
    },
  });
  return rows;
}

export function parseTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const dialect = detectDialect(text);
  return { header: dialect.header, rows: parseRows(text, dialect) };
}
