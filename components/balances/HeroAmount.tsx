import { Text } from '@/components/ui/Text';
import type { Ink } from '@/components/ui/tones';

/** The longest amount that fits a 360 pt header in the `display` size with text at 130%. */
const MAX_DISPLAY_LENGTH = 10;

export function HeroAmount({ amount, ink }: { amount: string; ink: Ink }) {
  return (
    <Text
      variant={amount.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
      ink={ink}
      numeric
      maxFontSizeMultiplier={1.3}
    >
      {amount}
    </Text>
  );
}
