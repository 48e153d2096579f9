import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footer } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import type { Settlement } from '@/core/model/settlement';
import { useSession } from '@/lib/session/hooks';

/** For the payment's owner. `amount` is the formatted amount. */
export function UndoPaymentFooter({ amount, onUndo }: { amount: string; onUndo(): unknown }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmUndo() {
    setIsConfirming(false);
    return onUndo();
  }

  return (
    <Footer>
      <Button
        variant="warning"
        icon="arrow-undo-outline"
        label={t('settle.detail.undo')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="arrow-undo-outline"
          title={t('settle.detail.undoTitle')}
          stops={[t('settle.detail.undoStops', { amount })]}
          stays={[t('settle.detail.undoKeepsMoney'), t('settle.detail.undoKeepsActivity')]}
          confirmLabel={t('settle.detail.undo')}
          cancelLabel={t('settle.detail.keep')}
          onConfirm={confirmUndo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Footer>
  );
}

/** For every other member: sends the owner a request to remove `settlement`. */
export function SuggestRemovalFooter({
  settlement,
  ownerName,
}: {
  settlement: Settlement;
  ownerName: string;
}) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendSuggestion() {
    const result = await session.dispatch({
      type: 'suggestion.send',
      groupId: settlement.groupId,
      suggestionId: session.newId(),
      proposal: { kind: 'removeSettlement', targetId: settlement.id, baseUpdatedAt: settlement.updatedAt },
    });
    setIsConfirming(false);
    if (checkOutcome(result)) showToast({ text: t('settle.detail.requestSent', { name: ownerName }) });
  }

  return (
    <Footer>
      <Button
        variant="tinted"
        icon="chatbubble-ellipses-outline"
        label={t('settle.detail.askToRemove')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="chatbubble-ellipses-outline"
          destructive={false}
          title={t('settle.detail.askTitle', { name: ownerName })}
          body={t('settle.detail.askBody', { name: ownerName })}
          confirmLabel={t('settle.detail.sendRequest')}
          onConfirm={sendSuggestion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Footer>
  );
}
