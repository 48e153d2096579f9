import type { FeatureNeeds } from '@/lib/session/feature';

export async function openHabits(_needs: FeatureNeeds) {
  return {};
}
