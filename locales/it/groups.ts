import type { Texts } from '../en';

export const groups: Texts['groups'] = {};
