import { syncPlan } from '@/core/billing/api';
import { DAY_MS } from '@/core/days/day';
import { fail, ok } from '@/core/result';
import { newId } from '@/dev/scenario/person';
import { openEntitlement } from '@/lib/billing/open';
import { SYNC_INTERVAL_MS } from '@/lib/billing/planSync';
import { systemClock } from '@/lib/clock';
import { openEngine } from '@/lib/session/engine';
import { createVault } from '@/lib/storage/vault';
import { createMemoryStorage, IDENTITY_CIPHER, IDLE_PRESENCE } from '@/test/support/memoryDevice';
import { createMemoryWorld } from '@/test/support/memoryWorld';
import { createSimulatedRemote } from './simulation/remote';

const PERIOD_MS = 30 * DAY_MS;
const ENTITLEMENT = { proof: 'proof' };

let world, anna, storeExpiresAt;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
const getStoreEntitlement = async () => (storeExpiresAt > Date.now() ? ENTITLEMENT : null);

function startSubscription() {
  storeExpiresAt = Date.now() + PERIOD_MS;
  return ENTITLEMENT;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storeExpiresAt = null;
  const verify = async () => storeExpiresAt && { purchaseId: 'purchase', expiresAt: storeExpiresAt };
  world = createMemoryWorld({ purchases: { verify } });
  anna = await world.person('Anna');
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

async function openDevice(billingOverrides = {}) {
  const network = { connected: true, requestTimes: [], readPaths: [] };
  const scheduler = {
    clock: systemClock,
    shouldFail: () => false,
    addTask: (task) => Promise.resolve().then(task),
  };
  const onForeground = jest.fn();
  const engine = await openEngine({
    userId: anna.userId,
    remote: createSimulatedRemote(scheduler, world.database, anna, network),
    vault: createVault(createMemoryStorage(), IDENTITY_CIPHER, 'test'),
    presence: { ...IDLE_PRESENCE, onForeground },
    clock: systemClock,
    newId,
  });
  const billing = {
    purchase: jest.fn(async () => startSubscription()),
    restore: getStoreEntitlement,
    getEntitlement: getStoreEntitlement,
    ...billingOverrides,
  };
  const { checkout } = await openEntitlement({ engine, services: { billing }, onClose() {} });
  await advanceTime();

  async function enterForeground() {
    const [listener] = onForeground.mock.lastCall;
    listener();
    await advanceTime();
  }

  return {
    ...checkout,
    billing,
    network,
    plan: engine.plan,
    enterForeground,
    isPro: () => engine.plan.store.getState().pro,
  };
}

describe('purchasePlan', () => {
  test('sets Pro in the plan store without waiting for the account listener', async () => {
    const device = await openDevice();
    world.database.commitListeners.clear();
    expect(await device.purchasePlan('monthly')).toEqual(ok('purchased'));
    expect(device.isPro()).toBe(true);
  });

  test('does not charge while the server is unreachable', async () => {
    const device = await openDevice();
    device.network.connected = false;
    expect(await device.purchasePlan('monthly')).toEqual(fail({ kind: 'refused', code: 'offline' }));
    expect(device.billing.purchase).not.toHaveBeenCalled();
  });

  test('does not charge if the server has no PurchaseVerifier', async () => {
    world.server.purchases = undefined;
    const device = await openDevice();
    expect(await device.purchasePlan('monthly')).toEqual(fail({ kind: 'refused', code: 'unavailable' }));
    expect(device.billing.purchase).not.toHaveBeenCalled();
  });

  test('does not charge again for an existing subscription', async () => {
    const device = await openDevice();
    startSubscription();
    expect(await device.purchasePlan('monthly')).toEqual(ok('restored'));
    expect(device.billing.purchase).not.toHaveBeenCalled();
  });

  test('does not charge if the subscription belongs to another account', async () => {
    await (await world.person('Ben')).call(syncPlan, startSubscription());
    const device = await openDevice();
    expect(await device.purchasePlan('monthly')).toEqual(fail({ kind: 'refused', code: 'purchaseTaken' }));
    expect(device.billing.purchase).not.toHaveBeenCalled();
  });

  test('retries a lost confirmation in the background', async () => {
    const device = await openDevice();
    device.billing.purchase.mockImplementation(async () => {
      device.network.connected = false;
      return startSubscription();
    });
    expect(await device.purchasePlan('monthly')).toEqual(fail({ kind: 'unconfirmed' }));
    await advanceTime(5000);
    device.network.connected = true;
    await advanceTime(60_000);
    expect(device.isPro()).toBe(true);
  });
});

describe('restorePurchase', () => {
  test('grants Pro for a subscription that is not stored on the device', async () => {
    startSubscription();
    const device = await openDevice({ getEntitlement: async () => null });
    expect(await device.restorePurchase()).toEqual(ok('restored'));
    expect(device.isPro()).toBe(true);
  });

  test('reports that the store account has no subscription', async () => {
    expect(await (await openDevice()).restorePurchase()).toEqual(fail({ kind: 'nothingToRestore' }));
  });
});

describe('the background sync', () => {
  test('sends no request for a free account without an entitlement', async () => {
    const device = await openDevice();
    await device.enterForeground();
    expect(device.network.requestTimes).toEqual([]);
  });

  test('confirms at start a purchase that was interrupted', async () => {
    startSubscription();
    expect((await openDevice()).isPro()).toBe(true);
  });

  test('sends one request per interval for an unchanged entitlement', async () => {
    startSubscription();
    const device = await openDevice();
    await device.enterForeground();
    expect(device.network.requestTimes).toHaveLength(1);
  });

  test('detects a renewal in the foreground', async () => {
    startSubscription();
    const device = await openDevice();
    storeExpiresAt += PERIOD_MS;
    await advanceTime(PERIOD_MS);
    await device.enterForeground();
    expect(device.plan.store.getState()).toMatchObject({ pro: true, proUntil: storeExpiresAt });
  });

  test('detects a renewal when proUntil passes while the app is open', async () => {
    startSubscription();
    const device = await openDevice();
    storeExpiresAt += PERIOD_MS;
    await advanceTime(PERIOD_MS);
    device.plan.allows('receipts');
    await advanceTime();
    expect(device.isPro()).toBe(true);
  });

  test('detects a refund in the foreground', async () => {
    startSubscription();
    const device = await openDevice();
    storeExpiresAt = null;
    await device.enterForeground();
    expect(device.isPro()).toBe(false);
  });

  test('keeps Pro on a second device without an entitlement', async () => {
    await anna.call(syncPlan, startSubscription());
    expect((await openDevice({ getEntitlement: async () => null })).isPro()).toBe(true);
  });

  test('detects a refund on a second device after the interval', async () => {
    await anna.call(syncPlan, startSubscription());
    const device = await openDevice({ getEntitlement: async () => null });
    storeExpiresAt = null;
    await advanceTime(SYNC_INTERVAL_MS);
    await device.enterForeground();
    expect(device.isPro()).toBe(false);
  });
});
