import type { Texts } from '../en';

export const subscriptions: Texts['subscriptions'] = {};
