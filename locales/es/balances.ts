import type { Texts } from '../en';

export const balances: Texts['balances'] = {};
