import { registerDeviceToken, unregisterDeviceToken } from '@/core/notifications/api';
import { dequeuePushes } from '@/dev/functions/pushApi';
import { newId, unwrap } from '@/dev/scenario/person';
import { createPollingPush } from '@/dev/standins/pushPolling';
import { notifications } from '@/functions/src/notifications';
import { buildTokensQuery, MAX_TOKENS_PER_ACCOUNT } from '@/functions/src/notifications/tokens';
import { createMemoryStorage } from '@/test/support/memoryDevice';
import { describePushContract } from '@/test/support/pushContract';
import { refusal, testWorld } from '@/test/support/world';

const world = testWorld();
let anna, ben;

beforeEach(async () => {
  [anna, ben] = await Promise.all([world.person('Anna'), world.person('Ben')]);
});

function createDevice({ isGranted }, storage = createMemoryStorage(new Map())) {
  let hasPermission = false;
  return createPollingPush({
    storage,
    pollIntervalMs: 10,
    createId: newId,
    requestPermission: async () => (hasPermission = isGranted),
    hasPermission: async () => hasPermission,
    dequeueMessages: async (token) => unwrap(await anna.call(dequeuePushes, { token })),
  });
}

describePushContract({ createDevice, sender: world.server.push, deadToken: 'unknown' });

test('the local token survives a restart', async () => {
  const storage = createMemoryStorage(new Map());
  const tokens = [];
  for (const device of [
    createDevice({ isGranted: true }, storage),
    createDevice({ isGranted: true }, storage),
  ]) {
    await device.requestPermission();
    tokens.push(await device.getToken());
  }
  expect(tokens[1]).toBe(tokens[0]);
});

describe('device tokens', () => {
  let token;
  const registerToken = (person, value = token) =>
    person.call(registerDeviceToken, { token: value, platform: 'ios' });
  const listTokens = async (person) =>
    (await world.query(buildTokensQuery(person.userId))).map((row) => row.token);

  beforeEach(async () => {
    token = `fcm:${newId()}/with/slashes`;
    unwrap(await registerToken(anna));
  });

  test('registering twice stores one token', async () => {
    await registerToken(anna);
    expect(await listTokens(anna)).toEqual([token]);
  });

  test('a token belongs to the last account that registered it', async () => {
    await registerToken(ben);
    expect([await listTokens(anna), await listTokens(ben)]).toEqual([[], [token]]);
  });

  test('the owner can unregister a token', async () => {
    await anna.call(unregisterDeviceToken, { token });
    expect(await listTokens(anna)).toEqual([]);
  });

  test('another account cannot unregister a token', async () => {
    await ben.call(unregisterDeviceToken, { token });
    expect(await listTokens(anna)).toEqual([token]);
  });

  test('registering beyond the limit deletes the oldest token', async () => {
    const newerTokens = Array.from({ length: MAX_TOKENS_PER_ACCOUNT }, newId);
    for (const newerToken of newerTokens) await registerToken(anna, newerToken);
    expect((await listTokens(anna)).sort()).toEqual(newerTokens.sort());
  });

  test('an oversized token is refused', async () => {
    expect(await registerToken(anna, 'x'.repeat(4097))).toEqual(refusal('invalid'));
  });

  test('a deleted account cannot register a token', async () => {
    await world.patch(`users/${ben.userId}`, { deletedAt: 1 });
    expect(await registerToken(ben)).toEqual(refusal('accountGone'));
  });

  test('eraseAccount deletes the tokens', async () => {
    await notifications.eraseAccount(world.server, anna.userId);
    expect(await listTokens(anna)).toEqual([]);
  });

  test('exportAccount lists the tokens', async () => {
    expect(await notifications.exportAccount(world.server, anna.userId)).toMatchObject({
      deviceTokens: [{ token, platform: 'ios' }],
    });
  });
});
