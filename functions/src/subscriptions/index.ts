import type { Feature } from '../feature';

export const subscriptions: Feature = {};
