import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeItem } from '@/lib/attention/description';
import type { OutboxItem } from '@/lib/outbox/item';
import { useItemReader } from './useItemReader';

const VISIBLE_COUNT = 3;

function DependentLine({ item }: { item: OutboxItem }) {
  const { label, lines } = describeItem(item, useItemReader(item));
  return (
    <Text variant="caption" ink="muted" numberOfLines={2}>
      {[label, ...lines.slice(0, 1)].join(' · ')}
    </Text>
  );
}

/** Names the queued changes that cannot be sent before a parked one is resolved. */
export function DependentList({ dependents }: { dependents: readonly OutboxItem[] }) {
  const { t } = useTranslation();
  if (dependents.length === 0) return null;
  return (
    <View className="flex-row gap-2.5 rounded-button bg-inset p-3">
      <Icon name="time-outline" size={18} ink="muted" />
      <View className="flex-1 gap-0.5">
        <Text variant="label">{t('attention.waiting', { count: dependents.length })}</Text>
        {dependents.slice(0, VISIBLE_COUNT).map((item) => (
          <DependentLine key={item.id} item={item} />
        ))}
        {dependents.length > VISIBLE_COUNT && (
          <Text variant="caption" ink="muted">
            {t('activity.moreChanges', { count: dependents.length - VISIBLE_COUNT })}
          </Text>
        )}
      </View>
    </View>
  );
}
