import type { PushMessage } from '@/core/notifications/api';
import type { NotificationPermission, Notifier } from '@/lib/device/notifier';
import { expose } from '../controls';

const PERMISSION_KEY = 'dev/notificationPermission';
const LAUNCH_KEY = 'dev/launchNotification';
const BANNER_STYLE = `
  position: fixed; top: 10px; left: 50%; transform: translateX(-50%); z-index: 10000;
  width: min(420px, 100vw - 20px); padding: 12px 16px; border: 0; border-radius: 18px;
  background: #fff; color: #1a1a18; box-shadow: 0 6px 24px #0005; cursor: pointer;
  font: 14px/20px Inter_500Medium, sans-serif; text-align: left; white-space: pre-line;`;

let promptAnswer: NotificationPermission = 'granted';

const getPermission = () =>
  (localStorage.getItem(PERMISSION_KEY) ?? 'undetermined') as NotificationPermission;

/** Simulates the system prompt, which is answered once. */
export async function requestBrowserPermission(): Promise<boolean> {
  if (getPermission() === 'undetermined') localStorage.setItem(PERMISSION_KEY, promptAnswer);
  return getPermission() === 'granted';
}

/** Shows each notification as a clickable banner at the top of the page, until the next click anywhere. */
export function browserNotifier(): Notifier {
  const tapHandlers = new Set<(data: unknown) => void>();
  let banner: HTMLElement | undefined;
  document.addEventListener('click', () => banner?.remove(), { capture: true });

  expose({
    notifier: {
      setPromptAnswer: (answer: NotificationPermission) => (promptAnswer = answer),
      /** Makes the next page load a cold start caused by a tap on `message`. */
      setLaunchMessage: (message: PushMessage) => sessionStorage.setItem(LAUNCH_KEY, JSON.stringify(message)),
    },
  });

  function createBanner(message: PushMessage): HTMLElement {
    const element = document.createElement('button');
    element.dataset.testid = 'notification';
    element.textContent = `${message.title}\n${message.body}`;
    element.style.cssText = BANNER_STYLE;
    element.onclick = () => tapHandlers.forEach((handler) => handler(message));
    return element;
  }

  return {
    platform: 'web',
    configureDisplay: async () => undefined,
    getPermission: async () => getPermission(),
    async showMessage(message) {
      banner?.remove();
      banner = document.body.appendChild(createBanner(message));
    },
    onTap(handler) {
      const launchMessage = sessionStorage.getItem(LAUNCH_KEY);
      sessionStorage.removeItem(LAUNCH_KEY);
      if (launchMessage !== null) handler(JSON.parse(launchMessage));
      tapHandlers.add(handler);
      return () => tapHandlers.delete(handler);
    },
    dismissMessages: async () => banner?.remove(),
  };
}
