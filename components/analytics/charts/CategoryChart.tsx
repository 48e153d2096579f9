import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Donut, type Slice } from '@/components/ui/Donut';
import { FittedAmount } from '@/components/ui/FittedAmount';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import type { CategoryTotal } from '@/core/analytics/report';
import type { Basis } from '@/core/analytics/scope';
import { sum } from '@/core/collections';
import type { Category } from '@/core/model/expense';
import { useTotalFormatter } from '../useTotalFormatter';
import { LegendDot } from './LegendDot';
import type { ChartProps } from './types';

const DONUT_SIZE = 132;
/** Smaller slices are drawn at this fraction of the total, so that they stay visible and tappable. */
const MIN_SLICE_FRACTION = 0.04;

function buildSlices(categories: readonly CategoryTotal[]): Slice<Category>[] {
  const positiveTotals = categories.filter(({ totalMinor }) => totalMinor > 0);
  const minValue = MIN_SLICE_FRACTION * sum(positiveTotals.map(({ totalMinor }) => totalMinor));
  return positiveTotals.map(({ category, totalMinor }) => ({
    id: category,
    value: Math.max(totalMinor, minValue),
    colour: `chart-${category}`,
  }));
}

interface Props extends ChartProps {
  basis: Basis;
  selected?: CategoryTotal;
  onCategoryPress(category: Category): void;
}

/** The donut by category. Its legend is the text equivalent, and offers the same filter with full-size targets. */
export function CategoryChart({ report, isComplete, basis, selected, onCategoryPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { categories, currency } = report;
  const formatTotal = useTotalFormatter(currency, isComplete);

  function getCaption() {
    if (!isComplete) return t('analytics.total.partial');
    return selected ? t(`common.category.${selected.category}`) : t(`analytics.total.${basis}`);
  }

  function renderLegendRow({ category, totalMinor }: CategoryTotal) {
    const label = t(`common.category.${category}`);
    const isSelected = category === selected?.category;
    return (
      <Touch
        key={category}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('analytics.labelledAmount', { label, amount: formatTotal(totalMinor) })}
        onPress={() => onCategoryPress(category)}
        className={`min-h-11 flex-row items-center gap-1.5 rounded-field px-2 py-0.5 ${isSelected ? 'bg-accent-tint' : ''}`}
      >
        <LegendDot colour={`chart-${category}`} />
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-1.5">
          <Text variant="caption">{label}</Text>
          <Text variant="label" ink={totalMinor < 0 ? 'good' : 'ink'} numeric>
            {format.money(totalMinor, currency)}
          </Text>
        </View>
      </Touch>
    );
  }

  return (
    <Card className="flex-row items-center gap-2 py-1.5 pr-1.5 pl-3.5">
      <View className="py-2">
        <Donut
          size={DONUT_SIZE}
          slices={buildSlices(categories)}
          selectedId={selected?.category}
          onSlicePress={onCategoryPress}
        >
          <View
            accessible
            role="img"
            testID="analytics-total"
            aria-label={t('analytics.categories.summary', {
              month: format.day(report.month, 'month'),
              amount: formatTotal(report.totalMinor),
            })}
            className="self-stretch"
          >
            <FittedAmount
              amount={format.money((selected ?? report).totalMinor, currency)}
              preferredSize={18}
              ink="ink"
              className="text-center"
            />
            <Text
              variant="small"
              ink="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {getCaption()}
            </Text>
          </View>
        </Donut>
      </View>
      <View className="flex-1">{categories.map(renderLegendRow)}</View>
    </Card>
  );
}
