import { z } from 'zod';
import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import { LIMITS } from '@/core/limits';
import { idSchema } from '@/core/model/fields';
import { settlementFieldsSchema, type Settlement, type SettlementFields } from '@/core/model/settlement';
import { isExternal, listAliasIds } from '@/core/people/roster';
import { refuse } from '@/core/refusal';
import { dropSuggestionsOf } from '@/core/suggestions/cleanup';
import { isPaymentApp } from './methods';

const paymentSchema = z.strictObject({
  settlementId: idSchema,
  fields: settlementFieldsSchema,
  /** The last confirmed group `seq` on the sender's device. Settlements up to it are never duplicates. */
  syncedSeq: z.int().min(0).optional(),
  /**
   * The number of settlements after `syncedSeq` with the same payer, payee and amount that the sender's device had.
   * Null skips the duplicate check.
   */
  alikeSeen: z.int().min(0).nullable(),
});
export type Payment = z.infer<typeof paymentSchema>;

/** Returns the settlements with the payer, payee and amount of `fields`, including those from before a takeover. */
function listEqualSettlements(draft: Draft, fields: SettlementFields): Settlement[] {
  const { amountMinor } = fields;
  return listAliasIds(draft.group, fields.fromParticipantId).flatMap((fromParticipantId) =>
    listAliasIds(draft.group, fields.toParticipantId).flatMap((toParticipantId) =>
      draft.list('settlements', { fromParticipantId, toParticipantId, amountMinor }),
    ),
  );
}

function addSettlement(draft: Draft, { settlementId, fields, syncedSeq = 0, alikeSeen }: Payment): void {
  const payer = draft.person(fields.fromParticipantId);
  const payee = draft.person(fields.toParticipantId);
  if (payer.id === payee.id) refuse('invalid');
  if (isPaymentApp(fields.method) && [payer, payee].some(isExternal)) refuse('methodUnavailable');

  const after = { ...fields, fromParticipantId: payer.id, toParticipantId: payee.id };
  if (alikeSeen !== null) {
    const matchCount = listEqualSettlements(draft, after).filter(({ seq }) => seq > syncedSeq).length;
    if (matchCount > alikeSeen) refuse('possibleDuplicate');
  }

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
      for (const payment of command.payments) addSettlement(draft, payment);
    },
  ),

  groupCommand('settlement.delete', { settlementId: idSchema }, (draft, { settlementId }) =>
    deleteSettlement(draft, draft.owned('settlements', settlementId)),
  ),
] as const;
