import { View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';

interface Props {
  icon: IconName;
  label: string;
  spokenLabel: string;
  disabled: boolean;
  onPress(): unknown;
}

/** A labelled round button beside the shutter. */
export function SideAction({ icon, label, spokenLabel, disabled, onPress }: Props) {
  return (
    <Touch
      aria-label={spokenLabel}
      disabled={disabled}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1"
    >
      <View className="size-12 items-center justify-center rounded-full border border-line bg-card">
        <Icon name={icon} size={22} ink="accent" />
      </View>
      <Text variant="small">{label}</Text>
    </Touch>
  );
}
