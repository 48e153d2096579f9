import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupSheet } from '@/components/common/pickers';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Hero } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { ACTIVITY_TOPICS, type ActivityTopic } from '@/core/activity/topic';
import type { Group } from '@/core/model/group';
import { useLedgers } from '@/lib/session/hooks';

interface Props {
  /** Undefined shows every group. */
  group: Group | undefined;
  /** Null shows every topic. */
  topic: ActivityTopic | null;
  onGroupChange(groupId: string | null): void;
  onTopicChange(topic: ActivityTopic | null): void;
}

/** The header of the activity feed, with its group and topic filters. */
export function FeedHeader({ group, topic, onGroupChange, onTopicChange }: Props) {
  const { t } = useTranslation();
  const [isChoosingGroup, setIsChoosingGroup] = useState(false);
  const groupButton = useLedgers().length > 1 && (
    <IconButton
      icon="funnel-outline"
      label={t('common.chooseGroup')}
      onPress={() => setIsChoosingGroup(true)}
    />
  );
  return (
    <>
      <Hero title={t('activity.title')} actions={groupButton}>
        {/* The key scrolls the row back to the group's chip. */}
        <ChipRow key={group?.id}>
          {group && (
            <Chip onHero selected icon="close" label={group.name} onPress={() => onGroupChange(null)} />
          )}
          {[null, ...ACTIVITY_TOPICS].map((option) => (
            <Chip
              key={option ?? 'all'}
              onHero
              label={t(`activity.filter.${option ?? 'all'}`)}
              selected={option === topic}
              onPress={() => onTopicChange(option)}
            />
          ))}
        </ChipRow>
      </Hero>
      {isChoosingGroup && (
        <GroupSheet
          selected={group?.id ?? null}
          onSelect={onGroupChange}
          onClose={() => setIsChoosingGroup(false)}
        />
      )}
    </>
  );
}
