import { compare, sum } from '@/core/collections';

const FNV_OFFSET_BASIS = 2_166_136_261;
const FNV_PRIME = 16_777_619;

interface Weight {
  participantId: string;
  weight: number;
}

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export const hashFnv1a = (text: string): number =>
  text
    .split('')
    .reduce((hash, unit) => Math.imul(hash ^ unit.charCodeAt(0), FNV_PRIME) >>> 0, FNV_OFFSET_BASIS);

/**
 * Splits the signed `total` by Spliit's rule: floor each share, then give the leftover units to the largest
 * remainders. Ties go by participant id, starting at the hash of `expenseId`, or at the first id without one.
 */
export function splitByLargestRemainder(
  total: number,
  weights: readonly Weight[],
  expenseId?: string | null,
) {
  const sortedWeights = [...weights].sort((a, b) => compare(a.participantId, b.participantId));
  const startIndex = expenseId ? hashFnv1a(expenseId) % weights.length : 0;
  const weightsInTieOrder = [...sortedWeights.slice(startIndex), ...sortedWeights.slice(0, startIndex)];

  const totalWeight = sum(weights.map(({ weight }) => weight));
  const quotas = weightsInTieOrder.map(({ participantId, weight }) => {
    const floor = Math.floor((total * weight) / totalWeight);
    return { participantId, floor, remainder: total * weight - floor * totalWeight };
  });
  const leftoverCount = total - sum(quotas.map(({ floor }) => floor));
  return quotas
    .sort((a, b) => b.remainder - a.remainder)
    .map(({ participantId, floor }, rank) => ({
      participantId,
      amount: rank < leftoverCount ? floor + 1 : floor,
    }));
}
