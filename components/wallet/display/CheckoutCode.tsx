import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { CardCode } from '@/core/wallet/formats';
import { computeCodeLayout, type Viewport } from '@/core/wallet/layout';
import { CodeSymbol } from '../CodeSymbol';

const BAR_HEIGHT = 180;
/** Vertical space that a QR code leaves for its content and the hint. */
const QR_TEXT_HEIGHT = 180;
const MAX_LARGE_TEXT_LENGTH = 16;

/** The symbol with its number underneath, as large as `viewport` allows. */
export function CheckoutCode({ cardCode, viewport }: { cardCode: CardCode; viewport: Viewport }) {
  const { t } = useTranslation();
  const isQr = cardCode.format === 'qr';
  const layout = computeCodeLayout(cardCode, {
    ...viewport,
    height: viewport.height - (isQr ? QR_TEXT_HEIGHT : 0),
  });
  const isShort = cardCode.code.length <= MAX_LARGE_TEXT_LENGTH;

  const symbolWithNumber = (
    <>
      <CodeSymbol cardCode={cardCode} layout={layout} barHeight={BAR_HEIGHT} />
      <Text
        variant={isShort ? 'title' : 'heading'}
        ink="black"
        numberOfLines={3}
        maxFontSizeMultiplier={1.3}
        className={`w-full px-5 text-center ${isQr ? '' : 'pt-4'}`}
        style={{ letterSpacing: isShort ? 2 : 0 }}
      >
        {cardCode.code}
      </Text>
    </>
  );

  if (layout.isRotated) {
    return (
      <View className="items-center" style={{ width: viewport.height, transform: [{ rotate: '90deg' }] }}>
        {symbolWithNumber}
      </View>
    );
  }
  return (
    <>
      <View className="w-full flex-1 items-center justify-center">{symbolWithNumber}</View>
      <View className="w-full items-center gap-1 px-10 pb-5 opacity-65">
        <Icon name="sunny-outline" ink="black" />
        <Text variant="caption" ink="black" maxFontSizeMultiplier={1.3} className="text-center">
          {t('wallet.display.hint')}
        </Text>
      </View>
    </>
  );
}
