import type { FeatureNeeds } from '@/lib/session/feature';

export async function openReceipts(_needs: FeatureNeeds) {
  return {};
}
