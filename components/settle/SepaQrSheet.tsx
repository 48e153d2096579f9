import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { formatIban } from '@/core/payouts/iban';
import { buildSepaPayload, type SepaTransfer } from '@/core/payouts/sepaQr';

/** The shortest payload has 29 modules a side, so the 32 pt padding is a quiet zone of at least 4 modules. */
const QR_SIZE = 216;

export function SepaQrSheet({ transfer, onClose }: { transfer: SepaTransfer; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={t('settle.qr.title')} onClose={onClose}>
      <View className="items-center gap-1 px-2 pb-2">
        <View
          accessible
          role="img"
          aria-label={t('settle.qr.title')}
          className="mb-2 rounded-card border border-line bg-white p-8"
        >
          <QRCode value={buildSepaPayload(transfer)} ecl="M" size={QR_SIZE} />
        </View>
        <Text variant="title" numeric>
          {format.money(transfer.amountMinor, 'EUR')}
        </Text>
        <Text variant="row" className="text-center">
          {transfer.holder}
        </Text>
        <Text variant="caption" ink="muted" numeric className="text-center">
          {formatIban(transfer.iban)}
        </Text>
        <Text variant="caption" ink="muted" className="pt-2 text-center">
          {t('settle.qr.hint')}
        </Text>
      </View>
    </Sheet>
  );
}
