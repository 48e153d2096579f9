import type { FeatureNeeds } from '@/lib/session/feature';

export async function openWallet(_needs: FeatureNeeds) {
  return {};
}
