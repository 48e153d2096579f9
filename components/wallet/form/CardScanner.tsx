import type { BarcodeScanningResult, BarcodeSettings } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CameraSurface } from '@/components/camera/CameraSurface';
import { useCameraAccess } from '@/components/camera/useCameraAccess';
import { Viewfinder } from '@/components/camera/Viewfinder';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { Hero } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Footer, Screen } from '@/components/ui/Screen';
import type { CardCode } from '@/core/wallet/formats';
import { normaliseScan, type ScanError } from '@/core/wallet/scan';

const HINT_TIMEOUT_MS = 10_000;

const SUPPORTED_TYPES = ['qr', 'ean13', 'ean8', 'upc_a', 'code128', 'code39'] as const;
/** Detected only to report that they are unsupported, which is faster than a timeout. */
const UNSUPPORTED_TYPES = ['aztec', 'codabar', 'code93', 'datamatrix', 'itf14', 'pdf417', 'upc_e'] as const;
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: [...SUPPORTED_TYPES, ...UNSUPPORTED_TYPES] };

const ERROR_KEYS = {
  unsupportedFormat: 'unsupportedFormat',
  invalidCharacter: 'unsupportedContent',
  tooLong: 'tooLong',
  empty: 'misread',
  wrongLength: 'misread',
  wrongCheckDigit: 'misread',
} as const satisfies Record<ScanError, string>;

interface Props {
  onScan(cardCode: CardCode): void;
  onTypeCode(): void;
  onPermissionDenied(): void;
}

export function CardScanner({ onScan, onTypeCode, onPermissionDenied }: Props) {
  const { t } = useTranslation();
  const access = useCameraAccess();
  const [scanError, setScanError] = useState<ScanError | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const hasScanned = useRef(false);

  useEffect(() => {
    if (access === 'denied') onPermissionDenied();
  }, [access, onPermissionDenied]);

  useEffect(() => {
    if (access !== 'granted') return;
    const timer = setTimeout(() => setHasTimedOut(true), HINT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [access]);

  function handleBarcodeScanned({ type, data, raw }: BarcodeScanningResult) {
    if (hasScanned.current) return;
    // On Android, `data` is ML Kit's display value, which can omit parts of the content.
    const result = normaliseScan(type, raw ?? data);
    if (!result.ok) return setScanError(result.error);
    hasScanned.current = true;
    playSuccessHaptic();
    onScan(result.value);
  }

  return (
    <Screen>
      <Hero nav="close" title={t('wallet.scanCard')} />
      <View className="flex-1 px-3.5 pt-3.5">
        {access === 'granted' ? (
          <Viewfinder
            shape="landscape"
            hint={t('wallet.scanner.hint')}
            barcodeScannerSettings={SCANNER_SETTINGS}
            onBarcodeScanned={handleBarcodeScanned}
          />
        ) : (
          <CameraSurface />
        )}
      </View>
      <Footer>
        <FormError message={scanError && t(`wallet.scanner.${ERROR_KEYS[scanError]}`)} />
        {hasTimedOut && !scanError && <Notice icon="bulb-outline" text={t('wallet.scanner.timeout')} />}
        <Button
          variant={hasTimedOut || scanError ? 'primary' : 'outline'}
          icon="keypad-outline"
          label={t('wallet.typeCode')}
          onPress={onTypeCode}
        />
      </Footer>
    </Screen>
  );
}
