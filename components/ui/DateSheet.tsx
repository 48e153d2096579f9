import { useState } from 'react';
import { View } from 'react-native';
import { addDays, dayOfMonth, monthOf, type Day } from '@/core/days/day';
import { CalendarGrid, MonthStepper } from './CalendarGrid';
import { Chip } from './Chip';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touch } from './Touch';
import { useFormat } from './useFormat';

interface Props extends Pick<SheetProps, 'title' | 'onClose' | 'footer'> {
  selected: Day | null;
  onSelect(day: Day): void;
}

export function DateSheet({ selected, onSelect, ...sheet }: Props) {
  const format = useFormat();
  const { today } = format;
  const [month, setMonth] = useState(monthOf(selected ?? today));

  function pick(day: Day) {
    sheet.onClose();
    onSelect(day);
  }

  const renderDay = (day: Day) => (
    <Touch
      role="radio"
      aria-checked={day === selected}
      aria-label={format.day(day, 'long')}
      onPress={() => pick(day)}
      className={`min-h-11 items-center justify-center rounded-field ${day === selected ? 'bg-fill' : day === today ? 'bg-accent-tint' : ''}`}
    >
      <Text variant="row" ink={day === selected ? 'white' : day === today ? 'accent' : 'ink'} numeric>
        {dayOfMonth(day)}
      </Text>
    </Touch>
  );

  return (
    <Sheet {...sheet}>
      <View className="flex-row gap-2 px-1">
        {[today, addDays(today, -1)].map((day) => (
          <Chip key={day} label={format.nearDay(day)} onPress={() => pick(day)} />
        ))}
      </View>
      <MonthStepper years month={month} onChange={setMonth} />
      {/* Room for six weeks, so that the arrows stay under the thumb from month to month. */}
      <View className="min-h-72">
        <CalendarGrid month={month} renderDay={renderDay} />
      </View>
    </Sheet>
  );
}
