import type { Feature } from '@/functions/src/feature';

export const billingRun: Feature = {};
