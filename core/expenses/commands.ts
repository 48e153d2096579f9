import { groupCommand } from '@/core/ledger/define';
import type { Draft } from '@/core/ledger/draft';
import { expenseFieldsSchema, fieldsOf, type Expense, type ExpenseFields } from '@/core/model/expense';
import { idSchema, timeSchema } from '@/core/model/fields';
import { isLive } from '@/core/model/rows';
import { resolveExpense } from '@/core/people/resolve';
import { refuse } from '@/core/refusal';
import { convertToExactAmounts, portionsOf, splitShares } from '@/core/split/shares';
import { dropSuggestionsOf } from '@/core/suggestions/cleanup';

/**
 * The fields as they are stored, once the split is known to be right. People who have become inactive
 * are accepted: an expense queued offline was real when it was made.
 */
export function checkedFields(draft: Draft, fields: ExpenseFields, before?: ExpenseFields): ExpenseFields {
  draft.person(fields.payerParticipantId);
  for (const share of fields.shares) draft.person(share.participantId);
  // A takeover changes list order, so a split that an edit leaves alone keeps its cents where they are.
  if (!(before && sameSplit(before, fields)) && !followsSplitRule(draft, fields)) refuse('unbalanced');
  return resolveExpense(draft.group, fields);
}

type Split = Pick<ExpenseFields, 'amountMinor' | 'splitMode' | 'shares'>;

const splitKey = ({ amountMinor, splitMode, shares }: Split) =>
  [
    amountMinor,
    splitMode,
    ...shares.map((s) => `${s.participantId} ${s.shareUnits} ${s.amountMinor}`).sort(),
  ].join();

const sameSplit = (a: Split, b: Split) => splitKey(a) === splitKey(b);

function followsSplitRule({ group }: Draft, fields: Split): boolean {
  const portions = new Map(portionsOf(fields).map((portion) => [portion.participantId, portion]));
  const inListOrder = group.people.flatMap(({ id }) => portions.get(id) ?? []);
  const split = splitShares(fields.amountMinor, fields.splitMode, inListOrder);
  return split.ok && sameSplit(fields, { ...fields, shares: split.value });
}

export function editExpense(draft: Draft, expense: Expense, fields: ExpenseFields): void {
  const after = checkedFields(draft, fields, expense);
  if (after.receiptKey !== null && after.receiptKey !== expense.receiptKey) draft.requirePlan('receipts');
  draft.replace('expenses', { ...expense, ...after });
  draft.log(expense.id, { type: 'expense.edited', before: fieldsOf(expense), after });
}

export function deleteExpense(draft: Draft, expense: Expense): void {
  draft.remove('expenses', expense);
  dropSuggestionsOf(draft, expense.id);
  draft.log(expense.id, { type: 'expense.deleted', before: fieldsOf(expense) });
}

/** Matches the ids that billing reserves. An added expense with such an id would block that cycle. */
const BILLED_ID_PATTERN = /_\d{4}-\d{2}-\d{2}$/;

const filled = { expenseId: idSchema, fields: expenseFieldsSchema };

export const expenseCommands = [
  groupCommand('expense.add', filled, (draft, { expenseId, fields }) => {
    if (BILLED_ID_PATTERN.test(expenseId)) refuse('invalid');
    const after = checkedFields(draft, fields);
    draft.requirePlan('expenses');
    if (after.receiptKey !== null) draft.requirePlan('receipts');
    draft.create('expenses', expenseId, { ...after, subscriptionId: null });
    draft.log(expenseId, { type: 'expense.added', after });
  }),

  groupCommand('expense.edit', { ...filled, baseUpdatedAt: timeSchema }, (draft, command) =>
    editExpense(draft, draft.owned('expenses', command.expenseId, command.baseUpdatedAt), command.fields),
  ),

  groupCommand('expense.delete', { expenseId: idSchema, baseUpdatedAt: timeSchema }, (draft, command) =>
    deleteExpense(draft, draft.owned('expenses', command.expenseId, command.baseUpdatedAt)),
  ),

  // Undoes a delete. The tombstone has no content, so the command brings it back.
  groupCommand('expense.restore', { ...filled, subscriptionId: idSchema.nullable() }, (draft, command) => {
    const { expenseId, subscriptionId, fields } = command;
    const tombstone = draft.stored('expenses', expenseId) ?? refuse('notFound');
    draft.requireOwner(tombstone);
    if (isLive(tombstone)) refuse('conflict');
    if (subscriptionId !== null && !expenseId.startsWith(`${subscriptionId}_`)) refuse('invalid');

    const { deleted: _, ...meta } = tombstone;
    const after = checkedFields(
      draft,
      followsSplitRule(draft, fields) ? fields : convertToExactAmounts(fields),
    );
    draft.replace('expenses', { ...meta, ...after, subscriptionId });
    draft.log(expenseId, { type: 'expense.restored', after });
  }),
] as const;
