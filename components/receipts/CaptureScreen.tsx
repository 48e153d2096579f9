import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { openPaywall } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Hero } from '@/components/ui/Hero';
import { goBack } from '@/components/ui/navigation';
import { Body, Screen } from '@/components/ui/Screen';
import { usePlan, useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { ReceiptCapture } from './ReceiptCapture';

/** Starts an expense from a photo: the capture flow, then the expense form with the photo in view. */
export function CaptureScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { isAvailable } = useSession().receipts;
  const { pro } = usePlan();

  function openForm(receipt: string) {
    router.replace({ pathname: `/groups/${ledger.group.id}/expenses/new`, params: { receipt } });
  }

  if (isAvailable && pro) {
    return (
      <Screen>
        <ReceiptCapture onAttach={openForm} onClose={goBack} />
      </Screen>
    );
  }

  return (
    <Screen>
      <Hero nav="close" title={t('receipts.capture.title')} />
      <Body>
        <EmptyState
          icon="camera-outline"
          title={t('receipts.grid.startExpense')}
          hint={t(isAvailable ? 'receipts.proOnly' : 'receipts.unavailable')}
        >
          {isAvailable && <Button label={t('receipts.seePro')} onPress={() => openPaywall('receipts')} />}
        </EmptyState>
      </Body>
    </Screen>
  );
}
