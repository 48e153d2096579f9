import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { dayOfMonth, type Day } from '@/core/days/day';
import type { Bill } from '@/core/subscriptions/bills';
import { getServiceStyle } from '@/core/subscriptions/catalogue';
import { describeBillDay } from '../labels';

const MAX_DOT_COUNT = 4;

interface Props {
  day: Day;
  bills: readonly Bill[];
  isSelected: boolean;
  onPress(): void;
}

/** Renders one day of the billing calendar, with a dot in each bill's service colour. */
export function DayCell({ day, bills, isSelected, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = day === format.today;
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      aria-label={describeBillDay(day, bills.length, format, t)}
      onPress={onPress}
      className="min-h-12 items-center gap-0.5 pt-0.5"
    >
      <View
        className={`min-h-8.5 min-w-8.5 items-center justify-center rounded-field ${isSelected ? 'bg-fill' : isToday ? 'bg-accent-tint' : ''}`}
      >
        <Text variant="row" ink={isSelected ? 'white' : isToday ? 'accent' : 'ink'} numeric>
          {dayOfMonth(day)}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {bills.slice(0, MAX_DOT_COUNT).map(({ expenseId, name }) => (
          <View
            key={expenseId}
            className="size-1.75 rounded-full"
            style={{ backgroundColor: getServiceStyle(name).colour }}
          />
        ))}
      </View>
    </Touch>
  );
}
