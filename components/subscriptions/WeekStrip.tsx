import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { addDays, dayOfMonth, type Day } from '@/core/days/day';
import { listBills } from '@/core/subscriptions/bills';
import { capitalise } from '@/core/text';
import { useLedgers } from '@/lib/session/hooks';
import { BillRow } from './calendar/BillRow';
import { describeBillDay } from './labels';
import { openCalendar } from './navigation';

const DAY_COUNT = 7;
const MAX_BILL_ROWS = 3;

const DAY_STYLES = {
  today: { background: 'bg-fill', dot: 'bg-white', ink: 'white' },
  due: { background: 'bg-accent-tint', dot: 'bg-accent', ink: 'accent' },
  plain: { background: '', dot: '', ink: 'ink' },
} as const;

/** Renders the next seven days and their bills on Home. Renders nothing without an active subscription. */
export function WeekStrip() {
  const { t } = useTranslation();
  const { today } = useFormat();
  const ledgers = useLedgers();
  const bills = useMemo(() => listBills(ledgers, today, addDays(today, DAY_COUNT - 1)), [ledgers, today]);
  if (!ledgers.some(({ subscriptions }) => subscriptions.some(({ active }) => active))) return null;

  const days = Array.from({ length: DAY_COUNT }, (_, offset) => addDays(today, offset));
  return (
    <Section
      title={t('subscriptions.week.title')}
      aside={t('subscriptions.week.calendar')}
      onPress={openCalendar}
    >
      <Card testID="week-strip">
        <View className="flex-row px-1.5 pt-2 pb-0.5">
          {days.map((day) => (
            <WeekDay key={day} day={day} billCount={bills.filter((bill) => bill.day === day).length} />
          ))}
        </View>
        {bills.slice(0, MAX_BILL_ROWS).map((bill) => (
          <BillRow key={bill.expenseId} bill={bill} />
        ))}
        {bills.length > MAX_BILL_ROWS && (
          <Button
            small
            variant="plain"
            label={t('common.showMore', { rowCount: bills.length - MAX_BILL_ROWS })}
            onPress={openCalendar}
          />
        )}
        {bills.length === 0 && (
          <Text variant="caption" ink="muted" className="px-3.5 pt-2 pb-3 text-center">
            {t('subscriptions.week.empty')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

function WeekDay({ day, billCount }: { day: Day; billCount: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { background, dot, ink } =
    DAY_STYLES[day === format.today ? 'today' : billCount > 0 ? 'due' : 'plain'];
  return (
    <Touch
      aria-label={describeBillDay(day, billCount, format, t)}
      onPress={() => openCalendar(day)}
      className="flex-1 px-0.5"
    >
      <View className={`items-center rounded-field pt-1.5 pb-1 ${background}`}>
        <Text variant="small" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {capitalise(format.day(day, 'weekday'))}
        </Text>
        <Text variant="strong" ink={ink} numeric>
          {dayOfMonth(day)}
        </Text>
        <View className={`size-1 rounded-full ${billCount > 0 ? dot : ''}`} />
      </View>
    </Touch>
  );
}
