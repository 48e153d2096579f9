import { phoneNotifier, type Notifier } from '@/lib/device/notifier';

export const browserNotifier = (): Notifier => phoneNotifier;
