import { Text, View } from 'react-native';
import { TINT, toneOf } from '@/components/ui/tones';

export function GroupTile({ group, size = 42 }: { group: { id: string; icon: string }; size?: number }) {
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden ${TINT[toneOf(group.id)]}`}
      style={{ width: size, height: size, borderRadius: size * 0.3 }}
    >
      <Text allowFontScaling={false} numberOfLines={1} className="text-ink" style={{ fontSize: size * 0.52 }}>
        {group.icon}
      </Text>
    </View>
  );
}
