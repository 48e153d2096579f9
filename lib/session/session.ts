import { openActivity } from '@/lib/activity/open';
import { openEntitlement } from '@/lib/billing/open';
import type { Stop } from '@/lib/clock';
import { openHabits } from '@/lib/expenses/open';
import { openPayouts } from '@/lib/payouts/open';
import { openNotifications } from '@/lib/push/open';
import { openReceipts } from '@/lib/receipts/open';
import { openWallet } from '@/lib/wallet/open';
import type { FeatureNeeds } from './feature';

const FAREWELL_MS = 3000;

export type Session = Awaited<ReturnType<typeof openSession>>;

/** A signed-in account on this device: the engine, and each feature's store on top of it. */
export async function openSession(base: Pick<FeatureNeeds, 'engine' | 'services' | 'cipher'>) {
  const { engine } = base;
  const stops: Stop[] = [engine.close];
  const farewells: (() => Promise<unknown>)[] = [];
  const wipes: (() => Promise<unknown>)[] = [engine.vault.wipe, base.services.sharing.clear];
  const needs: FeatureNeeds = {
    ...base,
    onClose: (stop) => stops.push(stop),
    onSignOut: (farewell) => farewells.push(farewell),
    onWipe: (wipe) => wipes.push(wipe),
  };

  const [activity, entitlement, habits, notifications, payouts, receipts, wallet] = await Promise.all([
    openActivity(needs),
    openEntitlement(needs),
    openHabits(needs),
    openNotifications(needs),
    openPayouts(needs),
    openReceipts(needs),
    openWallet(needs),
  ]);
  engine.sender.start();

  return {
    ...engine,
    activity,
    entitlement,
    habits,
    notifications,
    payouts,
    receipts,
    wallet,
    close: () => stops.forEach((stop) => stop()),
    sayFarewell: () =>
      Promise.race([
        Promise.allSettled(farewells.map((farewell) => farewell())),
        new Promise<void>((resolve) => stops.push(engine.clock.after(FAREWELL_MS, resolve))),
      ]),
    wipe: () => Promise.all(wipes.map((wipe) => wipe())),
  };
}
