import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FieldChange } from '@/core/activity/changes';

interface Props {
  changes: readonly FieldChange[];
  /** The number of changes to list. The remainder is shown as a count. */
  limit?: number;
}

/** The before and after value of each changed field. */
export function ChangeList({ changes, limit = changes.length }: Props) {
  const { t } = useTranslation();
  if (changes.length === 0) return null;
  return (
    <View className="gap-1.5 rounded-field bg-inset px-3 py-2.5">
      {changes.slice(0, limit).map(({ label, before, after }, index) => (
        <View
          key={index}
          accessible
          role="group"
          aria-label={t('activity.change', { label, before, after })}
          className="flex-row flex-wrap items-center justify-between gap-x-3"
        >
          <Text variant="caption" ink="muted" className="shrink">
            {label}
          </Text>
          <View className="shrink flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="caption" ink="muted" numeric className="shrink line-through">
              {before}
            </Text>
            <Icon name="arrow-forward" size={13} ink="muted" />
            <Text variant="label" numeric className="shrink">
              {after}
            </Text>
          </View>
        </View>
      ))}
      {changes.length > limit && (
        <Text variant="small" ink="muted">
          {t('activity.moreChanges', { count: changes.length - limit })}
        </Text>
      )}
    </View>
  );
}
