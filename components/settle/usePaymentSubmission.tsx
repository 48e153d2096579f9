import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '@/components/common/useLeaveGuard';
import { useOutcome } from '@/components/common/useOutcome';
import { Button } from '@/components/ui/Button';
import type { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SettlementFields } from '@/core/model/settlement';
import type { Payment } from '@/core/settlements/commands';
import { buildPayments } from '@/core/settlements/payments';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';
import { getSyncSnapshot, useRecordPayments } from './useRecordPayments';

export type Prompt = ComponentProps<typeof ConfirmSheet>;

/**
 * Saves a payment form and closes it. If a matching payment has arrived since the form opened, nothing is saved
 * and `duplicatePrompt` holds the question to show. `replaces` is the id of the outbox item being corrected.
 */
export function usePaymentSubmission(ledger: Ledger, isChanged: boolean, replaces?: string) {
  const { t } = useTranslation();
  const { newId } = useSession();
  const checkOutcome = useOutcome();
  const recordPayments = useRecordPayments(ledger.group.id);
  const leaveGuard = useLeaveGuard(isChanged);
  const [initialSnapshot] = useState(() => getSyncSnapshot(ledger));
  const [submittedLedger, setSubmittedLedger] = useState<Ledger | null>(null);
  const [suspectedDuplicates, setSuspectedDuplicates] = useState<Payment[] | null>(null);

  async function savePayments(payments: Payment[]) {
    if (submittedLedger) return;
    setSubmittedLedger(ledger);
    const result = await recordPayments(payments, replaces);
    const isDuplicate = !result.ok && result.error.code === 'possibleDuplicate';
    setSuspectedDuplicates(isDuplicate ? payments : null);
    if (!isDuplicate && checkOutcome(result)) leaveGuard.leave();
    else setSubmittedLedger(null);
  }

  const duplicatePrompt: Prompt | null = suspectedDuplicates && {
    icon: 'copy-outline',
    destructive: false,
    title: t('settle.duplicate.title'),
    body: t('refusals.possibleDuplicate'),
    confirmLabel: t('settle.duplicate.same'),
    onConfirm() {
      setSuspectedDuplicates(null);
      leaveGuard.leave();
    },
    onClose: () => setSuspectedDuplicates(null),
    children: (
      <Button
        variant="outline"
        label={t('settle.duplicate.another')}
        onPress={() => savePayments(suspectedDuplicates.map((payment) => ({ ...payment, alikeSeen: null })))}
        className="mt-2"
      />
    ),
  };

  return {
    /** The group without this form's own payment, so that its previews stay unchanged while it closes. */
    group: (submittedLedger ?? ledger).group,
    submitPayments: (fieldsList: readonly SettlementFields[]) =>
      savePayments(buildPayments(fieldsList, initialSnapshot, newId)),
    duplicatePrompt,
    leavePrompt: leaveGuard.prompt,
  };
}
