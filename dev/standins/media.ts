import type { MediaStore } from '@/lib/receipts/mediaStore';
import type { DeviceServices } from '@/lib/services';

export const localMediaStore = (_device: DeviceServices): MediaStore | undefined => undefined;
