import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { chunk } from '@/core/collections';
import { addDays, addMonths, daysInMonth, monthOf, weekdayOf, type Day, type Month } from '@/core/days/day';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useFormat } from './useFormat';

interface GridProps {
  month: Month;
  /** Draws a whole cell, which should be at least 44 high. */
  renderDay(day: Day): ReactNode;
}

/** A month in weeks, for the date picker, the billing calendar and the heatmap. */
export function CalendarGrid({ month, renderDay }: GridProps) {
  const format = useFormat();
  const first = `${month}-01`;
  const lead = (weekdayOf(first) - format.weekStart + 7) % 7;
  const length = Math.ceil((lead + daysInMonth(month)) / 7) * 7;
  const days = Array.from({ length }, (_, i) => addDays(first, i - lead));
  return (
    <View>
      <View aria-hidden className="flex-row pb-1">
        {days.slice(0, 7).map((day) => (
          <Text key={day} variant="small" ink="muted" className="flex-1 text-center uppercase">
            {format.day(day, 'weekdayLetter')}
          </Text>
        ))}
      </View>
      {chunk(days, 7).map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((day, column) => (
            <View key={column} className="flex-1">
              {monthOf(day) === month && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface StepperProps {
  month: Month;
  onChange(month: Month): void;
  /** Adds steps of a whole year. */
  years?: boolean;
}

export function MonthStepper({ month, onChange, years }: StepperProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const step = (count: number) =>
    ({ variant: 'plain', onPress: () => onChange(addMonths(month, count)) }) as const;
  return (
    <View className="flex-row items-center">
      {years && <IconButton icon="play-back-outline" label={t('common.previousYear')} {...step(-12)} />}
      <IconButton icon="chevron-back" label={t('common.previousMonth')} {...step(-1)} />
      <Text aria-live="polite" variant="strong" className="flex-1 text-center">
        {format.month(month)}
      </Text>
      <IconButton icon="chevron-forward" label={t('common.nextMonth')} {...step(1)} />
      {years && <IconButton icon="play-forward-outline" label={t('common.nextYear')} {...step(12)} />}
    </View>
  );
}
