import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Barcode from 'react-native-barcode-svg';
import QRCode from 'react-native-qrcode-svg';
import { usePalette } from '@/components/ui/palette';
import { FORMAT_NAMES, type CardCode } from '@/core/wallet/formats';
import { JSBARCODE_FORMATS, QR_ERROR_CORRECTION, type CodeLayout } from '@/core/wallet/layout';

/** Missing from the library's types. Without it, EAN and UPC segments overlap at any bar width other than 2. */
const UNTYPED_BARCODE_PROPS = { flat: true };

interface Props {
  /** Must pass `validateCode`. */
  cardCode: CardCode;
  layout: CodeLayout;
  barHeight: number;
}

/** `QRCode` draws the symbol at `size`, adds `quietZone` around it and scales the result back to `size`. */
function getQrSizeProps({ symbolSize, quietZone }: CodeLayout) {
  const size = symbolSize + 2 * quietZone;
  return { size, quietZone: (quietZone * size) / symbolSize };
}

/** A barcode or QR code with its quiet zones, black on white in both themes. */
export function CodeSymbol({ cardCode: { format, code }, layout, barHeight }: Props) {
  const { t } = useTranslation();
  const { black, white } = usePalette();
  return (
    <View
      accessible
      accessibilityIgnoresInvertColors
      role="img"
      aria-label={t('wallet.display.symbol', { format: FORMAT_NAMES[format] })}
      className="bg-white"
    >
      {format === 'qr' ? (
        <QRCode
          {...getQrSizeProps(layout)}
          value={code}
          ecl={QR_ERROR_CORRECTION}
          color={black}
          backgroundColor={white}
        />
      ) : (
        <View style={{ paddingHorizontal: layout.quietZone }}>
          <Barcode
            {...UNTYPED_BARCODE_PROPS}
            value={code}
            format={JSBARCODE_FORMATS[format]}
            singleBarWidth={layout.moduleSize}
            height={barHeight}
            lineColor={black}
            backgroundColor={white}
          />
        </View>
      )}
    </View>
  );
}
