import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { CalendarGrid, MonthStepper } from '@/components/ui/CalendarGrid';
import { Card, CardSlice } from '@/components/ui/Card';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { List } from '@/components/ui/List';
import { Row } from '@/components/ui/Row';
import { Screen, useScrollProps } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useFormat } from '@/components/ui/useFormat';
import { groupBy, unique } from '@/core/collections';
import { dayInMonth, isDay, monthOf, type Day, type Month } from '@/core/days/day';
import { getBillTotals, listBills } from '@/core/subscriptions/bills';
import { useLedgers } from '@/lib/session/hooks';
import { CurrencyFigures } from '../CurrencyFigures';
import { BillRow } from './BillRow';
import { DayCell } from './DayCell';

/** `day` is null while the list shows the full month. */
interface Selection {
  month: Month;
  day: Day | null;
}

/** The billing calendar. The optional `day` parameter preselects a day. */
export function CalendarScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const scrollProps = useScrollProps();
  const ledgers = useLedgers();
  const params = useLocalSearchParams<{ day?: string }>();
  const [{ month, day: selectedDay }, setSelection] = useState<Selection>(() => {
    const day = params.day && isDay(params.day) ? params.day : null;
    return { month: monthOf(day ?? format.today), day };
  });
  const selectMonth = (nextMonth: Month) => setSelection({ month: nextMonth, day: null });

  const monthBills = useMemo(
    () => listBills(ledgers, dayInMonth(month, 1), dayInMonth(month, 31)),
    [ledgers, month],
  );
  const billsByDay = groupBy(monthBills, ({ day }) => day);
  const listedBills = selectedDay ? (billsByDay.get(selectedDay) ?? []) : monthBills;

  // Currencies come from the groups, so the header keeps its height in a month without bills.
  const currencies = unique(
    ledgers.filter(({ group }) => group.heads.subscriptions > 0).map(({ group }) => group.currency),
  );
  const figureEntries = currencies.map((currency) => {
    const { totalMinor, shareMinor, scheduledMinor } = getBillTotals(monthBills, currency);
    const figures = [
      { label: t('subscriptions.figures.total'), value: format.money(totalMinor, currency) },
      { label: t('subscriptions.figures.yourShare'), value: format.money(shareMinor, currency) },
      { label: t('subscriptions.figures.toCome'), value: format.money(scheduledMinor, currency) },
    ];
    return { currency, figures };
  });

  const currentMonth = monthOf(format.today);
  const todayButton = month !== currentMonth && (
    <Button small variant="hero" label={t('common.today')} onPress={() => selectMonth(currentMonth)} />
  );

  const header = (
    <View className="gap-2.5">
      <Card className="px-1.5 py-1">
        <MonthStepper month={month} onChange={selectMonth} />
        <CalendarGrid
          month={month}
          renderDay={(day) => (
            <DayCell
              day={day}
              bills={billsByDay.get(day) ?? []}
              isSelected={day === selectedDay}
              onPress={() => setSelection({ month, day: day === selectedDay ? null : day })}
            />
          )}
        />
      </Card>
      {selectedDay ? (
        <Section
          title={format.day(selectedDay, 'long')}
          aside={t('subscriptions.calendar.fullMonth')}
          onPress={() => selectMonth(month)}
        />
      ) : (
        <Section title={t('subscriptions.calendar.monthBills')} />
      )}
    </View>
  );

  const emptyState = ledgers.every(({ complete }) => complete) ? (
    <Card>
      <Row
        leading={<IconTile name="calendar-clear-outline" tone="muted" />}
        title={t(selectedDay ? 'subscriptions.calendar.emptyDay' : 'subscriptions.calendar.emptyMonth')}
        subtitle={t('subscriptions.calendar.emptyHint')}
      />
    </Card>
  ) : (
    <SkeletonRows count={2} />
  );

  return (
    <Screen>
      <Hero title={t('subscriptions.calendar.title')} actions={todayButton}>
        <CurrencyFigures entries={figureEntries} />
      </Hero>
      <List
        {...scrollProps}
        data={listedBills}
        keyExtractor={({ expenseId }) => expenseId}
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === listedBills.length - 1}>
            <BillRow bill={item} />
          </CardSlice>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
