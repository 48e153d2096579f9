import { isGroupCommand } from '@/core/ledger/commands';
import type { ExpenseFields } from '@/core/model/expense';
import type { OutboxItem } from '@/lib/outbox/item';

/** What was typed for an expense, an edit or a suggested edit that the server refused. */
export interface ParkedExpense {
  itemId: string;
  /** The group's currency when it was queued. */
  currency: string;
  fields: ExpenseFields;
  /** Set for an add. */
  newExpenseId?: string;
  /** Set for an edit: the version that it started from, and that version's fields. */
  baseUpdatedAt?: number;
  baseFields?: ExpenseFields;
}

/** Returns the content of `item`, or undefined unless it is parked and carries expense fields. */
export function getParkedExpense(item: OutboxItem | undefined): ParkedExpense | undefined {
  if (!item?.refusal || !item.currency || !isGroupCommand(item.command)) return undefined;

  const { command } = item;
  const common = { itemId: item.id, currency: item.currency, baseFields: getBaseFields(item) };
  if (command.type === 'expense.add')
    return { ...common, fields: command.fields, newExpenseId: command.expenseId };
  if (command.type === 'expense.edit')
    return { ...common, fields: command.fields, baseUpdatedAt: command.baseUpdatedAt };
  if (command.type === 'suggestion.send' && command.proposal.kind === 'editExpense')
    return { ...common, fields: command.proposal.fields, baseUpdatedAt: command.proposal.baseUpdatedAt };
  return undefined;
}

function getBaseFields({ about }: OutboxItem): ExpenseFields | undefined {
  const event = about?.event;
  if (event?.type === 'expense.edited') return event.before;
  if (event?.type === 'suggestion.sent' && event.target.kind === 'expenses') return event.target.fields;
  return undefined;
}

/** Returns the parked fields. An edit that did not change the photo gets `currentReceiptKey` instead of its stale key. */
export function getParkedFields(
  { fields, baseFields }: ParkedExpense,
  currentReceiptKey: string | null,
): ExpenseFields {
  return fields.receiptKey === baseFields?.receiptKey ? { ...fields, receiptKey: currentReceiptKey } : fields;
}
