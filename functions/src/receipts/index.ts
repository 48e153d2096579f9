import type { Feature } from '../feature';

export const receipts: Feature = {};
