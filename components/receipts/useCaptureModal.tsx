import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ok } from '@/core/result';
import { FullScreenModal } from './FullScreenModal';
import { ReceiptCapture } from './ReceiptCapture';
import type { AttachHandler } from './usePhotoDraft';
import { useReceiptGate } from './useReceiptGate';

/** The capture flow over the current screen, restricted to Pro. Render `captureModal`. */
export function useCaptureModal(onAttach: AttachHandler) {
  const { t } = useTranslation();
  const checkGate = useReceiptGate();
  const [isOpen, setIsOpen] = useState(false);
  const closeCapture = () => setIsOpen(false);

  async function handleAttach(localKey: string) {
    const result = (await onAttach(localKey)) ?? ok(null);
    if (result.ok) closeCapture();
    return result;
  }

  return {
    openCapture() {
      Keyboard.dismiss();
      setIsOpen(checkGate());
    },
    captureModal: isOpen && (
      <FullScreenModal label={t('receipts.capture.title')} onClose={closeCapture}>
        <ReceiptCapture onAttach={handleAttach} onClose={closeCapture} />
      </FullScreenModal>
    ),
  };
}
