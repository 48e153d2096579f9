import type { Billing } from '@/lib/billing/billing';
import type { DeviceServices } from '@/lib/services';

export const localBilling = (_device: DeviceServices): Billing | undefined => undefined;
