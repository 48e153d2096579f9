import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from '@/lib/device/sharing';

/** Text goes to the clipboard, and a file is downloaded. */
export function browserSharing(): Sharing {
  let lastUrl = '';
  const clear = async () => URL.revokeObjectURL(lastUrl);
  return {
    clear,
    async shareText(text) {
      await setStringAsync(text);
      return 'copied';
    },
    async shareFile({ name, mimeType, bytes }) {
      await clear();
      lastUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
      Object.assign(document.createElement('a'), { href: lastUrl, download: name }).click();
    },
  };
}
