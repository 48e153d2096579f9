import type { Texts } from '../en';

export const attention: Texts['attention'] = {};
