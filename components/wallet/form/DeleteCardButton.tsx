import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useToast } from '@/components/ui/Toast';
import type { LoyaltyCard } from '@/core/wallet/card';
import { useSession } from '@/lib/session/hooks';

export function DeleteCardButton({ card, onDeleted }: { card: LoyaltyCard; onDeleted(): void }) {
  const { t } = useTranslation();
  const { wallet } = useSession();
  const checkOutcome = useOutcome();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const isShared = card.sharedGroupIds.length > 0;

  async function handleConfirm() {
    const result = await wallet.deleteCard(card.id);
    setIsConfirming(false);
    if (!checkOutcome(result)) return;
    showToast({ text: t('wallet.deletion.done') });
    onDeleted();
  }

  return (
    <>
      <Button
        variant="warning"
        icon="trash-outline"
        label={t('wallet.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="trash-outline"
          title={t('wallet.deletion.title', { store: card.storeName })}
          stops={[
            t('wallet.deletion.leavesWallet'),
            ...(isShared ? [t('wallet.deletion.leavesGroups')] : []),
          ]}
          stays={[t('wallet.deletion.pointsStay')]}
          confirmLabel={t('common.delete')}
          onConfirm={handleConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
