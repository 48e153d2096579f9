import { fieldsOf, type Expense } from '@/core/model/expense';

export const buildDeleteCommand = ({ id, groupId, updatedAt }: Expense) => ({
  type: 'expense.delete',
  groupId,
  expenseId: id,
  baseUpdatedAt: updatedAt,
});

export const buildRestoreCommand = (expense: Expense, receiptKey = expense.receiptKey) => ({
  type: 'expense.restore',
  groupId: expense.groupId,
  expenseId: expense.id,
  subscriptionId: null,
  fields: { ...fieldsOf(expense), receiptKey },
});
