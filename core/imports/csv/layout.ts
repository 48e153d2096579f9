import type { Balance } from '@/core/balances/transfers';
import { recordOf } from '@/core/collections';
import { unescapeFormulas } from '@/core/exports/formulas';
import { createTermLookup, DETAIL_COLUMNS, type DetailCells } from '@/core/exports/vocabulary';
import { LIMITS } from '@/core/limits';
import { ImportException } from '../errors';
import { normaliseLine } from '../text';
import { detectDecimalSeparator, isAmountCell, parseAmountCell, type DecimalSeparator } from './amounts';
import type { CsvRow, CsvTable } from './table';

/** The meaning of a table's columns. Column indexes refer to `CsvRow.trailingCells`. */
export interface CsvLayout {
  names: string[];
  personColumnIndexes: number[];
  /** The index of each detail column, or null in a Splitwise file. */
  detailIndexes: Record<keyof DetailCells, number> | null;
  decimalSeparator: DecimalSeparator | null;
}

const findDetailColumn = createTermLookup(DETAIL_COLUMNS);

/** Takes the last match, because a person's column can have the same name and precedes the details. */
function findDetailIndexes(columnNames: readonly string[]): CsvLayout['detailIndexes'] {
  const keys = columnNames.map(findDetailColumn);
  if (!DETAIL_COLUMNS.every((column) => keys.includes(column))) return null;
  return recordOf(DETAIL_COLUMNS, (column) => keys.lastIndexOf(column));
}

const getCell = (row: CsvRow, columnIndex: number) => row.trailingCells[columnIndex] ?? '';

/** A column without any amount, such as added comments, is not a person. Each row must still sum to 0 without it. */
export function detectLayout({ header, rows }: CsvTable): CsvLayout {
  const maxColumnCount = LIMITS.people + DETAIL_COLUMNS.length;
  if (header.trailingCells.slice(maxColumnCount).some((name) => name !== '')) {
    throw new ImportException('tooManyPeople');
  }
  const columnNames = header.trailingCells.slice(0, maxColumnCount);
  const detailIndexes = findDetailIndexes(columnNames);
  const personColumnIndexes = [...columnNames.keys()]
    .filter((index) => !Object.values(detailIndexes ?? {}).includes(index))
    .filter((index) => rows.some((row) => isAmountCell(getCell(row, index), row.currency)));

  const names = personColumnIndexes.map((index) => normaliseLine(unescapeFormulas(getCell(header, index))));
  if (names.length > LIMITS.people) throw new ImportException('tooManyPeople');
  if (names.includes('')) throw new ImportException('missingName', header.number);

  const amountCells = rows.flatMap((row) => [row.cost, ...getPersonCells(row, { personColumnIndexes })]);
  return {
    names,
    personColumnIndexes,
    detailIndexes,
    decimalSeparator: detectDecimalSeparator(amountCells),
  };
}

export const getPersonCells = (row: CsvRow, layout: Pick<CsvLayout, 'personColumnIndexes'>): string[] =>
  layout.personColumnIndexes.map((index) => getCell(row, index));

/** Returns null in a Splitwise file. */
export function getDetailCells(row: CsvRow, { detailIndexes }: CsvLayout): DetailCells | null {
  if (detailIndexes === null) return null;
  return recordOf(DETAIL_COLUMNS, (column) => unescapeFormulas(getCell(row, detailIndexes[column])));
}

/** Returns `cell` in minor units of `row.currency`, or throws an `ImportException` that names the row. */
export function readAmount(cell: string, row: CsvRow, layout: CsvLayout): number {
  const result = parseAmountCell(cell, row.currency, layout.decimalSeparator);
  if (!result.ok) throw new ImportException(result.error, row.number, cell);
  return result.value;
}

/** Returns each person's net in `row`, in column order. */
export const readBalances = (row: CsvRow, layout: CsvLayout): Balance[] =>
  getPersonCells(row, layout).map((cell, index) => ({
    id: String(index),
    net: readAmount(cell, row, layout),
  }));
