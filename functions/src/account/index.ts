import type { Feature } from '../feature';
import { serveAccountExport, serveEntryExport } from './dataExport';
import { eraseAccountJob, serveDeleteAccount } from './deletion';
import { serveOpenAccount } from './open';

export const account: Feature = {
  endpoints: [serveOpenAccount, serveAccountExport, serveEntryExport, serveDeleteAccount],
  jobs: [eraseAccountJob],
};
