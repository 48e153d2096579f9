import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { EMPTY_VALUE, type FieldChange } from '@/core/activity/changes';

const PREVIEW_COUNT = 3;
const COLLAPSED_COUNT = 10;

function ChangeRow({ change, maxLines }: { change: FieldChange; maxLines: number | undefined }) {
  const { t } = useTranslation();
  const { label, before, after } = change;
  return (
    <View
      accessible
      role="group"
      aria-label={t('activity.change', { label, before, after })}
      className="flex-row flex-wrap items-center gap-x-3"
    >
      <Text variant="caption" ink="muted" className="shrink">
        {label}
      </Text>
      <View className="shrink grow flex-row flex-wrap items-center justify-end gap-x-1.5">
        {before !== EMPTY_VALUE && (
          <>
            <Text
              variant="caption"
              ink="muted"
              numeric
              numberOfLines={maxLines}
              className="shrink line-through"
            >
              {before}
            </Text>
            <Icon name="arrow-forward" size={13} ink="muted" />
          </>
        )}
        <Text variant="label" numeric numberOfLines={maxLines} className="shrink">
          {after}
        </Text>
      </View>
    </View>
  );
}

interface Props {
  changes: readonly FieldChange[];
  /** Truncates the list and renders no button, for use inside a touchable row. */
  isPreview?: boolean;
}

/** The before and after value of each changed field. */
export function ChangeList({ changes, isPreview }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (changes.length === 0) return null;

  const visibleChanges = isExpanded ? changes : changes.slice(0, isPreview ? PREVIEW_COUNT : COLLAPSED_COUNT);
  const hiddenCount = changes.length - visibleChanges.length;
  const hiddenText = t('activity.moreChanges', { count: hiddenCount });
  return (
    <View className="gap-1.5 rounded-field bg-inset px-3 py-2.5">
      {visibleChanges.map((change, index) => (
        <ChangeRow key={index} change={change} maxLines={isPreview ? 2 : undefined} />
      ))}
      {hiddenCount > 0 && isPreview && (
        <Text variant="small" ink="muted">
          {hiddenText}
        </Text>
      )}
      {hiddenCount > 0 && !isPreview && (
        <Touch className="-mb-2.5 min-h-11 justify-center" onPress={() => setIsExpanded(true)}>
          <Text variant="label" ink="accent">
            {hiddenText}
          </Text>
        </Touch>
      )}
    </View>
  );
}
