import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { usePalette } from '@/components/ui/palette';

interface Props {
  pageIndex: number;
  pageCount: number;
  /** The pager's scroll offset, in pages. */
  position: SharedValue<number>;
}

function Dot({ index, position }: { index: number; position: Props['position'] }) {
  const backgroundColor = usePalette().accent;
  const animatedStyle = useAnimatedStyle(() => {
    const proximity = Math.max(0, 1 - Math.abs(position.get() - index));
    return { width: 8 + 18 * proximity, opacity: 0.3 + 0.7 * proximity };
  });
  return <Animated.View style={[{ height: 8, borderRadius: 4, backgroundColor }, animatedStyle]} />;
}

export function PageIndicator({ pageIndex, pageCount, position }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { page: pageIndex + 1, total: pageCount })}
      className="flex-row justify-center gap-1.5"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <Dot key={index} index={index} position={position} />
      ))}
    </View>
  );
}
