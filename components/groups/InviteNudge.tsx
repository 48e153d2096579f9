import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddPersonSheet } from '@/components/people/PersonNameSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

/** Prompts the only person in a group to invite or add others. */
export function InviteNudge({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <View className="px-3.5 pt-3">
      <Notice
        tone="accent"
        icon="people-outline"
        title={t('groups.detail.aloneTitle')}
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
          onPress={() => router.push(`/groups/${groupId}/invite`)}
        />
      </Notice>
      {isAdding && <AddPersonSheet groupId={groupId} onClose={() => setIsAdding(false)} />}
    </View>
  );
}
