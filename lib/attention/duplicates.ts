import type { CommandOf } from '@/core/ledger/commands';
import type { Settlement } from '@/core/model/settlement';
import type { Payment } from '@/core/settlements/commands';
import { isSamePayment } from '@/core/settlements/payments';
import type { Ledger } from '@/lib/sync/ledger';

type AddPayments = CommandOf<'settlement.add'>;

type KnownSettlements = Pick<Ledger, 'settlements' | 'pendingIds'> | undefined;

/** Returns the confirmed settlements like `payment` that were recorded after its sender last synced. */
export function listMatchingSettlements(
  { fields, syncedSeq = 0 }: Payment,
  ledger: KnownSettlements,
): Settlement[] {
  if (!ledger) return [];
  return ledger.settlements.filter(
    (settlement) =>
      settlement.seq > syncedSeq &&
      !ledger.pendingIds.has(settlement.id) &&
      isSamePayment(settlement, fields),
  );
}

/**
 * Returns the payments for which `command` was refused with `possibleDuplicate`. For a command with several
 * payments it is empty until `ledger` has received the matching settlement.
 */
export function listSuspectedPayments({ payments }: AddPayments, ledger: KnownSettlements): Payment[] {
  if (payments.length === 1) return payments;
  return payments.filter((payment, index) => {
    const preceding = payments.slice(0, index).filter(({ fields }) => isSamePayment(fields, payment.fields));
    const matchCount = listMatchingSettlements(payment, ledger).length + preceding.length;
    return payment.alikeSeen !== null && matchCount > payment.alikeSeen;
  });
}

/** Returns `command` without `suspected`, for payments that had already been recorded. */
export const omitPayments = (command: AddPayments, suspected: readonly Payment[]): AddPayments => ({
  ...command,
  payments: command.payments.filter((payment) => !suspected.includes(payment)),
});

/** Returns `command` with the duplicate check disabled for `suspected`. */
export const confirmPayments = (command: AddPayments, suspected: readonly Payment[]): AddPayments => ({
  ...command,
  payments: command.payments.map((payment) =>
    suspected.includes(payment) ? { ...payment, alikeSeen: null } : payment,
  ),
});
