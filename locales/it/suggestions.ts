import type { Texts } from '../en';

export const suggestions: Texts['suggestions'] = {};
