import { serve, type Feature } from '@/functions/src/feature';
import { runBillingJob } from '@/functions/src/subscriptions/billingJob';
import { runBillingForDay } from '../billingRun';

export const billingRun: Feature = {
  endpoints: [
    serve(runBillingForDay, (server, _caller, { day }) =>
      runBillingJob(server, { time: Date.parse(`${day}T09:00:00Z`) }),
    ),
  ],
};
