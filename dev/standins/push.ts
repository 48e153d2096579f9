import type { Push } from '@/lib/push/push';
import type { DeviceServices } from '@/lib/services';

export const localPush = (_device: DeviceServices): Push | undefined => undefined;
