import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { dayOfMonth, type Day } from '@/core/days/day';
import type { Bill } from '@/core/subscriptions/bills';
import { getServiceStyle } from '@/core/subscriptions/catalogue';
import { describeBillDay } from '../labels';

const MAX_DOT_COUNT = 3;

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

  function getCellStyle() {
    if (isSelected) return { background: 'bg-fill', ink: 'white' } as const;
    if (day === format.today) return { background: 'bg-accent-tint', ink: 'accent' } as const;
    return { background: bills.length > 0 ? 'bg-inset' : '', ink: 'ink' } as const;
  }

  const { background, ink } = getCellStyle();
  return (
    <Touch
      role="radio"
      aria-checked={isSelected}
      aria-label={describeBillDay(day, bills.length, format, t)}
      onPress={onPress}
      className="p-0.5"
    >
      <View className={`min-h-10.5 items-center justify-center rounded-field pt-1 ${background}`}>
        <Text variant="row" ink={ink} numeric>
          {dayOfMonth(day)}
        </Text>
        <View className="h-2.5 flex-row gap-0.5 pt-px">
          {bills.slice(0, MAX_DOT_COUNT).map(({ expenseId, name }) => (
            <View
              key={expenseId}
              className={`size-2 rounded-full ${isSelected ? 'border border-white' : ''}`}
              style={{ backgroundColor: getServiceStyle(name).colour }}
            />
          ))}
        </View>
      </View>
    </Touch>
  );
}
