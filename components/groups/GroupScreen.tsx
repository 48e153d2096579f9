import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BalancesTab } from '@/components/balances/BalancesTab';
import { ExpenseList } from '@/components/expenses/ExpenseList';
import { ClaimPrompt } from '@/components/people/ClaimPrompt';
import { GroupSubscriptions } from '@/components/subscriptions/GroupSubscriptions';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { GroupCards } from '@/components/wallet/GroupCards';
import type { Ledger } from '@/lib/sync/ledger';
import { GroupHeader } from './GroupHeader';
import { InvitePrompt } from './InvitePrompt';

const TABS = ['expenses', 'balances', 'subscriptions', 'cards'] as const;

/** Group detail. The `tab` search parameter selects the content under the header. */
export function GroupScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const selectedTab = TABS.find((tab) => tab === params.tab) ?? 'expenses';

  return (
    <Screen>
      <GroupHeader ledger={ledger}>
        <Segmented
          onHero
          options={TABS.map((tab) => ({ value: tab, label: t(`groups.detail.tabs.${tab}`) }))}
          value={selectedTab}
          onChange={(tab) => router.setParams({ tab })}
        />
      </GroupHeader>
      <InvitePrompt ledger={ledger} />
      <ClaimPrompt ledger={ledger} className="mx-3.5 mt-3" />
      <View className="flex-1">
        {selectedTab === 'expenses' && <ExpenseList ledger={ledger} />}
        {selectedTab === 'balances' && <BalancesTab ledger={ledger} />}
        {selectedTab === 'subscriptions' && <GroupSubscriptions ledger={ledger} />}
        {selectedTab === 'cards' && <GroupCards ledger={ledger} />}
      </View>
    </Screen>
  );
}
