import type { User } from '@/core/model/user';
import { saveExternalIban, saveOwnPayouts } from '@/core/payouts/api';
import { getNextPayoutVersion } from '@/core/payouts/details';
import { isExternal, listedPeople, participantOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { groupsOf } from '@/core/store/queries';
import { obey } from '../feature';
import { loadGroupAsMember } from '../groups/membership';
import { getExternalPayoutPath, sealIban, type ExternalPayout } from './storage';
import { publishPayoutVersion } from './versions';

export const handleSaveOwnPayouts = obey(saveOwnPayouts, async (scope, { details }, { at }) => {
  const { server, work, user } = scope;
  const path = `users/${user.id}`;
  const payoutVersion = getNextPayoutVersion(user.payoutVersion ?? 0, at);
  work.set<User>(path, { ...user, ...sealIban(server, path, details), payoutVersion });

  for (const group of await work.query(groupsOf(user.id))) {
    const participant = participantOf(group, user.id);
    if (participant) await publishPayoutVersion(scope, group, participant.id, payoutVersion);
  }
});

export const handleSaveExternalIban = obey(saveExternalIban, async (scope, command, { at }) => {
  const { server, work, user } = scope;
  const { groupId, participantId, account } = command;
  const group = await loadGroupAsMember(work, groupId, user.id);
  if (group.creatorId !== user.id) refuse('notCreator');
  const person = listedPeople(group).find(({ id }) => id === participantId) ?? refuse('personUnavailable');
  if (!isExternal(person)) refuse('notOwner');

  const path = getExternalPayoutPath(participantId);
  if (account.iban) work.set<ExternalPayout>(path, { groupId, ...sealIban(server, path, account) });
  else work.delete(path);
  await publishPayoutVersion(scope, group, participantId, getNextPayoutVersion(person.payoutVersion, at));
});
