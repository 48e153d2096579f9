import type { CommandOf } from '@/core/ledger/commands';
import type { Payment } from '@/core/settlements/commands';
import { isSamePayment } from '@/core/settlements/payments';
import type { Ledger } from '@/lib/sync/ledger';

type AddPayments = CommandOf<'settlement.add'>;

/**
 * Returns the payments for which `command` was refused with `possibleDuplicate`. For a command with several
 * payments it is empty until `ledger` has received the matching settlement.
 */
export function listSuspectedPayments(
  { payments }: AddPayments,
  ledger: Pick<Ledger, 'settlements' | 'pendingIds'> | undefined,
): Payment[] {
  if (payments.length === 1) return payments;
  return payments.filter(({ fields, syncedSeq = 0, alikeSeen }, index) => {
    const confirmed = (ledger?.settlements ?? []).filter(
      ({ id, seq }) => seq > syncedSeq && !ledger?.pendingIds.has(id),
    );
    const preceding = [...confirmed, ...payments.slice(0, index).map((payment) => payment.fields)];
    return alikeSeen !== null && preceding.filter((other) => isSamePayment(other, fields)).length > alikeSeen;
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
