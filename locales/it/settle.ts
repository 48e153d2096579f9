import type { Texts } from '../en';

export const settle: Texts['settle'] = {};
