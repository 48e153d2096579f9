import { fail, ok } from '@/core/result';
import { systemClock } from '@/lib/clock';
import { createVault } from '@/lib/storage/vault';
import { createMemoryStorage, IDENTITY_CIPHER } from '@/test/support/memoryDevice';
import { openNotifications } from './open';

jest.useFakeTimers();

async function openWithPermission(permission, call = jest.fn().mockResolvedValue(ok(null))) {
  const signOutHandlers = [];
  const push = { getToken: async () => 'token', onMessage: jest.fn() };
  const notifier = {
    platform: 'ios',
    getPermission: jest.fn().mockResolvedValue(permission),
    showMessage: jest.fn().mockResolvedValue(undefined),
    onTap: jest.fn(),
    dismissMessages: jest.fn(),
  };
  const connection = { onChance: jest.fn() };
  const vault = createVault(createMemoryStorage(new Map()), IDENTITY_CIPHER, 'account');
  const notifications = await openNotifications({
    engine: { userId: 'anna', remote: { call }, clock: systemClock, connection, vault },
    services: { push, notifier },
    onClose: () => {},
    onSignOut: (handler) => signOutHandlers.push(handler),
  });
  await jest.advanceTimersByTimeAsync(0);
  return {
    notifications,
    notifier,
    emitMessage: push.onMessage.mock.calls[0][0],
    emitForeground: connection.onChance.mock.calls[0][0],
    listCalls: () => call.mock.calls.map(([endpoint]) => endpoint.name),
    signOut: () => Promise.all(signOutHandlers.map((handler) => handler())),
  };
}

test('no token is registered without permission', async () => {
  expect((await openWithPermission('denied')).listCalls()).toEqual([]);
});

test('permission granted in the system settings registers the token on foreground', async () => {
  const { notifier, emitForeground, listCalls } = await openWithPermission('denied');
  notifier.getPermission.mockResolvedValue('granted');
  emitForeground();
  await jest.advanceTimersByTimeAsync(0);
  expect(listCalls()).toEqual(['deviceToken.register']);
});

test('a failed registration is retried until it succeeds', async () => {
  const call = jest
    .fn()
    .mockResolvedValueOnce(fail({ code: 'offline' }))
    .mockResolvedValue(ok(null));
  await openWithPermission('granted', call);
  await jest.advanceTimersByTimeAsync(120_000);
  expect(call).toHaveBeenCalledTimes(2);
});

test('sign-out unregisters the token and cancels a pending retry', async () => {
  const { signOut, listCalls } = await openWithPermission(
    'granted',
    jest.fn().mockResolvedValue(fail({ code: 'offline' })),
  );
  await signOut();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(listCalls()).toEqual(['deviceToken.register', 'deviceToken.unregister']);
});

test('only messages for the signed-in account are shown', async () => {
  const { emitMessage, notifier } = await openWithPermission('granted');
  emitMessage({ userId: 'ben' });
  emitMessage({ userId: 'anna' });
  expect(notifier.showMessage.mock.calls).toEqual([[{ userId: 'anna' }]]);
});

test.each([
  [{ userId: 'anna', path: '/groups/g/expenses/s_2027-01-05' }, 1],
  [{ userId: 'anna', path: '/groups/g?tab=balances' }, 1],
  [{ userId: 'ben', path: '/groups/g' }, 0],
  [{ userId: 'anna', path: 'https://example.com/groups/g' }, 0],
  [undefined, 0],
])('a tap with the data %j navigates %i times', async (data, expectedCount) => {
  const { notifications, notifier } = await openWithPermission('granted');
  const navigate = jest.fn();
  notifier.onTap.mockImplementation((handler) => handler(data));
  notifications.onTap(navigate);
  expect(navigate).toHaveBeenCalledTimes(expectedCount);
});
