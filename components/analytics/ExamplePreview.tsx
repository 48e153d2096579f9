import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openPaywall } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Body } from '@/components/ui/Screen';
import { useFormat } from '@/components/ui/useFormat';
import { buildExampleScope } from '@/core/analytics/example';
import { buildMonthReport } from '@/core/analytics/report';
import { buildInsights } from '@/core/analytics/tips/insights';
import { buildTrend } from '@/core/analytics/trend';
import { addMonths, monthOf, type Day } from '@/core/days/day';
import { CategoryChart } from './charts/CategoryChart';
import { Heatmap } from './charts/Heatmap';
import { MemberChart } from './charts/MemberChart';
import { TrendChart } from './charts/TrendChart';
import { InsightList } from './tips/InsightList';

const showPaywall = () => openPaywall('analytics');

/** Uses the month before `today`, so that every day of the heatmap is in the past. */
function buildExample(today: Day) {
  const month = addMonths(monthOf(today), -1);
  const scope = buildExampleScope(month);
  return {
    report: buildMonthReport(scope, month),
    trend: buildTrend(scope, month, monthOf(today)),
    insights: buildInsights(scope, month, today),
  };
}

/** The free plan's view: the real charts on fictional data. Every control opens the Paywall. */
export function ExamplePreview() {
  const { t } = useTranslation();
  const { today } = useFormat();
  const { report, trend, insights } = useMemo(() => buildExample(today), [today]);
  return (
    <>
      <Hero
        nav="none"
        title={t('common.tabs.analytics')}
        actions={<Pill icon="eye-outline" tone="warn" label={t('analytics.preview.badge')} />}
      />
      <Body>
        <Notice
          tone="accent"
          icon="sparkles-outline"
          title={t('analytics.preview.title')}
          text={t('analytics.preview.body')}
        />
        <CategoryChart isComplete report={report} basis="group" onCategoryPress={showPaywall} />
        <TrendChart isComplete report={report} trend={trend} onMonthPress={showPaywall} />
        <Heatmap isComplete report={report} onDayPress={showPaywall} />
        <MemberChart isComplete report={report} />
        <InsightList insights={insights} currency={report.currency} onTipPress={showPaywall} />
      </Body>
      {/* Not a `Footer`, because the tab bar below already covers the bottom inset. */}
      <View className="px-3.5 py-2.5">
        <Button icon="sparkles" label={t('analytics.preview.action')} onPress={showPaywall} />
      </View>
    </>
  );
}
