import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { usePalette, type Colour } from './palette';
import { TINT, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Colour;
}

/** Decoration: screen readers skip it, so its meaning must also stand in a label. */
export function Icon({ name, size = 20, ink = 'ink' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={usePalette()[ink]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ name, tone = 'accent', size = 38 }: IconTileProps) {
  return (
    <View
      className={`items-center justify-center ${TINT[tone]}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} ink={tone} />
    </View>
  );
}
