import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { useFormat } from '@/components/ui/useFormat';
import { listMonths, type MonthRange } from '@/core/analytics/trend';
import { addMonths, type Month } from '@/core/days/day';
import { capitalise } from '@/core/text';

interface Props {
  month: Month;
  range: MonthRange;
  onChange(month: Month): void;
}

const getYear = (month: Month): number => Number(month.slice(0, 4));

/** Steps through `range` on the header. The month's name opens a sheet for longer jumps. */
export function MonthPicker(props: Props) {
  const { month, range, onChange } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <View className="-mx-3 flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        variant="heroPlain"
        label={t('common.previousMonth')}
        disabled={month <= range.first}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touch
        aria-label={t('analytics.monthButton', { month: format.month(month) })}
        onPress={() => setSheetOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1.5 px-3"
      >
        <Text aria-live="polite" variant="strong" ink="white" className="shrink text-center">
          {format.month(month)}
        </Text>
        <Icon name="chevron-down" size={14} ink="hero-muted" />
      </Touch>
      <IconButton
        icon="chevron-forward"
        variant="heroPlain"
        label={t('common.nextMonth')}
        disabled={month >= range.last}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isSheetOpen && <MonthSheet {...props} onClose={() => setSheetOpen(false)} />}
    </View>
  );
}

function MonthSheet({ month: selectedMonth, range, onChange, onClose }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(getYear(selectedMonth));

  function handleMonthPress(month: Month) {
    onClose();
    onChange(month);
  }

  return (
    <Sheet title={t('analytics.chooseMonth')} onClose={onClose}>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('common.previousYear')}
          disabled={year <= getYear(range.first)}
          onPress={() => setYear(year - 1)}
        />
        <Text aria-live="polite" variant="heading" numeric>
          {year}
        </Text>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('common.nextYear')}
          disabled={year >= getYear(range.last)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('analytics.chooseMonth')} className="flex-row flex-wrap gap-2">
        {listMonths(`${year}-12`, 12).map((month) => (
          <Touch
            key={month}
            role="radio"
            aria-checked={month === selectedMonth}
            aria-label={format.month(month)}
            disabled={month < range.first || month > range.last}
            onPress={() => handleMonthPress(month)}
            className={`min-h-12 w-[30%] grow items-center justify-center rounded-field ${month === selectedMonth ? 'bg-fill' : 'bg-inset'}`}
          >
            <Text variant="row" ink={month === selectedMonth ? 'white' : 'ink'}>
              {capitalise(format.day(month, 'monthShort'))}
            </Text>
          </Touch>
        ))}
      </View>
    </Sheet>
  );
}
