import { recordOf } from '@/core/collections';
import { createEqualSplit, getPortionValues, parseUnits, type SplitValues } from './split';

/** A split that new expenses of a group start with. */
export interface UsualSplit {
  mode: 'equal' | 'shares';
  /** Share units by participant id, for everyone who was active when it was saved. 0 excludes the person. */
  units: Record<string, number>;
}

/** Returns `split` as a usual split, or null if it is invalid, by amounts, or the default (everyone, equally). */
export function createUsualSplit(split: SplitValues, activeIds: readonly string[]): UsualSplit | null {
  const { mode } = split;
  if (mode === 'amounts') return null;
  const selectedIds = activeIds.filter((id) => getPortionValues(split, id).isSelected);
  if (selectedIds.length === 0 || (mode === 'equal' && selectedIds.length === activeIds.length)) return null;

  const units = recordOf(activeIds, () => 0);
  for (const id of selectedIds) {
    const parsed = parseUnits(mode === 'shares' ? getPortionValues(split, id).unitsText : '1');
    if (!parsed.ok) return null;
    units[id] = parsed.value;
  }
  return { mode, units };
}

export const isSameUsualSplit = (candidate: UsualSplit, saved: UsualSplit | undefined): boolean =>
  candidate.mode === saved?.mode &&
  Object.entries(candidate.units).every(([id, units]) => saved.units[id] === units);

/** Returns the split of a new expense. `usualSplit` is ignored once someone has joined, who would be left out. */
export function createInitialSplit(
  activeIds: readonly string[],
  usualSplit: UsualSplit | undefined,
): SplitValues {
  const isApplicable =
    usualSplit &&
    activeIds.every((id) => id in usualSplit.units) &&
    activeIds.some((id) => usualSplit.units[id]);
  if (!isApplicable) return createEqualSplit(activeIds);

  const { mode, units } = usualSplit;
  const portions = recordOf(activeIds, (id) => ({
    isSelected: units[id] !== 0,
    unitsText: String(units[id] || 1),
    amountText: '',
  }));
  return { mode, portions };
}
