import { z } from 'zod';
import { endpoint } from '@/core/api/endpoint';
import { daySchema } from '@/core/model/fields';
import type { BillingReport } from '@/functions/src/subscriptions/billingJob';

/** Runs the billing job as if it were `day`. Only the dev functions serve it. */
export const runBillingForDay = endpoint(
  'dev.runBilling',
  z.strictObject({ day: daySchema }),
  60_000,
).returning<BillingReport>();
