import { createStore } from 'zustand/vanilla';
import { inTurn } from '@/lib/inTurn';
import type { MediaStore } from '@/lib/receipts/mediaStore';
import type { DeviceServices } from '@/lib/services';
import { expose } from '../controls';
import { callDev, emulated } from '../emulated';
import { createMirroredStore, removeLocalFiles } from './mediaStore';

/** Upload faults that the panel and the browser tests can turn on. */
export const uploadFaults = createStore(() => ({ failNext: false, failAll: false }));

export function localMediaStore({ files }: DeviceServices): MediaStore {
  // The functions emulator starts a process per concurrent call, so the calls are made in sequence.
  const runInOrder = inTurn();
  const store = createMirroredStore(files, (endpoint, input) => runInOrder(() => callDev(endpoint, input)));

  expose({ uploadFaults });
  emulated.subscribe(({ userId }, previous) => {
    if (previous.userId && userId !== previous.userId) void removeLocalFiles(files);
  });

  return {
    ...store,
    async upload(localUri) {
      const { failNext, failAll } = uploadFaults.getState();
      uploadFaults.setState({ failNext: false });
      if (failNext || failAll) throw new Error('The upload was rejected by uploadFaults.');
      return store.upload(localUri);
    },
  };
}
