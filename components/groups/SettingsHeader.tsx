import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupTile } from '@/components/common/GroupTile';
import { AddPersonSheet } from '@/components/people/PersonNameSheet';
import { SuggestionList } from '@/components/suggestions/SuggestionList';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { getCreatorName, isCreator } from '@/core/groups/roles';
import { activePeople } from '@/core/people/roster';
import { listReviews } from '@/core/suggestions/review';
import type { Ledger } from '@/lib/sync/ledger';

/** The part of Group settings above the list of people. */
export function SettingsHeader({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [isAddingPerson, setIsAddingPerson] = useState(false);
  const { group, me } = ledger;
  const canManage = isCreator(group, me);
  const claims = listReviews(ledger).filter(({ target }) => target.kind === 'person');

  return (
    <View className="gap-3">
      <Card>
        <Row
          leading={<GroupTile group={group} size={48} />}
          title={group.name}
          subtitle={`${t('common.people', { count: activePeople(group).length })} · ${group.currency}`}
          trailing={
            canManage && (
              <Button
                small
                variant="tinted"
                label={t('common.edit')}
                spokenLabel={t('groups.form.editTitle')}
                onPress={() => router.push(`/groups/${group.id}/edit`)}
              />
            )
          }
        />
      </Card>
      {claims.length > 0 && <SuggestionList items={claims.map((review) => ({ ledger, review }))} />}
      {canManage ? (
        <Card divided>
          <Row
            chevron
            leading={<IconTile name="qr-code-outline" />}
            title={t('groups.invite.title')}
            subtitle={t('groups.settings.inviteHint')}
            onPress={() => router.push(`/groups/${group.id}/invite`)}
          />
          <Row
            chevron
            leading={<IconTile name="person-add-outline" tone="good" />}
            title={t('people.add.title')}
            subtitle={t('groups.settings.addHint')}
            onPress={() => setIsAddingPerson(true)}
          />
        </Card>
      ) : (
        <Notice tone="blue" text={t('groups.settings.creatorOnly', { name: getCreatorName(group) })} />
      )}
      <Section title={t('groups.settings.people')} />
      {isAddingPerson && <AddPersonSheet groupId={group.id} onClose={() => setIsAddingPerson(false)} />}
    </View>
  );
}
