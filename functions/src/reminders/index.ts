import type { Day } from '@/core/days/day';
import { dayAt } from '@/core/days/zone';
import { hasAccess, participantOf, personOf } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { sendReminder } from '@/core/reminders/api';
import { findTransfer } from '@/core/settlements/payments';
import { loadUser } from '../account/user';
import { deleteAll } from '../db/bulk';
import { transact } from '../db/transact';
import { serve, type Feature } from '../feature';
import { loadGroupAsMember } from '../groups/membership';
import { changeGroup } from '../ledger/change';

/** `reminders/{debtorId}:{creditorId}`, readable by the server only: the rate limit of one debt. */
interface Reminder {
  groupId: string;
  lastSentOn: Day;
}

const serveSendReminder = serve(sendReminder, (server, { userId }, { groupId, debtorId }) =>
  transact(server.db, async (work) => {
    const user = await loadUser(work, userId);
    const group = await loadGroupAsMember(work, groupId, userId);
    const creditor = participantOf(group, userId) ?? refuse('notMember');
    const debt = findTransfer(group, debtorId, creditor.id) ?? refuse('conflict');
    const debtor = personOf(group, debtorId);
    if (!debtor || !hasAccess(debtor)) refuse('personUnavailable');

    const path = `reminders/${debtorId}:${creditor.id}`;
    const today = dayAt(server.now(), group.timeZone);
    if ((await work.get<Reminder>(path))?.lastSentOn === today) refuse('alreadyReminded');
    work.set<Reminder>(path, { groupId, lastSentOn: today });
    await changeGroup({ server, work, user }, groupId, (draft) =>
      draft.log(debtorId, { type: 'reminder.sent', debt }),
    );
    return null;
  }),
);

export const reminders: Feature = {
  endpoints: [serveSendReminder],
  eraseGroup: ({ db }, groupId) =>
    deleteAll(db, { collection: 'reminders', where: [['groupId', '==', groupId]] }),
};
