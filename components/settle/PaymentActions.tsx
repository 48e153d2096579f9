import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Footer } from '@/components/ui/Screen';
import { useToast } from '@/components/ui/Toast';
import type { Settlement } from '@/core/model/settlement';
import { useSession } from '@/lib/session/hooks';

type ConfirmFooterProps = Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'> & { label: string };

/** A pinned button that opens a confirmation sheet. */
function ConfirmFooter({ label, onConfirm, ...sheetProps }: ConfirmFooterProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleConfirm() {
    setIsSheetOpen(false);
    return onConfirm();
  }

  return (
    <Footer>
      <Button
        variant={sheetProps.destructive ? 'warning' : 'tinted'}
        icon={sheetProps.icon}
        label={label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet {...sheetProps} onConfirm={handleConfirm} onClose={() => setIsSheetOpen(false)} />
      )}
    </Footer>
  );
}

interface UndoProps {
  /** The formatted amount. */
  amount: string;
  warnings: string[];
  onUndo(): unknown;
}

/** For the payment's owner. */
export function UndoPaymentFooter({ amount, warnings, onUndo }: UndoProps) {
  const { t } = useTranslation();
  return (
    <ConfirmFooter
      destructive
      icon="arrow-undo-outline"
      label={t('settle.detail.undo')}
      title={t('settle.detail.undoTitle')}
      stops={[t('settle.detail.undoStops', { amount }), ...warnings]}
      stays={[t('settle.detail.undoKeepsMoney'), t('settle.detail.undoKeepsActivity')]}
      confirmLabel={t('settle.detail.undo')}
      cancelLabel={t('settle.detail.keep')}
      onConfirm={onUndo}
    />
  );
}

/** For every other member: sends the owner a request to remove `settlement`. */
export function SuggestRemovalFooter({
  settlement,
  ownerName,
  warnings,
}: {
  settlement: Settlement;
  ownerName: string;
  warnings: string[];
}) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();

  async function sendSuggestion() {
    const result = await session.dispatch({
      type: 'suggestion.send',
      groupId: settlement.groupId,
      suggestionId: session.newId(),
      proposal: { kind: 'removeSettlement', targetId: settlement.id, baseUpdatedAt: settlement.updatedAt },
    });
    if (checkOutcome(result)) showToast({ text: t('settle.detail.requestSent', { name: ownerName }) });
  }

  return (
    <ConfirmFooter
      destructive={false}
      icon="chatbubble-ellipses-outline"
      label={t('settle.detail.askToRemove')}
      title={t('settle.detail.askTitle', { name: ownerName })}
      body={t('settle.detail.askBody', { name: ownerName })}
      stops={warnings}
      confirmLabel={t('settle.detail.sendRequest')}
      onConfirm={sendSuggestion}
    />
  );
}
