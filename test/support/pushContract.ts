import type { PushMessage } from '@/core/notifications/api';
import type { PushSender } from '@/functions/src/notifications/sender';
import type { Push } from '@/lib/push/push';

export interface PushImplementation {
  /** Creates the `Push` of a new device, on which the permission prompt is answered with `isGranted`. */
  createDevice(options: { isGranted: boolean }): Push;
  sender: PushSender;
  /** A token that is not registered with the service. */
  deadToken: string;
}

const buildMessage = (id: string): PushMessage => ({
  id,
  userId: 'user',
  title: '🏠 Été à Nîmes',
  body: 'Léa a ajouté « Dîner »\n10,00 €',
  path: '/groups/g/expenses/e',
});

const receiveNextMessage = (device: Push) =>
  new Promise<PushMessage>((resolve) => {
    const unsubscribe = device.onMessage((message) => {
      unsubscribe();
      resolve(message);
    });
  });

/** Defines the tests that every `Push` and its `PushSender` must pass. */
export function describePushContract({ createDevice, sender, deadToken }: PushImplementation) {
  async function createGrantedDevice() {
    const device = createDevice({ isGranted: true });
    await device.requestPermission();
    return { device, token: await device.getToken() };
  }

  describe('Push contract', () => {
    test.each([true, false])('requestPermission resolves to the answer %s', async (isGranted) => {
      expect(await createDevice({ isGranted }).requestPermission()).toBe(isGranted);
    });

    test('getToken resolves to null before permission is requested', async () => {
      expect(await createDevice({ isGranted: true }).getToken()).toBeNull();
    });

    test('getToken resolves to null after permission is denied', async () => {
      const device = createDevice({ isGranted: false });
      await device.requestPermission();
      expect(await device.getToken()).toBeNull();
    });

    test('getToken resolves to the same token on every call', async () => {
      const { device, token } = await createGrantedDevice();
      expect(await device.getToken()).toBe(token);
    });

    test('two devices have different tokens', async () => {
      expect((await createGrantedDevice()).token).not.toBe((await createGrantedDevice()).token);
    });

    test('an unsubscribed handler receives no message', async () => {
      const { device, token } = await createGrantedDevice();
      const handler = jest.fn();
      const unsubscribe = device.onMessage(handler);
      unsubscribe();
      await Promise.all([receiveNextMessage(device), sender.send(token, buildMessage('first'))]);
      expect(handler).not.toHaveBeenCalled();
    });
  });

  describe('PushSender contract', () => {
    test('send delivers the message unchanged', async () => {
      const { device, token } = await createGrantedDevice();
      const message = buildMessage('first');
      expect(await Promise.all([receiveNextMessage(device), sender.send(token, message)])).toEqual([
        message,
        'sent',
      ]);
    });

    test('send delivers only to the device that holds the token', async () => {
      const [first, second] = [await createGrantedDevice(), await createGrantedDevice()];
      const received = receiveNextMessage(second.device);
      await sender.send(first.token, buildMessage('first'));
      await sender.send(second.token, buildMessage('second'));
      expect((await received).id).toBe('second');
    });

    test('send resolves to deadToken for an unknown token', async () => {
      expect(await sender.send(deadToken, buildMessage('first'))).toBe('deadToken');
    });
  });
}
