import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlanGate } from '@/components/common/useOutcome';
import { FloatingButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import type { Ledger } from '@/lib/sync/ledger';
import { NoSubscriptions } from './list/NoSubscriptions';
import { ParticipantCosts } from './list/ParticipantCosts';
import { SubscriptionList } from './list/SubscriptionList';
import { useMonthlyFigures } from './list/useMonthlyFigures';
import { useStatusFilter } from './list/useStatusFilter';
import { openAddForm } from './navigation';

/** The Subscriptions tab of Group detail. */
export function GroupSubscriptions({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const checkPlan = usePlanGate();
  const ledgers = [ledger];
  const statusFilter = useStatusFilter(ledgers);
  const [monthly] = useMonthlyFigures(ledgers);

  function handleAddPress() {
    if (checkPlan('subscriptions')) openAddForm(ledger.group.id);
  }

  if (ledger.subscriptions.length === 0) return <NoSubscriptions ledgers={ledgers} onAdd={handleAddPress} />;

  const summary = (
    <Card className="mb-2.5 gap-2.5 p-2.5">
      {monthly && (
        <View className="flex-row flex-wrap gap-2">
          {monthly.figures.map(({ label, value }) => (
            <View key={label} accessible className="min-w-[30%] grow items-center py-1">
              <Text variant="figure" numeric>
                {value}
              </Text>
              <Text variant="caption" ink="muted">
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Segmented {...statusFilter} />
    </Card>
  );

  return (
    <View className="flex-1">
      <SubscriptionList
        floatingButton
        ledgers={ledgers}
        status={statusFilter.value}
        sectionTitle={t('common.tabs.subscriptions')}
        header={summary}
        footer={statusFilter.value === 'active' ? <ParticipantCosts ledger={ledger} /> : null}
      />
      <FloatingButton label={t('subscriptions.add')} onPress={handleAddPress} />
    </View>
  );
}
