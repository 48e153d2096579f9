import type { MediaAdmin } from '@/functions/src/receipts/mediaAdmin';
import type { StandIn } from './standIn';

export const mediaStandIn: StandIn<MediaAdmin> = () => ({ service: undefined, feature: {} });
