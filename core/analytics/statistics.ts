import { sum } from '@/core/collections';

/** Returns the mean of the non-empty `amounts`, rounded to a minor unit. */
export const getMean = (amounts: readonly number[]): number => Math.round(sum(amounts) / amounts.length);

/** Returns the middle value of `amounts`, or the larger of the two middle values. */
export const getUpperMedian = (amounts: readonly number[]): number =>
  [...amounts].sort((a, b) => a - b)[Math.floor(amounts.length / 2)] ?? 0;
