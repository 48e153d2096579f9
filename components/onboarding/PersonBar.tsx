import { View } from 'react-native';
import { Avatar, type Portrayed } from '@/components/ui/Avatar';
import type { Colour } from '@/components/ui/palette';
import { Text } from '@/components/ui/Text';
import type { Ink } from '@/components/ui/tones';
import { AnimatedBar } from './AnimatedBar';

interface Props {
  person: Portrayed;
  amount: string;
  ink: Ink;
  fraction: number;
  colour: Colour;
}

/** A person and their formatted `amount`, above an `AnimatedBar`. */
export function PersonBar({ person, amount, ink, ...bar }: Props) {
  return (
    <View className="shrink grow flex-row items-center gap-2.5">
      <Avatar person={person} size={32} />
      <View className="flex-1 gap-1">
        <View className="flex-row justify-between">
          <Text variant="label">{person.name}</Text>
          <Text variant="label" ink={ink} numeric>
            {amount}
          </Text>
        </View>
        <AnimatedBar {...bar} />
      </View>
    </View>
  );
}
