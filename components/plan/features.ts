import type { IconName } from '@/components/ui/Icon';
import { GATES } from '@/core/plans/plan';

export const PRO_FEATURES = [...GATES, 'support'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

export const FEATURE_ICONS = {
  groups: 'people-outline',
  expenses: 'receipt-outline',
  subscriptions: 'repeat-outline',
  cards: 'card-outline',
  receipts: 'camera-outline',
  analytics: 'pie-chart-outline',
  support: 'chatbubble-ellipses-outline',
} satisfies Record<ProFeature, IconName>;
