import { z } from 'zod';
import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import { LIMITS } from '@/core/limits';
import { idSchema } from '@/core/model/fields';
import { settlementFieldsSchema, type Settlement, type SettlementFields } from '@/core/model/settlement';
import { refuse } from '@/core/refusal';
import { dropSuggestionsOf } from '@/core/suggestions/cleanup';

const paymentSchema = z.strictObject({
  settlementId: idSchema,
  fields: settlementFieldsSchema,
  /** How many payments with these people and this amount the sender saw; null once they say it is another. */
  alikeSeen: z.int().min(0).nullable(),
});

function record(draft: Draft, { settlementId, fields, alikeSeen }: z.infer<typeof paymentSchema>): void {
  const from = draft.person(fields.fromParticipantId);
  const to = draft.person(fields.toParticipantId);
  if (from.id === to.id) refuse('invalid');
  const byApp = fields.method !== 'cash' && fields.method !== 'iban';
  if (byApp && [from, to].some((person) => person.userId === null && !person.former))
    refuse('methodUnavailable');

  const alike = { fromParticipantId: from.id, toParticipantId: to.id, amountMinor: fields.amountMinor };
  if (alikeSeen !== null && draft.list('settlements', alike).length > alikeSeen) refuse('possibleDuplicate');

  const after = { ...fields, ...alike };
  draft.create('settlements', settlementId, after);
  draft.log(settlementId, { type: 'settlement.added', after });
}

export function deleteSettlement(draft: Draft, settlement: Settlement): void {
  const { fromParticipantId, toParticipantId, amountMinor, method, date } = settlement;
  const before: SettlementFields = { fromParticipantId, toParticipantId, amountMinor, method, date };
  draft.remove('settlements', settlement);
  dropSuggestionsOf(draft, settlement.id);
  draft.log(settlement.id, { type: 'settlement.deleted', before });
}

export const settlementCommands = [
  groupCommand(
    'settlement.add',
    { payments: z.array(paymentSchema).min(1).max(LIMITS.people) },
    (draft, command) => {
      for (const payment of command.payments) record(draft, payment);
    },
  ),

  groupCommand('settlement.delete', { settlementId: idSchema }, (draft, { settlementId }) =>
    deleteSettlement(draft, draft.owned('settlements', settlementId)),
  ),
] as const;
