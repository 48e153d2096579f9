import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CalendarGrid } from '@/components/ui/CalendarGrid';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Ink } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { MAX_HEAT_LEVEL, type DayTotal } from '@/core/analytics/report';
import { dayOfMonth, type Day } from '@/core/days/day';
import { useTotalFormatter } from '../useTotalFormatter';
import type { ChartProps } from './types';

/** Indexed by heat level. */
const HEAT_BACKGROUNDS = ['bg-inset', 'bg-fill/20', 'bg-fill/40', 'bg-fill/65', 'bg-fill'];

interface Props extends ChartProps {
  selectedDay?: Day;
  onDayPress(day: Day): void;
}

const isNetRefund = (total?: DayTotal): boolean => total !== undefined && total.totalMinor < 0;

function getHeatInk(heatLevel: number): Ink {
  if (heatLevel === 0) return 'muted';
  return heatLevel === MAX_HEAT_LEVEL ? 'white' : 'ink';
}

export function Heatmap({ report, isComplete, selectedDay, onDayPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const formatTotal = useTotalFormatter(report.currency, isComplete);

  function renderDay(day: Day) {
    const total = report.days.get(day);
    const isSelected = day === selectedDay;
    const heatLevel = total?.heatLevel ?? 0;
    const amount =
      total || !isComplete ? formatTotal(total?.totalMinor ?? 0) : t('analytics.days.noSpending');
    const background = isNetRefund(total) ? 'bg-good-tint' : HEAT_BACKGROUNDS[heatLevel];
    return (
      <Touch
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('analytics.labelledAmount', { label: format.day(day, 'long'), amount })}
        onPress={() => onDayPress(day)}
        className={`rounded-field border-2 ${isSelected ? 'border-ink' : 'border-transparent'}`}
      >
        <View
          className={`min-h-10 items-center justify-center rounded-[10px] ${background} ${isSelected ? 'border-2 border-card' : ''}`}
        >
          <Text
            variant="small"
            ink={getHeatInk(heatLevel)}
            numeric
            className={day === format.today ? 'underline' : ''}
          >
            {dayOfMonth(day)}
          </Text>
          {isNetRefund(total) && <RefundIcon />}
        </View>
      </Touch>
    );
  }

  return (
    <Section title={t('analytics.days.title')}>
      <Card testID="heatmap" className="gap-2 p-2.5">
        <CalendarGrid month={report.month} renderDay={renderDay} />
        <HeatLegend hasRefunds={[...report.days.values()].some(isNetRefund)} />
      </Card>
    </Section>
  );
}

const RefundIcon = () => <Icon name="arrow-undo" size={10} ink="good" />;

function HeatLegend({ hasRefunds }: { hasRefunds: boolean }) {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="flex-row items-center justify-end gap-1 px-1">
      {hasRefunds && (
        <>
          <RefundIcon />
          <Text variant="small" ink="muted" numberOfLines={1} className="flex-1">
            {t('analytics.days.refund')}
          </Text>
        </>
      )}
      <Text variant="small" ink="muted">
        {t('analytics.days.less')}
      </Text>
      {HEAT_BACKGROUNDS.slice(1).map((background) => (
        <View key={background} className={`size-3 rounded-[4px] ${background}`} />
      ))}
      <Text variant="small" ink="muted">
        {t('analytics.days.more')}
      </Text>
    </View>
  );
}
