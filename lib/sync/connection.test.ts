import { watchConnection } from './connection';

function createConnection() {
  const presence = { onNetwork: jest.fn(), onForeground: jest.fn() };
  const remote = { reconnect: jest.fn() };
  const connection = watchConnection(presence, remote);
  const [setNetworkConnected] = presence.onNetwork.mock.lastCall;
  const [enterForeground] = presence.onForeground.mock.lastCall;
  return { connection, remote, setNetworkConnected, enterForeground };
}

test('disconnected listeners reconnect as soon as the network is back', () => {
  const { connection, remote, setNetworkConnected } = createConnection();
  setNetworkConnected(false);
  connection.report('listener', false);

  setNetworkConnected(true);

  expect(remote.reconnect).toHaveBeenCalledTimes(1);
});

test('disconnected listeners reconnect as soon as a request succeeds again', () => {
  const { connection, remote } = createConnection();
  connection.report('calls', false);
  connection.report('listener', false);

  connection.report('calls', true);

  expect(remote.reconnect).toHaveBeenCalledTimes(1);
});

test.each([
  ['reconnects disconnected listeners', ['listener'], 1],
  ['leaves connected listeners unchanged', [], 0],
  ['does not reconnect without a network', ['listener', 'network'], 0],
])('returning to the foreground %s', (_title, downLinks, expectedCallCount) => {
  const { connection, remote, enterForeground } = createConnection();
  for (const link of downLinks) connection.report(link, false);

  enterForeground();

  expect(remote.reconnect).toHaveBeenCalledTimes(expectedCallCount);
});
