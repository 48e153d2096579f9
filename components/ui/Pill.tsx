import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TINT, type Tone } from './tones';

/** A status: pale, with dark text of the same hue. */
export function Pill({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <View className={`flex-row items-center gap-1 rounded-pill px-2 py-0.75 ${TINT[tone]}`}>
      {icon && <Icon name={icon} size={12} ink={tone} />}
      <Text variant="small" ink={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
