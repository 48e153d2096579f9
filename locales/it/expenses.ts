import type { Texts } from '../en';

export const expenses: Texts['expenses'] = {};
