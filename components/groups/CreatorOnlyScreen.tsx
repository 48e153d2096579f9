import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { Body, Screen } from '@/components/ui/Screen';
import { getCreatorName } from '@/core/groups/roles';
import type { Group } from '@/core/model/group';

/** Replaces a screen of the creator's when another member opens it by a link. */
export function CreatorOnlyScreen({ group }: { group: Group }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Hero title={group.name} />
      <Body>
        <EmptyState
          icon="lock-closed-outline"
          title={t('refusals.notCreator')}
          hint={t('groups.settings.creatorOnly', { name: getCreatorName(group) })}
        />
      </Body>
    </Screen>
  );
}
