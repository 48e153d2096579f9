import { account } from './account';
import { billing } from './billing';
import type { Server } from './feature';
import { groups } from './groups';
import { imports } from './imports';
import { ledger } from './ledger';
import { notifications } from './notifications';
import { payouts } from './payouts';
import { plans } from './plans';
import { receipts } from './receipts';
import { reminders } from './reminders';
import type { ServerServices } from './services';
import { support } from './support';
import { wallet } from './wallet';

export const createServer = (services: ServerServices): Server => ({
  ...services,
  features: [
    plans,
    ledger,
    account,
    groups,
    payouts,
    reminders,
    wallet,
    receipts,
    notifications,
    billing,
    support,
    imports,
  ],
});
