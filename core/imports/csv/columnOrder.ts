import { foldText } from '@/core/text';

/** The known names of the date, description, category, cost and currency columns, without case or accents. */
const COLUMN_NAME_PATTERNS = [
  /^(date|data|datum|fecha)$/,
  /^(descri\w+|beschreibung)$/,
  /^[ck]ategor\w+$/,
  /^(cost[eo]?|cout|custo|kosten|import[eo]|montant)$/,
  /^(currency|valuta|devise|moneda|moeda|wahrung)$/,
];

export type ColumnReorderer = (cells: string[]) => string[];

function findLeadingIndexes(cells: readonly string[]): number[] {
  const names = cells.map((cell) => foldText(cell.trim()));
  return COLUMN_NAME_PATTERNS.map((pattern) => names.findIndex((name) => pattern.test(name)));
}

/**
 * Returns a function that moves the five leading columns back to the front, in case they were moved in a spreadsheet.
 * If none of `rows` has all their names, as in any other language, columns are read by position.
 */
export function createColumnReorderer(rows: readonly string[][]): ColumnReorderer {
  const leadingIndexes = rows.map(findLeadingIndexes).find((indexes) => !indexes.includes(-1));
  if (!leadingIndexes) return (cells) => cells;
  return (cells) => [
    ...leadingIndexes.map((index) => cells[index] ?? ''),
    ...cells.filter((_, index) => !leadingIndexes.includes(index)),
  ];
}
