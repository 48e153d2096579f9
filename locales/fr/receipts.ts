import type { Texts } from '../en';

export const receipts: Texts['receipts'] = {};
