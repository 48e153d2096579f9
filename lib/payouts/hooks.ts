import { useStore } from 'zustand';
import type { Participant } from '@/core/model/group';
import type { PayoutDetails } from '@/core/payouts/details';
import { useOutbox, useSession, useUser } from '@/lib/session/hooks';
import { getOwnReference, getParticipantReference, selectPayoutDetails } from './cache';

/**
 * Returns the payout details of `person`, or of the signed-in account if it is omitted. Returns undefined while
 * this device lacks the current version, so an outdated IBAN is never shown.
 */
export function usePayoutDetails(person?: Participant): PayoutDetails | undefined {
  const user = useUser();
  const cache = useStore(useSession().payouts.cache);
  const outboxItems = useOutbox();
  const isOtherPerson = person !== undefined && person.userId !== user.id;
  const reference = isOtherPerson ? getParticipantReference(person) : getOwnReference(user);
  return selectPayoutDetails(cache, outboxItems, reference);
}
