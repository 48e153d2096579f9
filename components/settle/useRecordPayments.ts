import { useTranslation } from 'react-i18next';
import { useOutcome } from '@/components/common/useOutcome';
import { playSuccessHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/Toast';
import { isSettled } from '@/core/balances/nets';
import type { Payment } from '@/core/settlements/commands';
import type { SyncSnapshot } from '@/core/settlements/payments';
import { getConfirmedSeq } from '@/lib/activity/sync';
import type { Queued } from '@/lib/session/dispatch';
import { useSession } from '@/lib/session/hooks';
import type { Ledger } from '@/lib/sync/ledger';

export function getSyncSnapshot(ledger: Ledger): SyncSnapshot {
  return { syncedSeq: getConfirmedSeq(ledger), settlements: ledger.settlements };
}

/**
 * Returns a function that queues `payments` and confirms them with a haptic and a toast with Undo. `replaces` is
 * the id of the refused outbox item that they correct. The caller handles a refusal.
 */
export function useRecordPayments(groupId: string) {
  const { t } = useTranslation();
  const session = useSession();
  const showToast = useToast();
  const checkOutcome = useOutcome();

  async function undoPayments(payments: readonly Payment[]) {
    for (const { settlementId } of payments) {
      if (!checkOutcome(await session.dispatch({ type: 'settlement.delete', groupId, settlementId }))) return;
    }
    showToast({ text: t('balances.undone', { count: payments.length }) });
  }

  return async function recordPayments(payments: Payment[], replaces?: string): Queued {
    const result = await session.dispatch({ type: 'settlement.add', groupId, payments }, { replaces });
    if (!result.ok) return result;

    const group = session.ledgers.get(groupId)?.group;
    const textKey = group && isSettled(group) ? 'balances.recordedAndSettled' : 'balances.recorded';
    playSuccessHaptic();
    showToast({
      text: t(textKey, { count: payments.length }),
      action: { label: t('common.undo'), onPress: () => void undoPayments(payments) },
    });
    return result;
  };
}
