import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupSheet } from '@/components/common/pickers';
import { usePlanGate } from '@/components/common/useOutcome';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { useLedgers } from '@/lib/session/hooks';
import { CurrencyFigures } from '../CurrencyFigures';
import { openAddForm, openCalendar } from '../navigation';
import { NoSubscriptions } from './NoSubscriptions';
import { SubscriptionList } from './SubscriptionList';
import { useMonthlyFigures } from './useMonthlyFigures';
import { useStatusFilter } from './useStatusFilter';

/** The Subscriptions tab, across all groups. */
export function SubscriptionsScreen() {
  const { t } = useTranslation();
  const ledgers = useLedgers();
  const checkPlanGate = usePlanGate();
  const statusFilter = useStatusFilter(ledgers);
  const monthlyFigures = useMonthlyFigures(ledgers);
  const [isGroupSheetOpen, setGroupSheetOpen] = useState(false);
  const hasSubscriptions = ledgers.some(({ subscriptions }) => subscriptions.length > 0);
  const [firstLedger] = ledgers;

  function handleAddPress() {
    if (!firstLedger || !checkPlanGate('subscriptions')) return;
    if (ledgers.length === 1) openAddForm(firstLedger.group.id);
    else setGroupSheetOpen(true);
  }

  const actions = firstLedger && (
    <>
      <IconButton icon="calendar-outline" label={t('subscriptions.calendar.title')} onPress={openCalendar} />
      {hasSubscriptions && <IconButton icon="add" label={t('subscriptions.add')} onPress={handleAddPress} />}
    </>
  );

  return (
    <Screen>
      <Hero nav="none" title={t('common.tabs.subscriptions')} actions={actions}>
        <CurrencyFigures entries={monthlyFigures} />
        {hasSubscriptions && <Segmented onHero {...statusFilter} />}
      </Hero>
      {hasSubscriptions ? (
        <SubscriptionList ledgers={ledgers} status={statusFilter.value} />
      ) : (
        <NoSubscriptions ledgers={ledgers} onAdd={handleAddPress} />
      )}
      {isGroupSheetOpen && <GroupSheet onSelect={openAddForm} onClose={() => setGroupSheetOpen(false)} />}
    </Screen>
  );
}
