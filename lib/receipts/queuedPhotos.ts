import type { AnyCommand } from '@/core/api/command';
import { groupBy } from '@/core/collections';
import type { CommandOf } from '@/core/ledger/commands';
import { isLocalKey } from '@/core/receipts/keys';
import type { OutboxItem } from '@/lib/outbox/item';

type ExpenseCommand = CommandOf<'expense.add' | 'expense.edit' | 'expense.restore' | 'expense.delete'>;

const isExpenseCommand = (command: AnyCommand): command is ExpenseCommand =>
  command.type.startsWith('expense.');

const getExpenseId = ({ command }: OutboxItem) => (isExpenseCommand(command) ? command.expenseId : null);

/** Returns the receipt key in the command of `item`, or null if it has none. */
export const getReceiptKey = ({ command }: OutboxItem): string | null =>
  isExpenseCommand(command) && 'fields' in command ? command.fields.receiptKey : null;

export function hasLocalPhoto(item: OutboxItem): boolean {
  const key = getReceiptKey(item);
  return key !== null && isLocalKey(key);
}

/** Returns the command of `item` with its receipt key replaced by `receiptKey`. */
export function replaceReceiptKey({ command }: OutboxItem, receiptKey: string | null): AnyCommand {
  if (!isExpenseCommand(command) || !('fields' in command)) return command;
  const replaced: ExpenseCommand = { ...command, fields: { ...command.fields, receiptKey } };
  return replaced;
}

/** Returns the last of `items` that changes the same expense as `item`. */
export const findLatestChange = (items: readonly OutboxItem[], item: OutboxItem): OutboxItem =>
  items.findLast((other) => getExpenseId(other) === getExpenseId(item)) ?? item;

/** A photo that has to be uploaded before its commands can be sent. */
export interface QueuedPhoto {
  localKey: string;
  /** The first item that carries it. This one is parked if the upload fails, which blocks the others. */
  item: OutboxItem;
}

export function listQueuedPhotos(items: readonly OutboxItem[]): QueuedPhoto[] {
  return [...groupBy(items.filter(hasLocalPhoto), getReceiptKey)].flatMap(([localKey, [item]]) =>
    localKey && item ? [{ localKey, item }] : [],
  );
}

/** Whether a later command in `items` removes or replaces the photo, or deletes its expense. */
export const isSuperseded = ({ localKey, item }: QueuedPhoto, items: readonly OutboxItem[]): boolean =>
  getReceiptKey(findLatestChange(items, item)) !== localKey;
