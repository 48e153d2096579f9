import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Body } from '@/components/ui/Screen';
import { useFormat } from '@/components/ui/useFormat';
import { buildMonthReport } from '@/core/analytics/report';
import { buildInsights } from '@/core/analytics/tips/insights';
import { buildTrend, getTrendEnd } from '@/core/analytics/trend';
import { monthOf, type Day, type Month } from '@/core/days/day';
import type { Category } from '@/core/model/expense';
import { CategoryChart } from './charts/CategoryChart';
import { Heatmap } from './charts/Heatmap';
import { MemberChart } from './charts/MemberChart';
import { TrendChart } from './charts/TrendChart';
import { EmptyMonth, IncompleteNotice } from './emptyStates';
import { SpendingList } from './SpendingList';
import { InsightList } from './tips/InsightList';
import { openTip } from './tips/route';
import { isScopeComplete, type LedgerScope } from './useScope';

interface Props {
  scope: LedgerScope;
  month: Month;
  onMonthChange(month: Month): void;
}

export function Dashboard({ scope, month, onMonthChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const heatmapRef = useRef<View>(null);
  const [category, setCategory] = useState<Category>();
  const [day, setDay] = useState<Day>();

  const { today } = format;
  const isComplete = isScopeComplete(scope);
  const trendEnd = getTrendEnd(month, monthOf(today));
  const report = useMemo(() => buildMonthReport(scope, month), [scope, month]);
  const trend = useMemo(() => buildTrend(scope, trendEnd, monthOf(today)), [scope, trendEnd, today]);
  const insights = useMemo(
    () => (isComplete ? buildInsights(scope, month, today) : undefined),
    [isComplete, scope, month, today],
  );

  const hasSpending = report.items.length > 0;
  const selectedCategory = report.categories.find((total) => total.category === category);
  const selectedDay = day && monthOf(day) === month ? day : undefined;

  function handleDayPress(pressedDay: Day) {
    if (pressedDay === selectedDay) return setDay(undefined);
    setDay(pressedDay);
    // The day's list renders below the heatmap, where it could be outside the viewport.
    heatmapRef.current?.measure((_x, y) => scrollRef.current?.scrollTo({ y, animated: !isMotionReduced }));
  }

  return (
    <Body ref={scrollRef}>
      {!isComplete && <IncompleteNotice />}
      {hasSpending ? (
        <CategoryChart
          report={report}
          basis={scope.basis}
          isComplete={isComplete}
          selected={selectedCategory}
          onCategoryPress={(pressed) => setCategory(pressed === category ? undefined : pressed)}
        />
      ) : (
        <EmptyMonth scope={scope} month={month} onMonthChange={onMonthChange} />
      )}
      {selectedCategory && (
        <SpendingList
          key={`${month}-${category}`}
          testID="category-expenses"
          title={t(`common.category.${selectedCategory.category}`)}
          scope={scope}
          items={selectedCategory.items}
          onClear={() => setCategory(undefined)}
        />
      )}
      <TrendChart trend={trend} report={report} isComplete={isComplete} onMonthPress={onMonthChange} />
      {hasSpending && (
        <>
          <View ref={heatmapRef} collapsable={false}>
            <Heatmap
              report={report}
              isComplete={isComplete}
              selectedDay={selectedDay}
              onDayPress={handleDayPress}
            />
          </View>
          {selectedDay !== undefined && (
            <SpendingList
              key={selectedDay}
              testID="day-expenses"
              title={format.day(selectedDay)}
              scope={scope}
              items={report.days.get(selectedDay)?.items ?? []}
              onClear={() => setDay(undefined)}
            />
          )}
          <MemberChart report={report} isComplete={isComplete} hasManyGroups={scope.ledgers.length > 1} />
          {!selectedCategory && (
            <SpendingList
              key={month}
              testID="month-expenses"
              title={t('analytics.list.title')}
              scope={scope}
              items={report.items}
            />
          )}
        </>
      )}
      <InsightList
        insights={insights}
        currency={scope.currency}
        onTipPress={(tip) => openTip(tip, scope, month)}
      />
    </Body>
  );
}
