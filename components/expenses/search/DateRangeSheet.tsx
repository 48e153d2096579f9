import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CalendarGrid, MonthStepper } from '@/components/ui/CalendarGrid';
import { Chip } from '@/components/ui/Chip';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat, type Format } from '@/components/ui/useFormat';
import { dayOfMonth, monthOf, type Day } from '@/core/days/day';
import {
  getPeriodRanges,
  isInRange,
  PERIODS,
  selectRangeDay,
  type DateRange,
} from '@/core/expenses/dateRange';

export const formatDateRange = ({ start, end }: DateRange, format: Format): string =>
  start === end ? format.day(start) : `${format.day(start)} – ${format.day(end)}`;

/** Picks a preset period, or any range of days on a calendar. */
export function DateRangeSheet({ onSelect, onClose }: { onSelect(range: DateRange): void; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(format.today));
  const [range, setRange] = useState<DateRange | null>(null);
  const periodRanges = getPeriodRanges(format.today);

  function applyRange(selectedRange: DateRange) {
    onClose();
    onSelect(selectedRange);
  }

  function renderDay(day: Day) {
    const isSelected = range !== null && isInRange(day, range);
    const isEndpoint = day === range?.start || day === range?.end;
    const fill = isEndpoint ? 'bg-fill' : 'bg-accent-tint';
    const corners = `${day === range?.start ? 'rounded-l-field' : ''} ${day === range?.end ? 'rounded-r-field' : ''}`;
    return (
      <Touch
        role="checkbox"
        aria-checked={isSelected}
        aria-label={format.day(day, 'long')}
        onPress={() => setRange(selectRangeDay(range, day))}
        className={`my-px min-h-11 items-center justify-center ${isSelected ? fill : ''} ${corners}`}
      >
        <Text variant={day === format.today ? 'strong' : 'body'} ink={isEndpoint ? 'white' : 'ink'} numeric>
          {dayOfMonth(day)}
        </Text>
      </Touch>
    );
  }

  return (
    <Sheet
      title={t('expenses.search.filter.dateRange')}
      onClose={onClose}
      footer={
        <>
          <Text aria-live="polite" variant="caption" ink="muted" className="pb-1 text-center">
            {range ? formatDateRange(range, format) : t('expenses.search.rangeHint')}
          </Text>
          <Button
            label={t('expenses.search.apply')}
            disabled={!range}
            onPress={() => range && applyRange(range)}
          />
        </>
      }
    >
      <View className="flex-row flex-wrap gap-x-2 px-1">
        {PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`expenses.search.period.${period}`)}
            onPress={() => applyRange(periodRanges[period])}
          />
        ))}
      </View>
      <MonthStepper years month={month} onChange={setMonth} />
      {/* Reserves six weeks, so that the stepper keeps its position between months. */}
      <View className="min-h-74">
        <CalendarGrid month={month} renderDay={renderDay} />
      </View>
    </Sheet>
  );
}
