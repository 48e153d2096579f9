import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';
import type { Server } from '../feature';
import { runBillingJob } from './billingJob';

// At 09:00 UTC every zone from UTC-9 to UTC+14 has the same date, so the job's query returns only due rows there.
const BILLING_SCHEDULE: ScheduleOptions = {
  schedule: '0 9 * * *',
  timeZone: 'Etc/UTC',
  timeoutSeconds: 1800,
  retryCount: 3,
  minBackoffSeconds: 120,
};

export const subscriptionFunctions = (server: Server) => ({
  billSubscriptions: onSchedule(BILLING_SCHEDULE, async () => {
    const { failureCount } = await runBillingJob(server);
    // Cloud Scheduler retries only a run that fails.
    if (failureCount > 0) throw new Error(`Billing job finished with failureCount=${failureCount}.`);
  }),
});
