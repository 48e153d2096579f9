import type { FeatureNeeds } from '@/lib/session/feature';

export async function openActivity(_needs: FeatureNeeds) {
  return {};
}
