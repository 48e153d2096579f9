import type { GroupCommand } from '@/core/ledger/commands';
import { newId } from '../scenario/person';
import type { Demo } from './groups';

/** Adds today's entries by Giulia's flatmates, and one open suggestion for her to answer. */
export async function seedRecentActivity({ giulia, marco, lea, flat }: Demo): Promise<void> {
  const purchase = { title: 'Wine', category: 'food', amountMinor: 2400 } as const;
  const { id: targetId, updatedAt: baseUpdatedAt } = await flat.addExpense(giulia, purchase);
  const fields = flat.expenseFields(giulia, { ...purchase, among: [giulia, marco, 'Pablo'] });
  await lea.run<GroupCommand>({
    type: 'suggestion.send',
    groupId: flat.id,
    suggestionId: newId(),
    proposal: { kind: 'editExpense', targetId, baseUpdatedAt, fields },
  });
  await flat.pay(lea, lea, marco, 5000);
  await flat.addExpense(marco, { title: 'Dish soap and sponges', amountMinor: 760 });
}
