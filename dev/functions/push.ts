import type { PushSender } from '@/functions/src/notifications/sender';
import type { StandIn } from './standIn';

export const pushStandIn: StandIn<PushSender> = () => ({ service: undefined, feature: {} });
