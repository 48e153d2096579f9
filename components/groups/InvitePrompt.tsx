import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddPersonSheet } from '@/components/people/PersonNameSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { listedPeople } from '@/core/people/roster';
import type { Ledger } from '@/lib/sync/ledger';

/** Prompts the only member of a group to invite others. With external people, it stops at the first expense. */
export function InvitePrompt({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const { group, expenses, complete } = ledger;
  const isOnlyPerson = listedPeople(group).length === 1;
  const isOnlyMemberOfEmptyGroup = group.memberIds.length === 1 && complete && expenses.length === 0;
  if (!isOnlyPerson && !isOnlyMemberOfEmptyGroup) return null;

  return (
    <View className="px-3.5 pt-3">
      <Notice
        tone="accent"
        icon="people-outline"
        title={t(isOnlyPerson ? 'groups.detail.aloneTitle' : 'groups.detail.onlyMemberTitle')}
        text={t('groups.detail.aloneHint')}
      >
        <Button
          small
          variant="outline"
          label={t('groups.detail.addPerson')}
          onPress={() => setIsAdding(true)}
        />
        <Button
          small
          label={t('groups.detail.invite')}
          onPress={() => router.push(`/groups/${group.id}/invite`)}
        />
      </Notice>
      {isAdding && <AddPersonSheet groupId={group.id} onClose={() => setIsAdding(false)} />}
    </View>
  );
}
