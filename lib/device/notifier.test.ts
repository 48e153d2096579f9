import * as Notifications from 'expo-notifications';
import { phoneNotifier } from './notifier';

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const launchResponse = {
  notification: { request: { identifier: 'id', content: { data: { path: '/groups/g' } } } },
};

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getLastNotificationResponse.mockReturnValue(launchResponse);
});

test('show posts to the channel that configure created', async () => {
  await phoneNotifier.configureDisplay('Group activity');
  await phoneNotifier.showMessage({ id: 'id' });
  const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({ channelId });
});

test('a launch response that also reaches the listener is handled once', () => {
  const handler = jest.fn();
  phoneNotifier.onTap(handler);
  const [listener] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  listener(launchResponse);
  expect(handler.mock.calls).toEqual([[{ path: '/groups/g' }]]);
});

test('a handled launch response is cleared, so the next session does not reopen it', () => {
  phoneNotifier.onTap(jest.fn());
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
