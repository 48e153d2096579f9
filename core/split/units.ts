import { sum } from '@/core/collections';

/** Floors each share, then gives the leftover minor units one each, in order, to those who take part. */
export function splitByUnits(total: number, units: readonly number[]): number[] {
  const allUnits = sum(units);
  const floors = units.map((count) => (count === 0 ? 0 : Math.floor((total * count) / allUnits)));
  let leftover = total - sum(floors);
  return floors.map((floor, i) => (units[i] !== 0 && leftover-- > 0 ? floor + 1 : floor));
}
