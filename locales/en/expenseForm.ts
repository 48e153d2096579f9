export const expenseForm = {};
