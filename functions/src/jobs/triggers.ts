import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import type { Server } from '../feature';
import { runJob, sweepJobs } from './jobs';

export const jobFunctions = (server: Server) => ({
  runJob: onDocumentCreated({ document: 'jobs/{id}', retry: true, timeoutSeconds: 540 }, ({ params }) =>
    runJob(server, params.id),
  ),
  sweepJobs: onSchedule({ schedule: 'every 60 minutes', timeoutSeconds: 540 }, () => sweepJobs(server)),
});
