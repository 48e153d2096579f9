import type { Texts } from '../en';

export const auth: Texts['auth'] = {};
