import type { Participant } from '@/core/model/group';
import { PAYMENT_METHODS, type PaymentMethod, type SettlementFields } from '@/core/model/settlement';
import { hasAccess } from '@/core/people/roster';

export const PAYMENT_APPS = ['paypal', 'revolut', 'satispay'] as const;
export type PaymentApp = (typeof PAYMENT_APPS)[number];

export const isPaymentApp = (method: PaymentMethod): method is PaymentApp =>
  PAYMENT_APPS.some((app) => app === method);

/** Returns every method if `payer` and `payee` both have access to the group, and otherwise IBAN and cash. */
export function getAllowedMethods(payer: Participant, payee: Participant): readonly PaymentMethod[] {
  if (hasAccess(payer) && hasAccess(payee)) return PAYMENT_METHODS;
  return PAYMENT_METHODS.filter((method) => !isPaymentApp(method));
}

/** Returns the method that `payer` last used to pay `payee`, or cash. `settlements` is sorted newest first. */
export function getDefaultMethod(
  settlements: readonly SettlementFields[],
  payer: Participant,
  payee: Participant,
): PaymentMethod {
  const latest = settlements.find(
    ({ fromParticipantId, toParticipantId }) =>
      fromParticipantId === payer.id && toParticipantId === payee.id,
  );
  return latest && getAllowedMethods(payer, payee).includes(latest.method) ? latest.method : 'cash';
}
