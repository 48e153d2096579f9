import type { UsualSplit } from '@/core/expenses/form/usualSplit';
import type { FeatureNeeds } from '@/lib/session/feature';
import { openSavedStore } from '@/lib/storage/savedStore';

/** Opens this device's defaults for the expense form: the usual split, by group id. */
export async function openHabits({ engine }: FeatureNeeds) {
  const usualSplits = await openSavedStore<Record<string, UsualSplit | undefined>>(
    engine.vault,
    'usualSplits',
    {},
  );
  return { usualSplits };
}
