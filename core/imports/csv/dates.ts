import { unique } from '@/core/collections';
import { addDays, isDay, type Day } from '@/core/days/day';
import { foldText } from '@/core/text';
import { DATE_ORDERS, type AmbiguousDate, type DateOrder } from '../types';

/** Day 0 of the serial numbers in Excel, Numbers and Google Sheets. */
const SERIAL_EPOCH = '1899-12-30';

/** Month names and abbreviations in English, Italian, French, Spanish, German, Portuguese and Dutch. */
const MONTH_PATTERNS = [
  /^(jan|gen|ene)/,
  /^(feb|fev)/,
  /^(mar|mrz|maa|mrt)/,
  /^(apr|avr|abr)/,
  /^(may|mag|mai|mei)/,
  /^(jun|giu|juin)/,
  /^(jul|lug|juil)/,
  /^(aug|ago|aou)/,
  /^(sep|set)/,
  /^(oct|ott|okt|out)/,
  /^nov/,
  /^(dec|dic|dez)/,
];

const TIME_SUFFIX = /[t\s]\d{1,2}:\d\d.*$/;

function buildDay(year: string, month: string, dayOfMonth: string): Day | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const day = `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(day) ? day : null;
}

/** Returns the 1-based month that `text` names. The last match wins, because a weekday such as `mardi` precedes it. */
const findNamedMonth = (text: string): number | undefined =>
  (text.match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .filter((month) => month > 0)
    .at(-1);

/** Parses a date cell, or returns null. `order` applies only to a numeric date that ends with its year. */
export function parseDateCell(cell: string, order: DateOrder): Day | null {
  const text = foldText(cell).replace(TIME_SUFFIX, '');
  if (/^[3-6]\d{4}([.,]\d+)?$/.test(text)) return addDays(SERIAL_EPOCH, parseInt(text, 10));

  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const isYearFirst = first.length === 4;
  if (numbers.length === 2) {
    const month = String(findNamedMonth(text) ?? '');
    return isYearFirst ? buildDay(first, month, second) : buildDay(second, month, first);
  }
  if (numbers.length !== 3) return null;
  if (isYearFirst) return buildDay(first, second, third);
  return order === 'dayFirst' ? buildDay(third, second, first) : buildDay(third, first, second);
}

export const isDateCell = (cell: string): boolean =>
  DATE_ORDERS.some((order) => parseDateCell(cell, order) !== null);

interface DateColumn {
  /** Null for a cell that is not a valid date in the column's order. */
  daysByCell: Map<string, Day | null>;
  ambiguousDate: AmbiguousDate | null;
}

type DateCandidates = Record<DateOrder, Day | null> & { text: string };

const isAmbiguous = (date: DateCandidates): date is AmbiguousDate =>
  date.dayFirst !== null && date.monthFirst !== null && date.dayFirst !== date.monthFirst;

/** Returns the order of the first date that is valid in only one order. */
function detectDateOrder(dates: readonly DateCandidates[]): DateOrder | undefined {
  const decisiveDate = dates.find((date) => (date.dayFirst === null) !== (date.monthFirst === null));
  return decisiveDate && DATE_ORDERS.find((order) => decisiveDate[order] !== null);
}

/** Parses all `cells` in one order. `defaultOrder` applies if the cells do not determine it. */
export function parseDateColumn(cells: readonly string[], defaultOrder: DateOrder = 'dayFirst'): DateColumn {
  const dates = unique(cells).map((text) => ({
    text,
    dayFirst: parseDateCell(text, 'dayFirst'),
    monthFirst: parseDateCell(text, 'monthFirst'),
  }));
  const detectedOrder = detectDateOrder(dates);
  return {
    daysByCell: new Map(dates.map((date) => [date.text, date[detectedOrder ?? defaultOrder]])),
    ambiguousDate: detectedOrder ? null : (dates.find(isAmbiguous) ?? null),
  };
}
