import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_TEXT_SCALE, Text } from './Text';
import type { Ink } from './tones';

/** An upper bound on the mean character width of a formatted amount in Inter Bold, relative to the font size. */
const CHARACTER_WIDTH_RATIO = 0.66;
const LINE_HEIGHT_RATIO = 1.25;

interface Props {
  amount: string;
  /** The maximum font size, before the device's text scale. */
  preferredSize?: number;
  ink: Ink;
  className?: string;
}

/** A formatted amount on one line, scaled down to its parent's width so that no digit is truncated or wrapped. */
export function FittedAmount({ amount, preferredSize = 34, ink, className }: Props) {
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const scaledSize = preferredSize * Math.min(fontScale, MAX_TEXT_SCALE);
  const fontSize = Math.min(scaledSize, (width || windowWidth) / (CHARACTER_WIDTH_RATIO * amount.length));

  return (
    <View className="self-stretch" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text
        numeric
        variant="figure"
        ink={ink}
        allowFontScaling={false}
        className={className}
        style={{ fontSize, lineHeight: scaledSize * LINE_HEIGHT_RATIO }}
      >
        {amount}
      </Text>
    </View>
  );
}
