import type { Texts } from '../en';

export const push: Texts['push'] = {};
