import { fieldsOf } from '@/core/model/expense';
import { equalShares } from '@/core/split/shares';
import { newId } from '@/dev/scenario/person';
import { buildDeleteCommand } from './expenseCommands';

/** Builds a proposal of `kind` for the current version of `row`. */
export const buildProposal = (kind, row) => ({ kind, targetId: row.id, baseUpdatedAt: row.updatedAt });

/** Returns the fields of `expense` with `patch` applied and the amount split equally among the same people. */
function patchExpenseFields(expense, patch) {
  const participantIds = expense.shares.map((share) => share.participantId);
  const shares = equalShares(patch.amountMinor ?? expense.amountMinor, participantIds);
  return { ...fieldsOf(expense), shares, ...patch };
}

export const buildEditProposal = (expense, patch) => ({
  ...buildProposal('editExpense', expense),
  fields: patchExpenseFields(expense, patch),
});

/** Sends `proposal` as `sender` and resolves to the id of the suggestion. */
export async function sendSuggestion(sender, group, proposal) {
  const suggestionId = newId();
  await sender.run({ type: 'suggestion.send', groupId: group.id, suggestionId, proposal });
  return suggestionId;
}

const getVersion = ({ groupId, id, updatedAt }) => ({ groupId, expenseId: id, baseUpdatedAt: updatedAt });

export const editAsOwner = (owner, expense, patch) =>
  owner.run({ type: 'expense.edit', ...getVersion(expense), fields: patchExpenseFields(expense, patch) });

export const deleteAsOwner = (owner, expense) => owner.run(buildDeleteCommand(expense));
