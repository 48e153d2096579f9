import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupTile } from '@/components/common/GroupTile';
import { Chip } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { IconTile } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { Segmented } from '@/components/ui/Segmented';
import { useFormat } from '@/components/ui/useFormat';
import type { Basis, ScopeSelection } from '@/core/analytics/scope';
import { getMonthRange } from '@/core/analytics/trend';
import { monthOf, type Month } from '@/core/days/day';
import { MonthPicker } from './MonthPicker';
import type { LedgerScope } from './useScope';

const ALL_GROUPS_ID = '*';
const BASES: readonly Basis[] = ['group', 'share'];

interface Props {
  scope: LedgerScope;
  month: Month;
  onMonthChange(month: Month): void;
  onSelectionChange(patch: Partial<ScopeSelection>): void;
}

export function AnalyticsHeader({ scope, month, onMonthChange, onSelectionChange }: Props) {
  const { t } = useTranslation();
  const { today } = useFormat();
  const [openSheet, setOpenSheet] = useState<'group' | 'currency'>();
  const { allLedgers, selectedLedger, currency, currencies, basis } = scope;
  const closeSheet = () => setOpenSheet(undefined);

  const listGroupOptions = () => [
    { id: ALL_GROUPS_ID, title: t('analytics.allGroups'), leading: <IconTile name="albums-outline" /> },
    ...allLedgers.map(({ group }) => ({
      id: group.id,
      title: group.name,
      leading: <GroupTile group={group} size={38} />,
    })),
  ];

  const listCurrencyOptions = () =>
    currencies.map((code) => ({
      id: code,
      title: code,
      subtitle: allLedgers.flatMap(({ group }) => (group.currency === code ? group.name : [])).join(', '),
    }));

  const groupChip = (
    <View className="max-w-[57%]">
      <Chip
        onHero
        opens
        label={selectedLedger?.group.name ?? t('analytics.allGroups')}
        onPress={() => setOpenSheet('group')}
      />
    </View>
  );

  return (
    <>
      <Hero nav="none" title={t('common.tabs.analytics')} actions={groupChip}>
        <View className="-mt-2 gap-1">
          <MonthPicker
            month={month}
            range={getMonthRange(scope, month, monthOf(today))}
            onChange={onMonthChange}
          />
          <View className="flex-row gap-2">
            <View className="flex-1">
              <Segmented
                onHero
                options={BASES.map((value) => ({ value, label: t(`analytics.basis.${value}`) }))}
                value={basis}
                onChange={(value) => onSelectionChange({ basis: value })}
              />
            </View>
            {currencies.length > 1 && (
              <Chip onHero opens label={currency} onPress={() => setOpenSheet('currency')} />
            )}
          </View>
        </View>
      </Hero>
      {openSheet === 'group' && (
        <OptionSheet
          title={t('common.chooseGroup')}
          options={listGroupOptions()}
          selected={selectedLedger?.group.id ?? ALL_GROUPS_ID}
          onSelect={(id) => onSelectionChange({ groupId: id === ALL_GROUPS_ID ? undefined : id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <OptionSheet
          title={t('common.currency')}
          options={listCurrencyOptions()}
          selected={currency}
          onSelect={(code) => onSelectionChange({ currency: code })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
