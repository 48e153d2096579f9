import type { CommandOf } from '@/core/ledger/commands';
import { fieldsOf, type Expense } from '@/core/model/expense';

/** Returns the command that changes only the receipt of `expense`; null removes it. */
export const buildReceiptEdit = (expense: Expense, receiptKey: string | null): CommandOf<'expense.edit'> => ({
  type: 'expense.edit',
  groupId: expense.groupId,
  expenseId: expense.id,
  baseUpdatedAt: expense.updatedAt,
  fields: { ...fieldsOf(expense), receiptKey },
});
