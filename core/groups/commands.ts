import { z } from 'zod';
import { isSettled } from '@/core/balances/nets';
import { groupCommand } from '@/core/ledger/define';
import { LIMITS } from '@/core/limits';
import { idSchema, personNameSchema, timeZoneSchema } from '@/core/model/fields';
import { groupFieldsSchema, type Group } from '@/core/model/group';
import { addExternal, admitActor, closeGroup } from '@/core/people/membership';
import { refuse } from '@/core/refusal';

/** Amounts are never revalued, so the currency is fixed by the first one. */
export const isCurrencyFixed = ({ heads }: Group): boolean =>
  heads.expenses + heads.settlements + heads.subscriptions > 0;

export const groupCommands = [
  groupCommand(
    'group.create',
    {
      fields: groupFieldsSchema,
      timeZone: timeZoneSchema,
      /** The id of the creator's own participant. */
      participantId: idSchema,
      externals: z.array(z.strictObject({ id: idSchema, name: personNameSchema })).max(LIMITS.people),
    },
    (draft, { groupId, fields, participantId, externals }) => {
      admitActor(draft, participantId);
      for (const { id, name } of externals) addExternal(draft, id, name);
      draft.update({ inviteCode: draft.occasion.newInviteCode() });
      draft.log(groupId, { type: 'group.created', after: fields });
    },
  ),

  groupCommand('group.edit', { fields: groupFieldsSchema }, (draft, { groupId, fields }) => {
    draft.requireCreator();
    const { name, icon, currency } = draft.group;
    if (fields.currency !== currency && isCurrencyFixed(draft.group)) refuse('currencyFixed');
    draft.update(fields);
    draft.log(groupId, { type: 'group.edited', before: { name, icon, currency }, after: fields });
  }),

  groupCommand('group.renewCode', {}, (draft, { groupId }) => {
    draft.requireCreator();
    draft.update({ inviteCode: draft.occasion.newInviteCode() });
    draft.log(groupId, { type: 'group.codeRenewed' });
  }),

  groupCommand('group.delete', {}, (draft) => {
    draft.requireCreator();
    if (!isSettled(draft.group)) refuse('balanceNotZero');
    closeGroup(draft);
  }),
] as const;
