import { Platform } from 'react-native';
import { phoneDisplay } from './display';

const mockScreen = { brightness: 0.4, isAwake: false };

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.brightness,
  setBrightnessAsync: async (brightness) => (mockScreen.brightness = brightness),
  restoreSystemBrightnessAsync: async () => (mockScreen.brightness = 'system'),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => (mockScreen.isAwake = true),
  deactivateKeepAwake: async () => (mockScreen.isAwake = false),
}));

beforeEach(async () => {
  await phoneDisplay.setCheckoutMode(false);
  Platform.OS = 'ios';
  mockScreen.brightness = 0.4;
});

test('checkout mode keeps the screen awake at maximum brightness', async () => {
  await phoneDisplay.setCheckoutMode(true);
  expect(mockScreen).toEqual({ brightness: 1, isAwake: true });
});

test('on iOS, overlapping calls restore the original brightness', async () => {
  await Promise.all([true, true, false, true, false, false].map(phoneDisplay.setCheckoutMode));
  expect(mockScreen).toEqual({ brightness: 0.4, isAwake: false });
});

test('on Android, disabling checkout mode returns control to the system', async () => {
  Platform.OS = 'android';
  await phoneDisplay.setCheckoutMode(true);
  await phoneDisplay.setCheckoutMode(false);
  expect(mockScreen).toEqual({ brightness: 'system', isAwake: false });
});
