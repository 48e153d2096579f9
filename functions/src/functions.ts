import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { setGlobalOptions, type GlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '@/core/api/endpoint';
import { defineAccountStatusFunctions } from './account/status';
import { accountFunctions } from './account/triggers';
import { apiFunctions } from './api/callable';
import { firestoreDatabase } from './db/firestore';
import type { Server } from './feature';
import { jobFunctions } from './jobs/triggers';
import { notificationFunctions } from './notifications/triggers';
import { createServer } from './server';
import type { Integrations } from './services';
import { subscriptionFunctions } from './subscriptions/triggers';

export const serverOn = (app: App, integrations: Integrations): Server =>
  createServer({
    ...integrations,
    db: firestoreDatabase(getFirestore(app)),
    auth: getAuth(app),
    now: Date.now,
    logError,
  });

/** Every Cloud Function, over the server that an entry point has put together. */
export function defineFunctions(server: Server, options: GlobalOptions = {}) {
  setGlobalOptions({ region: FUNCTIONS_REGION, ...options });
  return {
    ...apiFunctions(server),
    ...jobFunctions(server),
    ...accountFunctions(server),
    ...defineAccountStatusFunctions(server),
    ...notificationFunctions(server),
    ...subscriptionFunctions(server),
  };
}
