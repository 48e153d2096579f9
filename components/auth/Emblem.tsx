import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CategoryTile } from '@/components/common/category';
import { BrandTile } from '@/components/ui/Brand';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useEntrance } from '@/components/ui/Rise';
import { TINT, type Tone } from '@/components/ui/tones';

/** `x` and `y` are offsets from the center in points; `angle` is in degrees. */
const TILE_LAYOUTS = [
  { category: 'transport', x: -136, y: 20, angle: -18, size: 32 },
  { category: 'subscription', x: 136, y: 20, angle: 18, size: 32 },
  { category: 'food', x: -78, y: 2, angle: -10, size: 42 },
  { category: 'rent', x: 78, y: 2, angle: 10, size: 42 },
] as const;

function OffsetTile({ category, x, y, angle, size }: (typeof TILE_LAYOUTS)[number]) {
  const progress = useEntrance(700);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${angle * progress.get()}deg` },
    ],
  }));
  return (
    <Animated.View style={[{ position: 'absolute' }, animatedStyle]}>
      <View className="border border-line bg-card p-1" style={{ borderRadius: size * 0.3 + 5 }}>
        <CategoryTile category={category} size={size} />
      </View>
    </Animated.View>
  );
}

/** The app icon, with category tiles that slide out from behind it. */
export function BrandEmblem() {
  return (
    <View aria-hidden className="items-center justify-center self-stretch">
      {TILE_LAYOUTS.map((layout) => (
        <OffsetTile key={layout.category} {...layout} />
      ))}
      <View className="pb-3">
        <BrandTile size={80} />
      </View>
    </View>
  );
}

/** An icon inside concentric circles. */
export function IconEmblem({ icon, tone = 'accent' }: { icon: IconName; tone?: Tone }) {
  return (
    <View className="rounded-full border border-line p-2.5">
      <View className="rounded-full border border-line bg-card p-2">
        <View className={`size-18 items-center justify-center rounded-full ${TINT[tone]}`}>
          <Icon name={icon} size={34} ink={tone} />
        </View>
      </View>
    </View>
  );
}
