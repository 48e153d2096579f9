import { httpsCallable } from 'firebase/functions';
import { createStore } from 'zustand/vanilla';
import { fail, ok } from '@/core/result';
import { requestAccountDeletion, watchExpiredAccountDeletion, watchSessionDeletion } from './deletion';

jest.mock('firebase/functions', () => ({ httpsCallable: jest.fn() }));

const ACTIVE_USER = { deletedAt: null };

function createWatchedSession(user, callResult?) {
  const session = {
    account: { store: createStore(() => ({ user })) },
    remote: { call: async () => callResult },
  };
  const onDeleted = jest.fn();
  watchSessionDeletion(session, onDeleted);
  return { session, onDeleted };
}

describe('watchSessionDeletion', () => {
  test.each([
    [
      'reports once when deletedAt is set and the document is then removed',
      [ACTIVE_USER, { deletedAt: 1 }, null],
      1,
    ],
    ['reports a document that is removed while the device is offline', [ACTIVE_USER, null], 1],
    ['reports an offline copy that already has deletedAt', [{ deletedAt: 1 }], 1],
    ['ignores a new account that has no document yet', [undefined, null, ACTIVE_USER], 0],
  ])('%s', (_title, [initialUser, ...laterUsers], expectedCallCount) => {
    const { session, onDeleted } = createWatchedSession(initialUser);
    for (const user of laterUsers) session.account.store.setState({ user });
    expect(onDeleted).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('requestAccountDeletion', () => {
  test.each([
    ['reports the deletion after a success', ok(null), 1],
    ['reports the deletion after accountGone', fail({ code: 'accountGone' }), 1],
    ['reports nothing after a network failure', fail({ code: 'offline' }), 0],
  ])('%s', async (_title, callResult, expectedCallCount) => {
    const { session, onDeleted } = createWatchedSession(ACTIVE_USER, callResult);
    await requestAccountDeletion(session);
    expect(onDeleted).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('watchExpiredAccountDeletion', () => {
  /** Reports a connection `connectionCount` times and returns the `onDeleted` mock. */
  async function runWatcher(fetchStatus, { connectionCount = 1, currentUser = null } = {}) {
    httpsCallable.mockReturnValue(fetchStatus);
    const presence = { onNetwork: jest.fn(() => jest.fn()), onForeground: () => jest.fn() };
    const onDeleted = jest.fn();
    watchExpiredAccountDeletion(
      { firebase: { auth: { currentUser } }, services: { presence } },
      'anna',
      onDeleted,
    );
    const [[reportNetwork]] = presence.onNetwork.mock.calls;
    for (let index = 0; index < connectionCount; index++) reportNetwork(true);
    await new Promise((resolve) => setTimeout(resolve));
    return onDeleted;
  }
  const fetchDeletedStatus = async () => ({ data: { isDeleted: true } });

  test('reports a deleted account once', async () => {
    expect(await runWatcher(fetchDeletedStatus, { connectionCount: 2 })).toHaveBeenCalledTimes(1);
  });

  test('ignores an account that still exists', async () => {
    expect(await runWatcher(async () => ({ data: { isDeleted: false } }))).not.toHaveBeenCalled();
  });

  test('repeats a failed request at the next connection', async () => {
    const fetchStatus = jest.fn(fetchDeletedStatus).mockRejectedValueOnce(new Error('Network failure'));
    expect(await runWatcher(fetchStatus, { connectionCount: 2 })).toHaveBeenCalledTimes(1);
  });

  test('reports nothing while another account is signing in', async () => {
    expect(await runWatcher(fetchDeletedStatus, { currentUser: { uid: 'ben' } })).not.toHaveBeenCalled();
  });
});
