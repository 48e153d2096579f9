import { fetchGroupPayouts } from '@/core/payouts/api';
import { unwrap } from '@/dev/scenario/person';

/** Creates a group with a creator, a member and the external person Pablo, and an account outside it. */
export async function createFlat(world) {
  const [creator, member, outsider] = await Promise.all(
    ['Anna', 'Bruno', 'Olga'].map((name) => world.person(name)),
  );
  const group = await world.group(creator, { members: [member], externals: ['Pablo'] });
  return { creator, member, outsider, group };
}

/** Returns the payout details of `person` that the server gives to `caller`. Throws if it refuses. */
export async function fetchPayoutDetails(caller, group, person) {
  const participantId = group.idOf(person);
  const result = await caller.call(fetchGroupPayouts, { groupId: group.id, participantIds: [participantId] });
  return unwrap(result)[participantId]?.details;
}
