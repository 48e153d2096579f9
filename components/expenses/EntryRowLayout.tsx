import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import type { RowTexts } from './describeEntry';

interface Props extends RowTexts {
  tile: ReactNode;
  /** Small icons after the title. */
  marks: ReactNode;
  pill: ReactNode;
  onPress(): void;
}

/**
 * Unlike `Row`, it lays out each line separately, so that a long `status` takes no width from the title.
 * A `value` or `status` wider than 60% of the line wraps to its own line.
 */
export function EntryRowLayout({ tile, marks, pill, onPress, ...texts }: Props) {
  return (
    <Touch testID="entry-row" onPress={onPress} className="flex-row items-center gap-3 px-3.5 py-2.75">
      {tile}
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <View className="grow basis-2/5 flex-row items-center gap-1.5">
            <Text variant="row" numberOfLines={pill ? 1 : 2} className="shrink">
              {texts.title}
            </Text>
            {marks}
            {/* The negative margin keeps the line's height the same with and without a pill. */}
            {!!pill && <View className="-my-px">{pill}</View>}
          </View>
          <Text variant="strong" ink={texts.valueInk} numeric>
            {texts.value}
          </Text>
        </View>
        <View className="flex-row flex-wrap justify-end gap-x-2">
          <Text variant="caption" ink="muted" className="grow basis-2/5">
            {texts.subtitle}
          </Text>
          <Text variant="caption" ink="muted" className="shrink text-right">
            {texts.status}
          </Text>
        </View>
      </View>
    </Touch>
  );
}
