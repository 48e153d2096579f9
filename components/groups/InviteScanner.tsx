import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraGate } from '@/components/camera/CameraGate';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { parseInviteCode } from '@/core/groups/inviteCode';

/** Calls `onScan` once, with the first invite code that the camera reads. */
export function InviteScanner({ onScan, onClose }: { onScan(code: string): void; onClose(): void }) {
  const { t } = useTranslation();
  const [hasScannedOtherCode, setHasScannedOtherCode] = useState(false);
  // The camera reports a code on every frame until it is unmounted.
  const isDone = useRef(false);

  function handleBarcodeScanned({ data }: { data: string }) {
    const code = parseInviteCode(data);
    if (code === null) return setHasScannedOtherCode(true);
    if (isDone.current) return;
    isDone.current = true;
    onClose();
    onScan(code);
  }

  return (
    <Sheet tall title={t('groups.join.scan')} onClose={onClose}>
      <CameraGate
        deniedHint={t('groups.join.cameraDenied')}
        alternative={<Button variant="tinted" label={t('groups.join.typeCode')} onPress={onClose} />}
      >
        <Viewfinder
          shape="square"
          hint={hasScannedOtherCode ? t('groups.join.notInvite') : t('groups.join.scanHint')}
          barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
          onBarcodeScanned={handleBarcodeScanned}
        />
      </CameraGate>
    </Sheet>
  );
}
