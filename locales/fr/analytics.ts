import type { Texts } from '../en';

export const analytics: Texts['analytics'] = {};
