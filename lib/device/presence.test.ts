import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { phonePresence } from './presence';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn(), addNetworkStateListener: jest.fn() }));
jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

test('the network state is read again when the app returns to the foreground', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: true });
  const listener = jest.fn();
  phonePresence.onNetwork(listener);

  const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;
  handleAppStateChange('active');
  await new Promise(setImmediate);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
