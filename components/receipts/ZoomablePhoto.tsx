import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { IconButton } from '@/components/ui/IconButton';
import type { Size } from '@/core/receipts/photo';
import { PhotoImage } from './PhotoImage';
import { useZoomGestures, type SwipeDirection } from './useZoomGestures';

const BUTTON_ZOOM_FACTOR = 2;
const UNMEASURED: Size = { width: 1, height: 1 };

const copySize = ({ width, height }: Size): Size => ({ width, height });

/** A photo that fills its parent and zooms by gesture, or by button for people who cannot pinch. */
export function ZoomablePhoto({ uri, onSwipe }: { uri: string; onSwipe(direction: SwipeDirection): void }) {
  const { t } = useTranslation();
  const [viewport, setViewport] = useState(UNMEASURED);
  const [photo, setPhoto] = useState(UNMEASURED);
  const { gesture, animatedStyle, zoomAtCentre } = useZoomGestures({ viewport, photo }, onSwipe);

  return (
    <View className="flex-1">
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('receipts.title')}
          collapsable={false}
          onLayout={({ nativeEvent }) => setViewport(copySize(nativeEvent.layout))}
          className="flex-1 overflow-hidden"
        >
          <Animated.View testID="receipt-zoom" style={[StyleSheet.absoluteFill, animatedStyle]}>
            <PhotoImage
              uri={uri}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setPhoto(copySize(source))}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-3.5 bottom-2 flex-row rounded-full bg-toast">
        <IconButton
          icon="remove"
          variant="heroPlain"
          label={t('receipts.viewer.zoomOut')}
          onPress={() => zoomAtCentre(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="add"
          variant="heroPlain"
          label={t('receipts.viewer.zoomIn')}
          onPress={() => zoomAtCentre(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}
