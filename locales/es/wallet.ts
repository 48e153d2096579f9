import type { Texts } from '../en';

export const wallet: Texts['wallet'] = {};
