import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  title: string;
  /** At the right of the title: a figure, or with `onPress` a link. */
  aside?: string;
  /** Shown before `aside` when it is a link. */
  asideIcon?: IconName;
  onPress?(): void;
  children?: ReactNode;
}

/** A labelled part of a screen. Without children it is a list's heading. */
export function Section({ title, aside, asideIcon, onPress, children }: Props) {
  const asideText = (
    <Text variant="label" ink="accent" numeric>
      {aside}
    </Text>
  );
  return (
    <View>
      <View className="min-h-8 flex-row items-center gap-3 px-1 pb-1">
        <Text role="heading" variant="section" ink="muted" numberOfLines={2} className="flex-1">
          {title}
        </Text>
        {onPress ? (
          <Touch
            onPress={() => onPress()}
            className="-my-2 min-h-11 min-w-11 flex-row items-center justify-end gap-1"
          >
            {asideIcon && <Icon name={asideIcon} size={15} ink="accent" />}
            {asideText}
          </Touch>
        ) : (
          aside !== undefined && asideText
        )}
      </View>
      {children}
    </View>
  );
}
