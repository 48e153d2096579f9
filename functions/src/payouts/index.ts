import type { Feature } from '../feature';

export const payouts: Feature = {};
