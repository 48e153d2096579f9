import { createHash } from 'node:crypto';
import type { App } from 'firebase-admin/app';
import type { Server } from '@/functions/src/feature';
import { serverOn } from '@/functions/src/functions';
import { billingRun } from './billingRun';
import { mediaStandIn } from './media';
import { purchasesStandIn } from './purchases';
import { pushStandIn } from './push';

/** It protects only made-up data on this computer. */
const KEYRING = new Map([[1, createHash('sha256').update('quotino development key').digest()]]);

/** The real server, with a local key and stand-ins for the store, push and media. */
export function devServer(app: App): Server {
  const [purchases, push, media] = [purchasesStandIn(app), pushStandIn(app), mediaStandIn(app)];
  const server = serverOn(app, {
    keyring: () => KEYRING,
    purchases: purchases.service,
    push: push.service,
    media: media.service,
  });
  return {
    ...server,
    features: [...server.features, purchases.feature, push.feature, media.feature, billingRun],
  };
}
