import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** The system's share sheet. */
export interface Sharing {
  /** Resolves to `copied` where there is no sheet and the text went to the clipboard. */
  shareText(text: string): Promise<'shared' | 'copied'>;
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the last shared file. The receiving app may read it after the sheet closes, so it stays until then. */
  clear(): Promise<void>;
}

const outgoing = () => new Directory(Paths.cache, 'shared');

export const phoneSharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
    return 'shared';
  },
  async shareFile({ name, mimeType, bytes }) {
    await phoneSharing.clear();
    const file = new File(outgoing(), name);
    file.create({ intermediates: true });
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
  async clear() {
    if (outgoing().exists) outgoing().delete();
  },
};
