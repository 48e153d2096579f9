import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupSheet } from '@/components/common/pickers';
import { usePlanGate } from '@/components/common/useOutcome';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { Touch } from '@/components/ui/Touch';
import type { Ledger } from '@/lib/sync/ledger';
import { useOpenNewGroup } from './useOpenNewGroup';

const openExpenseForm = (groupId: string) => router.push(`/groups/${groupId}/expenses/new`);

export function Shortcuts({ ledgers }: { ledgers: readonly Ledger[] }) {
  const { t } = useTranslation();
  const checkPlan = usePlanGate();
  const openNewGroup = useOpenNewGroup();
  const [isPickingGroup, setIsPickingGroup] = useState(false);

  function handleAddExpensePress() {
    if (!checkPlan('expenses')) return;
    const [firstLedger] = ledgers;
    if (firstLedger && ledgers.length === 1) openExpenseForm(firstLedger.group.id);
    else setIsPickingGroup(true);
  }

  return (
    <>
      <View className="flex-row gap-2">
        <Shortcut icon="add" tone="accent" label={t('home.addExpense')} onPress={handleAddExpensePress} />
        <Shortcut icon="people-outline" tone="good" label={t('home.newGroup')} onPress={openNewGroup} />
        <Shortcut
          icon="key-outline"
          tone="warn"
          label={t('home.join')}
          onPress={() => router.push('/join')}
        />
      </View>
      {isPickingGroup && <GroupSheet onSelect={openExpenseForm} onClose={() => setIsPickingGroup(false)} />}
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
      className="flex-1 items-center gap-1.5 rounded-card border border-line bg-card px-1 py-2.5"
    >
      <IconTile name={icon} tone={tone} size={34} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
    </Touch>
  );
}
