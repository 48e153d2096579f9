import { View } from 'react-native';
import { Text } from './Text';
import { Touch } from './Touch';

interface Props {
  label: string;
  onPress(): void;
}

export function TextLink({ label, onPress }: Props) {
  return (
    <Touch onPress={() => onPress()} className="min-h-11 max-w-full justify-center px-1">
      <Text variant="strong" ink="accent" className="text-center">
        {label}
      </Text>
    </Touch>
  );
}

/** A centered question followed by a link. */
export function PromptLink({ prompt, ...link }: Props & { prompt: string }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-0.5">
      <Text ink="muted">{prompt}</Text>
      <TextLink {...link} />
    </View>
  );
}
