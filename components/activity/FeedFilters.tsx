import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupTile } from '@/components/common/GroupTile';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconTile } from '@/components/ui/Icon';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { ACTIVITY_TOPICS, type ActivityTopic } from '@/core/activity/topic';
import { useLedgers } from '@/lib/session/hooks';

interface FilterProps<Value> {
  /** Null applies no filter. */
  selected: Value | null;
  onSelect(value: Value | null): void;
}

export function TopicFilter({ selected, onSelect }: FilterProps<ActivityTopic>) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {[null, ...ACTIVITY_TOPICS].map((topic) => (
        <Chip
          key={topic ?? 'all'}
          onHero
          label={t(`activity.filter.${topic ?? 'all'}`)}
          selected={topic === selected}
          onPress={() => onSelect(topic)}
        />
      ))}
    </ChipRow>
  );
}

/** Not a valid group id. */
const ALL_GROUPS = '*';

export function GroupFilter({ selected, onSelect }: FilterProps<string>) {
  const { t } = useTranslation();
  const groups = useLedgers().map(({ group }) => group);
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { id: ALL_GROUPS, title: t('activity.allGroups'), leading: <IconTile name="albums-outline" /> },
    ...groups.map((group) => ({
      id: group.id,
      title: group.name,
      leading: <GroupTile group={group} size={38} />,
    })),
  ];
  const label = groups.find(({ id }) => id === selected)?.name ?? t('activity.allGroups');
  return (
    <>
      <Chip onHero opens label={label} selected={selected !== null} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={t('common.chooseGroup')}
          options={options}
          selected={selected ?? ALL_GROUPS}
          onSelect={(id) => onSelect(id === ALL_GROUPS ? null : id)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
