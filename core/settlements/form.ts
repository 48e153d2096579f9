import type { Day } from '@/core/days/day';
import type { Group } from '@/core/model/group';
import { PAYMENT_METHODS, type PaymentMethod } from '@/core/model/settlement';
import { listedPeople, personOf } from '@/core/people/roster';
import { getAllowedMethods } from './methods';

type Roster = Pick<Group, 'people'>;
export type PartyField = 'fromParticipantId' | 'toParticipantId';

/** The "Record a payment" form without its amount. A party is null until it is chosen. */
export interface PaymentForm extends Record<PartyField, string | null> {
  method: PaymentMethod;
  date: Day;
}

/** Returns a cash payment by `myId`. The payee is preselected only in a group of two. */
export function createPaymentForm(group: Roster, myId: string, today: Day): PaymentForm {
  const [firstOther, secondOther] = listedPeople(group).filter(({ id }) => id !== myId);
  const toParticipantId = firstOther && !secondOther ? firstOther.id : null;
  return { fromParticipantId: myId, toParticipantId, method: 'cash', date: today };
}

export function getFormMethods(group: Roster, form: PaymentForm): readonly PaymentMethod[] {
  const payer = form.fromParticipantId && personOf(group, form.fromParticipantId);
  const payee = form.toParticipantId && personOf(group, form.toParticipantId);
  return payer && payee ? getAllowedMethods(payer, payee) : PAYMENT_METHODS;
}

/**
 * Sets `field` to `participantId`. Choosing the other party swaps the two, and a method that the new pair cannot
 * use is reset to cash.
 */
export function setParty(
  group: Roster,
  form: PaymentForm,
  field: PartyField,
  participantId: string,
): PaymentForm {
  const otherField = field === 'fromParticipantId' ? 'toParticipantId' : 'fromParticipantId';
  const updated = { ...form, [field]: participantId };
  if (form[otherField] === participantId) updated[otherField] = form[field];
  return getFormMethods(group, updated).includes(updated.method) ? updated : { ...updated, method: 'cash' };
}
