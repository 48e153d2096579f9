import { View } from 'react-native';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
}

/** A card row whose `body` is never truncated, unlike the subtitle of a `Row`. */
export function TopicRow({ icon, tone, title, body }: Props) {
  return (
    <View accessible className="flex-row gap-3 px-3.5 py-3">
      <IconTile name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{title}</Text>
        <Text variant="caption" ink="muted">
          {body}
        </Text>
      </View>
    </View>
  );
}
