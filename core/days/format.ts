import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { parseISO } from 'date-fns/parseISO';
import type { Locale } from '@/core/locale';
import type { Day, Month } from './day';

const LANGUAGES = { en: enGB, it, fr, es };

const PATTERNS = {
  /** 7 Jan */
  short: 'd MMM',
  /** 7 Jan 2027 */
  medium: 'PP',
  /** 7 January 2027 */
  long: 'PPP',
  /** Thursday, 7 January 2027 */
  full: 'PPPP',
  /** Thu */
  weekday: 'EEE',
  weekdayLetter: 'EEEEE',
  /** January 2027 */
  month: 'LLLL y',
  monthName: 'LLLL',
  monthShort: 'LLL',
  monthLetter: 'LLLLL',
};
export type DayStyle = keyof typeof PATTERNS;

/** Before a month name, the French locale formats the `do` token as "1er" on day 1 and as a cardinal otherwise. */
const FRENCH_PATTERNS: Record<DayStyle, string> = {
  ...PATTERNS,
  short: 'do MMM',
  medium: 'do MMM y',
  long: 'do MMMM y',
  full: 'EEEE do MMMM y',
};

export function formatDay(day: Day | Month, style: DayStyle, locale: Locale): string {
  const patterns = locale === 'fr' ? FRENCH_PATTERNS : PATTERNS;
  return format(parseISO(day), patterns[style], { locale: LANGUAGES[locale] });
}

/** The time of day on this device's clock. */
export const formatTime = (time: number, locale: Locale): string =>
  format(time, 'p', { locale: LANGUAGES[locale] });

/** The calendar day at a moment, where this device is. */
export const localDay = (time: number): Day => format(time, 'yyyy-MM-dd');
