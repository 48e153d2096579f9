import type { Activity, ActivityEvent } from '@/core/model/activity';
import type { ExpenseFields } from '@/core/model/expense';
import type { Consequence } from '../feature';
import { getReceiptId } from './record';

const hashReceiptKey = (fields: ExpenseFields): ExpenseFields => ({
  ...fields,
  receiptKey: fields.receiptKey === null ? null : getReceiptId(fields.receiptKey),
});

function hashEventKeys(event: ActivityEvent): ActivityEvent {
  switch (event.type) {
    case 'expense.added':
    case 'expense.restored':
      return { ...event, after: hashReceiptKey(event.after) };
    case 'expense.edited':
      return { ...event, before: hashReceiptKey(event.before), after: hashReceiptKey(event.after) };
    case 'expense.deleted':
      return { ...event, before: hashReceiptKey(event.before) };
    default:
      return event;
  }
}

/**
 * Replaces each `receiptKey` in new activity entries with its hash. The entries persist after account deletion,
 * and a media store's key can contain the uploader's id. The history only compares keys.
 */
export const hashActivityKeys: Consequence = ({ work }, { activity }) => {
  for (const entry of activity) {
    work.set<Activity>(`activity/${entry.id}`, { ...entry, event: hashEventKeys(entry.event) });
  }
};
