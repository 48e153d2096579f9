import type { FeatureNeeds } from '@/lib/session/feature';

export async function openNotifications(_needs: FeatureNeeds) {
  return {};
}
