import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { usePalette } from './palette';

interface Props {
  value: string;
  /** The accessibility label. */
  label: string;
  /** The side of the symbol, in points. */
  size: number;
  /** The blank margin on each side of the symbol, in points. */
  quietZone: number;
}

/** A QR code on a card, black on white in both themes. */
export function QrCard({ value, label, size, quietZone }: Props) {
  const { black, white } = usePalette();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="rounded-card border border-line bg-white"
      style={{ padding: quietZone }}
    >
      <QRCode value={value} ecl="M" size={size} color={black} backgroundColor={white} />
    </View>
  );
}
