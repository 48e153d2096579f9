import { resolveObjectURL } from 'node:buffer';
import { openReceipts } from '@/lib/receipts/open';
import { createSingleDeviceSimulation } from '../unit/simulation/setup';
import { createMemoryFiles } from './receiptFiles';

const invertBytes = async (bytes: Uint8Array) => Uint8Array.from(bytes, (byte) => byte ^ 0xff);
const CIPHER = { seal: invertBytes, open: invertBytes };

/** Creates both sides of an in-memory media store for `uploaderId`. The client's methods are Jest mocks. */
export function createMemoryMedia(uploaderId: string, getTime: () => number) {
  const storedFiles = new Map();
  let uploadCount = 0;
  const deleteFile = async (key) => void storedFiles.delete(key);
  return {
    storedFiles,
    admin: { getFile: async (key) => storedFiles.get(key), delete: deleteFile },
    media: {
      upload: jest.fn(async (uri) => {
        const blob = resolveObjectURL(uri);
        const key = `photos/${++uploadCount}.jpg`;
        storedFiles.set(key, { key, blob, uploaderId, byteCount: blob.size, uploadedAt: getTime() });
        return key;
      }),
      getUrl: jest.fn(async (key) => URL.createObjectURL(storedFiles.get(key).blob)),
      delete: jest.fn(deleteFile),
    },
  };
}

/** Runs the receipts store of one Pro account on the simulated device, against the real server handlers. */
export async function createReceiptDevice() {
  const simulation = await createSingleDeviceSimulation();
  const { scheduler, world, ada, device } = simulation;
  const { media, admin, storedFiles } = createMemoryMedia(ada.userId, scheduler.clock.now);
  const files = createMemoryFiles();
  const closeHandlers = [];
  world.server.media = admin;

  /** Resolves to the result of `action` once all I/O that it caused has completed. */
  async function runToIdle<T>(action?: Promise<T>) {
    await scheduler.drainTasks();
    return action;
  }

  const fixture = {
    ...simulation,
    media,
    storedFiles,
    files,
    runToIdle,
    receipts: undefined as Awaited<ReturnType<typeof openReceipts>>,
    wipe: undefined as () => Promise<unknown>,

    async restart() {
      closeHandlers.splice(0).forEach((close) => close());
      await device.restart(async (engine) => {
        fixture.receipts = await openReceipts({
          engine,
          services: { media, files },
          cipher: CIPHER,
          onClose: (close) => closeHandlers.push(close),
          onWipe: (wipe) => (fixture.wipe = wipe),
        });
      });
      await runToIdle();
    },

    dispatch: (command) => runToIdle(device.dispatch(command)),
    getExpense: () => simulation.getLedger().expenses[0],

    setOnline(isOnline: boolean) {
      device.network.connected = isOnline;
      device.engine.connection.report('network', isOnline);
      return runToIdle();
    },

    async advanceSeconds(seconds: number) {
      for (let elapsed = 0; elapsed < seconds; elapsed++) await runToIdle(scheduler.advanceTime(1000));
    },

    /** Saves an expense whose photo has the bytes of `content`, and resolves to the photo's local key. */
    async addExpenseWithPhoto(content = 'photo', title = 'Groceries') {
      const receiptKey = await fixture.receipts.addPhoto(Buffer.from(content));
      await simulation.addExpense({ receiptKey, title });
      return receiptKey;
    },

    /** Resolves to each expense title on the server, mapped to its photo's content or null. */
    async readServerPhotos() {
      const photos = {};
      for (const { title, receiptKey } of await simulation.group.rows('expenses')) {
        photos[title] = receiptKey && (await storedFiles.get(receiptKey).blob.text());
      }
      return photos;
    },
  };
  await fixture.restart();
  return fixture;
}
