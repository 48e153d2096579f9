import { z } from 'zod';
import { expenseFieldsSchema } from './expense';
import { idSchema, timeSchema } from './fields';
import type { RowMeta } from './rows';

const about = { targetId: idSchema, baseUpdatedAt: timeSchema };

/** What one member asks of a document's owner. */
export const proposalSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('editExpense'), ...about, fields: expenseFieldsSchema }),
  z.strictObject({ kind: z.literal('removeExpense'), ...about }),
  z.strictObject({ kind: z.literal('removeSettlement'), ...about }),
  z.strictObject({ kind: z.literal('leaveSubscription'), ...about }),
  z.strictObject({ kind: z.literal('claimPerson'), targetId: idSchema }),
]);
export type Proposal = z.infer<typeof proposalSchema>;

/** Accepting or withdrawing deletes it. A declined one stays until its sender withdraws it. */
export interface Suggestion extends RowMeta {
  proposal: Proposal;
  status: 'open' | 'declined';
}
