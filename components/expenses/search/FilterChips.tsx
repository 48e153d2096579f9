import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonSheet } from '@/components/common/pickers';
import { usePeople } from '@/components/common/usePeople';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useFormat } from '@/components/ui/useFormat';
import type { EntryCategory, SearchFilters } from '@/core/expenses/search';
import type { Ledger } from '@/lib/sync/ledger';
import { getCategoryOptions } from '../categoryOptions';
import { DateRangeSheet, formatDateRange } from './DateRangeSheet';

type FilterName = keyof SearchFilters;

const FILTER_NAMES: readonly FilterName[] = ['participantId', 'category', 'dateRange', 'payerId'];

interface Props {
  ledger: Ledger;
  filters: SearchFilters;
  onChange(patch: Partial<SearchFilters>): void;
}

/** One chip for each filter: an unset one opens its picker, and a set one clears it. */
export function FilterChips({ ledger, filters, onChange }: Props) {
  const { t } = useTranslation();
  const activeLabels = useActiveLabels(ledger, filters);
  const [picker, setPicker] = useState<FilterName | null>(null);
  const closePicker = () => setPicker(null);

  function renderChip(name: FilterName) {
    const activeLabel = activeLabels[name];
    return activeLabel ? (
      <Chip
        key={name}
        onHero
        selected
        icon="close"
        label={activeLabel}
        onPress={() => onChange({ [name]: null })}
      />
    ) : (
      <Chip
        key={name}
        onHero
        opens
        label={t(`expenses.search.filter.${name}`)}
        onPress={() => setPicker(name)}
      />
    );
  }

  return (
    <>
      <ChipRow>{FILTER_NAMES.map(renderChip)}</ChipRow>
      {(picker === 'participantId' || picker === 'payerId') && (
        <PersonSheet
          title={t(`expenses.search.filter.${picker}`)}
          ledger={ledger}
          among={ledger.group.people.filter(({ mergedInto }) => !mergedInto)}
          onSelect={(id) => onChange({ [picker]: id })}
          onClose={closePicker}
        />
      )}
      {picker === 'category' && (
        <OptionSheet<EntryCategory>
          title={t('expenses.search.filter.category')}
          options={[
            ...getCategoryOptions(t),
            {
              id: 'payments',
              title: t('expenses.search.payments'),
              leading: <IconTile name="swap-horizontal" tone="good" />,
            },
          ]}
          onSelect={(category) => onChange({ category })}
          onClose={closePicker}
        />
      )}
      {picker === 'dateRange' && (
        <DateRangeSheet onSelect={(dateRange) => onChange({ dateRange })} onClose={closePicker} />
      )}
    </>
  );
}

/** Returns the label of each filter that is set, and null for the others. */
function useActiveLabels(ledger: Ledger, filters: SearchFilters): Record<FilterName, string | null> {
  const { participantId, payerId, category, dateRange } = filters;
  const { t } = useTranslation();
  const format = useFormat();
  const people = usePeople(ledger);
  return {
    participantId: participantId && people.label(participantId),
    payerId:
      payerId &&
      t(`expenses.search.paidBy.${people.isMe(payerId) ? 'you' : 'other'}`, { name: people.name(payerId) }),
    category:
      category && t(category === 'payments' ? 'expenses.search.payments' : `common.category.${category}`),
    dateRange: dateRange && formatDateRange(dateRange, format),
  };
}
