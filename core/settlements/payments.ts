import type { Transfer } from '@/core/balances/transfers';
import { LIMITS } from '@/core/limits';
import type { Group } from '@/core/model/group';
import type { Settlement, SettlementFields } from '@/core/model/settlement';
import { netOf } from '@/core/people/roster';
import type { Payment } from './commands';

/** The settlements of a group that were on the sender's device when they decided to pay. */
export interface SyncSnapshot {
  /** The last group `seq` confirmed by the server. */
  syncedSeq: number;
  /** Includes pending settlements. Confirmed ones may be missing. */
  settlements: readonly Settlement[];
}

export const findTransfer = (
  group: Pick<Group, 'transfers'>,
  payerId: string,
  payeeId: string,
): Transfer | undefined => group.transfers.find(({ from, to }) => from === payerId && to === payeeId);

export const isSamePayment = (a: SettlementFields, b: SettlementFields): boolean =>
  a.fromParticipantId === b.fromParticipantId &&
  a.toParticipantId === b.toParticipantId &&
  a.amountMinor === b.amountMinor;

/** Splits `fields` into parts of at most `LIMITS.amountMinor`, which an accumulated debt can exceed. */
function splitAtAmountLimit(fields: SettlementFields): SettlementFields[] {
  const parts: SettlementFields[] = [];
  for (let remainder = fields.amountMinor; remainder > 0; remainder -= LIMITS.amountMinor) {
    parts.push({ ...fields, amountMinor: Math.min(remainder, LIMITS.amountMinor) });
  }
  return parts;
}

/** Builds the payments of a `settlement.add` command, with the duplicate check relative to `snapshot`. */
export function buildPayments(
  fieldsList: readonly SettlementFields[],
  { syncedSeq, settlements }: SyncSnapshot,
  createId: () => string,
): Payment[] {
  const pending = settlements.filter(({ seq }) => seq > syncedSeq);
  return fieldsList.flatMap(splitAtAmountLimit).map((fields, index, parts) => {
    const preceding = [...pending, ...parts.slice(0, index)];
    const alikeSeen = preceding.filter((other) => isSamePayment(other, fields)).length;
    return { settlementId: createId(), fields, syncedSeq, alikeSeen };
  });
}

export interface Overpayment {
  /** `payer`: the amount exceeds the payer's debt. `payee`: it exceeds the payee's credit. */
  side: 'payer' | 'payee';
  participantId: string;
  excessMinor: number;
}

/** Returns by how much `payment` exceeds the payer's debt or else the payee's credit; null if it exceeds neither. */
export function findOverpayment(group: Pick<Group, 'nets'>, payment: Transfer): Overpayment | null {
  const overDebt = payment.amountMinor - Math.max(0, -netOf(group, payment.from));
  if (overDebt > 0) return { side: 'payer', participantId: payment.from, excessMinor: overDebt };
  const overCredit = payment.amountMinor - Math.max(0, netOf(group, payment.to));
  return overCredit > 0 ? { side: 'payee', participantId: payment.to, excessMinor: overCredit } : null;
}
