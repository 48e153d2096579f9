import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  /** The button for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, hint, children }: Props) {
  return (
    <View className="items-center gap-2 px-6 py-10">
      <IconTile name={icon} tone={tone} size={64} />
      <Text role="heading" variant="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text ink="muted" className="text-center">
        {hint}
      </Text>
      {!!children && <View className="max-w-full gap-2 pt-3">{children}</View>}
    </View>
  );
}
