import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Touch } from '@/components/ui/Touch';
import { ReceiptViewer, type ViewedReceipt } from './ReceiptViewer';

interface Props {
  receipt: ViewedReceipt;
  className?: string;
  children: ReactNode;
}

/** Opens `receipt` full screen when `children` are tapped. */
export function ViewerButton({ receipt, className, children }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openViewer() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touch aria-label={t('receipts.view')} onPress={openViewer} className={className}>
        {children}
      </Touch>
      {isOpen && <ReceiptViewer receipt={receipt} onClose={() => setIsOpen(false)} />}
    </>
  );
}
