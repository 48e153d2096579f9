import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { GroupTile } from '@/components/common/GroupTile';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Body, Footer } from '@/components/ui/Screen';
import { useLedgers } from '@/lib/session/hooks';
import type { ImportedGroup } from './useImportUpload';

const openGroup = ({ id }: ImportedGroup) => router.replace(`/groups/${id}`);

function openInvite(group: ImportedGroup) {
  openGroup(group);
  router.push(`/groups/${group.id}/invite`);
}

export function DoneStep({ groups }: { groups: readonly ImportedGroup[] }) {
  const { t } = useTranslation();
  const ledgers = useLedgers();
  // The group's listener can update later than the reply to the publication.
  const isLoaded = ({ id }: ImportedGroup) => ledgers.some(({ group }) => group.id === id);
  const [firstGroup] = groups;

  return (
    <>
      <Body>
        <EmptyState
          icon="checkmark-done"
          tone="good"
          title={t('imports.done.title')}
          hint={t('imports.done.hint')}
        />
        <Card divided>
          {groups.map((group) => (
            <Row
              key={group.id}
              chevron
              leading={<GroupTile group={group} />}
              title={group.name}
              subtitle={t('imports.entries', { count: group.entryCount })}
              disabled={!isLoaded(group)}
              onPress={() => openGroup(group)}
            />
          ))}
        </Card>
      </Body>
      {firstGroup && (
        <Footer>
          <Button
            label={t('imports.done.open')}
            disabled={!isLoaded(firstGroup)}
            onPress={() => openGroup(firstGroup)}
          />
          <Button
            variant="tinted"
            icon="person-add-outline"
            label={t('imports.done.invite')}
            disabled={!isLoaded(firstGroup)}
            onPress={() => openInvite(firstGroup)}
          />
        </Footer>
      )}
    </>
  );
}
