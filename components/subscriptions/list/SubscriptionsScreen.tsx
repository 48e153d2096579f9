import { useTranslation } from 'react-i18next';
import { useGroupChoice } from '@/components/common/useGroupChoice';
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
  const checkPlan = usePlanGate();
  const statusFilter = useStatusFilter(ledgers);
  const monthlyFigures = useMonthlyFigures(ledgers);
  const { chooseGroup, groupSheet } = useGroupChoice(ledgers);
  const hasSubscriptions = ledgers.some(({ subscriptions }) => subscriptions.length > 0);

  function handleAddPress() {
    if (checkPlan('subscriptions')) chooseGroup(openAddForm);
  }

  const actions = ledgers.length > 0 && (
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
      {groupSheet}
    </Screen>
  );
}
