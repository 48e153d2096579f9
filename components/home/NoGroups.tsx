import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ImportLink } from '@/components/groups/ImportLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenNewGroup } from './useOpenNewGroup';

export function NoGroups() {
  const { t } = useTranslation();
  const openNewGroup = useOpenNewGroup();
  return (
    <>
      <Card>
        <EmptyState icon="people-outline" title={t('home.empty.title')} hint={t('home.empty.hint')}>
          <Button icon="add" label={t('home.newGroup')} onPress={openNewGroup} />
          <Button
            icon="key-outline"
            variant="tinted"
            label={t('home.join')}
            onPress={() => router.push('/join')}
          />
        </EmptyState>
      </Card>
      <ImportLink onPress={() => router.push('/import')} />
    </>
  );
}
