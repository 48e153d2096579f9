import type { FeatureNeeds } from '@/lib/session/feature';

export async function openPayouts(_needs: FeatureNeeds) {
  return {};
}
