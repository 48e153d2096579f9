import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { Trend } from '@/core/analytics/trend';
import type { Month } from '@/core/days/day';
import { useTotalFormatter } from '../useTotalFormatter';
import { VerticalBar } from './bars';
import type { ChartProps } from './types';

const UNSELECTED_OPACITY = 0.42;

interface Props extends ChartProps {
  trend: Trend;
  onMonthPress(month: Month): void;
}

export function TrendChart({ trend: { bars, averageMinor }, report, isComplete, onMonthPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTotal = useTotalFormatter(report.currency, isComplete);
  const maxMinor = Math.max(...bars.map(({ totalMinor }) => totalMinor));
  const average =
    isComplete && averageMinor !== undefined
      ? t('analytics.trend.average', { amount: formatTotal(averageMinor) })
      : undefined;

  return (
    <Section title={t('analytics.trend.title')} aside={average}>
      <Card role="radiogroup" aria-label={t('analytics.trend.title')} className="flex-row px-2.5">
        {bars.map(({ month, totalMinor }) => {
          const isSelected = month === report.month;
          return (
            <Touch
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={t('analytics.labelledAmount', {
                label: format.month(month),
                amount: formatTotal(totalMinor),
              })}
              onPress={() => onMonthPress(month)}
              className="flex-1 gap-1 px-0.75 pt-3.5 pb-2.5"
            >
              <VerticalBar
                value={totalMinor}
                maxValue={maxMinor}
                colour={totalMinor > 0 || isSelected ? 'accent' : 'chart-other'}
                opacity={isSelected ? 1 : UNSELECTED_OPACITY}
              />
              <Text variant="small" ink={isSelected ? 'accent' : 'muted'} className="text-center uppercase">
                {format.day(month, 'monthLetter')}
              </Text>
            </Touch>
          );
        })}
      </Card>
    </Section>
  );
}
