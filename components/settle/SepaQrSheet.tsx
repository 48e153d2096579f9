import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QrCard } from '@/components/ui/QrCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/components/ui/useFormat';
import { formatIban } from '@/core/payouts/iban';
import { buildSepaPayload, type SepaTransfer } from '@/core/payouts/sepaQr';

const QR_SIZE = 216;
/** At least 4 modules, because the shortest payload has 29 modules a side. */
const QUIET_ZONE = 32;

export function SepaQrSheet({ transfer, onClose }: { transfer: SepaTransfer; onClose(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet title={t('settle.qr.title')} onClose={onClose}>
      <View className="items-center gap-1 px-2 pb-2">
        <QrCard
          value={buildSepaPayload(transfer)}
          label={t('settle.qr.title')}
          size={QR_SIZE}
          quietZone={QUIET_ZONE}
        />
        <Text variant="title" numeric className="pt-2">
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
