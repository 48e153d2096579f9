import type { Texts } from '../en';

export const expenseForm: Texts['expenseForm'] = {};
