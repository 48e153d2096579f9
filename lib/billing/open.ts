import type { FeatureNeeds } from '@/lib/session/feature';

export async function openEntitlement(_needs: FeatureNeeds) {
  return {};
}
