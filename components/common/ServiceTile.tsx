import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { getServiceStyle } from '@/core/subscriptions/catalogue';

/** Renders the colour and generic glyph of the service that `name` matches. */
export function ServiceTile({ name, size = 38 }: { name: string; size?: number }) {
  const { colour, glyph } = getServiceStyle(name);
  return (
    <View
      className="items-center justify-center border border-hero-tile"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: colour }}
    >
      <Icon name={`${glyph}-outline`} size={Math.round(size * 0.54)} ink="white" />
    </View>
  );
}
