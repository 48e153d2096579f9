import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGroupChoice } from '@/components/common/useGroupChoice';
import { usePlanGate } from '@/components/common/useOutcome';
import { useReceiptGate } from '@/components/receipts/useReceiptGate';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import type { Ledger } from '@/lib/sync/ledger';
import { useOpenNewGroup } from './useOpenNewGroup';

type ExpenseRoute = 'expenses/new' | 'receipts/capture';

export function Shortcuts({ ledgers }: { ledgers: readonly Ledger[] }) {
  const { t } = useTranslation();
  const checkPlan = usePlanGate();
  const openNewGroup = useOpenNewGroup();
  const checkReceiptGate = useReceiptGate();
  const { chooseGroup, groupSheet } = useGroupChoice(ledgers);

  function startExpense(route: ExpenseRoute) {
    if (checkPlan('expenses')) chooseGroup((groupId) => router.push(`/groups/${groupId}/${route}`));
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Shortcut
          icon="add"
          tone="accent"
          label={t('home.addExpense')}
          onPress={() => startExpense('expenses/new')}
        />
        <Shortcut
          icon="camera-outline"
          tone="accent"
          label={t('home.captureReceipt')}
          onPress={() => checkReceiptGate() && startExpense('receipts/capture')}
        />
        <Shortcut icon="people-outline" tone="good" label={t('home.newGroup')} onPress={openNewGroup} />
        <Shortcut
          icon="key-outline"
          tone="warn"
          label={t('home.join')}
          onPress={() => router.push('/join')}
        />
      </View>
      {groupSheet}
    </>
  );
}

interface ShortcutProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress(): void;
}

function Shortcut({ icon, tone, label, onPress }: ShortcutProps) {
  return (
    <Touch
      onPress={onPress}
      className="grow basis-2/5 flex-row items-center gap-2 rounded-card border border-line bg-card p-2.5"
    >
      <IconTile name={icon} tone={tone} size={34} />
      <Text variant="label" className="flex-1">
        {label}
      </Text>
    </Touch>
  );
}
