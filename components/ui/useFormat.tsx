import { getCalendars } from 'expo-localization';
import type { TFunction } from 'i18next';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { daysBetween, type Day, type Month } from '@/core/days/day';
import { formatDay, formatTime, localDay, type DayStyle } from '@/core/days/format';
import { LIMITS } from '@/core/limits';
import { toLocale, type Locale } from '@/core/locale';
import { formatAmount, formatPlain, formatSigned } from '@/core/money/format';
import type { AmountError } from '@/core/money/parse';
import { capitalise } from '@/core/text';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

function createFormat(locale: Locale, today: Day, t: TFunction) {
  /** Without a style: `7 Jan`, and the year too unless it is this one. */
  const day = (value: Day, style?: DayStyle) =>
    formatDay(value, style ?? (value.slice(0, 4) === today.slice(0, 4) ? 'short' : 'medium'), locale);

  return {
    locale,
    today,
    /** 0 is Sunday. English is spoken in places that start the week on either day, so there the phone decides. */
    weekStart: locale === 'en' ? (getCalendars()[0].firstWeekday ?? 2) - 1 : 1,
    money: (minor: number, currency: string) => formatAmount(minor, currency, locale),
    signed: (minor: number, currency: string) => formatSigned(minor, currency, locale),
    /** An amount as it would be typed. */
    plain: (minor: number, currency: string) => formatPlain(minor, currency, locale),
    amountError: (error: AmountError, currency: string) =>
      t(`common.amountError.${error}`, { max: formatAmount(LIMITS.amountMinor, currency, locale) }),
    day,
    /** `Today`, `Yesterday`, `Tomorrow` or the day; with `midSentence`, `today`. */
    nearDay(value: Day, { midSentence = false } = {}) {
      const key = NEAR_DAYS[daysBetween(today, value) + 1];
      if (!key) return day(value);
      return midSentence ? t(key).toLowerCase() : t(key);
    },
    month: (month: Month) => capitalise(formatDay(month, 'month', locale)),
    time: (time: number) => formatTime(time, locale),
    /** `7 Jan, 18:04` */
    moment: (time: number) => `${day(localDay(time))}, ${formatTime(time, locale)}`,
  };
}

export type Format = ReturnType<typeof createFormat>;

const FormatContext = createContext<Format | null>(null);

export function FormatProvider({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  const [today, setToday] = useState(() => localDay(Date.now()));

  useEffect(() => {
    const check = () => setToday(localDay(Date.now()));
    const timer = setInterval(check, 30_000);
    const foreground = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      foreground.remove();
    };
  }, []);

  const format = useMemo(() => createFormat(toLocale(i18n.language), today, t), [i18n.language, today, t]);
  return <FormatContext value={format}>{children}</FormatContext>;
}

/** Amounts and days in the reader's language, and the reader's today. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatProvider above it.');
  return format;
}
