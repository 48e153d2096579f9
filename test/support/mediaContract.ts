import { registerReceipt } from '@/core/receipts/endpoints';
import { mediaKeySchema } from '@/core/receipts/keys';
import { PHOTO_MAX_BYTES } from '@/core/receipts/photo';
import type { Person } from '@/dev/scenario/person';
import type { World } from '@/dev/scenario/world';
import type { MediaStore } from '@/lib/receipts/mediaStore';
import { buildDeleteCommand } from './expenseCommands';

const JPEG = Buffer.from([0xff, 0xd8, 0x00, 0x80, 0xff, 0xd9]);

/** Returns the store as it acts for `person` on a device of their own. */
type CreateStore = (person: Person) => MediaStore;

async function uploadBytes(store: MediaStore, bytes = JPEG) {
  const uri = URL.createObjectURL(new Blob([bytes]));
  return store.upload(uri).finally(() => URL.revokeObjectURL(uri));
}

const downloadBytes = async (store: MediaStore, key: string) =>
  Buffer.from(await (await fetch(await store.getUrl(key))).arrayBuffer());

/** Defines the tests that every `MediaStore` must pass together with its `MediaAdmin`, `world.server.media`. */
export function describeMediaContract(world: World, createStore: CreateStore) {
  const admin = world.server.media;
  let uploader: Person, other: Person, store: MediaStore, key: string;

  beforeEach(async () => {
    [uploader, other] = await Promise.all([world.person('Ada', { pro: true }), world.person('Ben')]);
    store = createStore(uploader);
    key = await uploadBytes(store);
  });

  async function attachInGroup(members: Person[]) {
    await uploader.call(registerReceipt, { key });
    return (await world.group(uploader, { members })).addExpense(uploader, { receiptKey: key });
  }

  describe('MediaStore', () => {
    test('upload returns a valid key', () => {
      expect(mediaKeySchema.safeParse(key).success).toBe(true);
    });

    test('a key does not name the account', () => {
      expect(key).not.toContain(uploader.userId);
    });

    test('upload returns a new key for the same bytes', async () => {
      expect(await uploadBytes(store)).not.toBe(key);
    });

    test('upload rejects a file over 2 MB', async () => {
      await expect(uploadBytes(store, Buffer.alloc(PHOTO_MAX_BYTES + 1))).rejects.toThrow();
    });

    test('getUrl serves the uploaded bytes after the source file is deleted', async () => {
      expect(await downloadBytes(store, key)).toEqual(JPEG);
    });

    test('getUrl serves an attached photo to a member on the free plan', async () => {
      await attachInGroup([other]);
      expect(await downloadBytes(createStore(other), key)).toEqual(JPEG);
    });

    test.each([
      ['the photo is not attached yet', async () => {}],
      ['the account is not in the group', () => attachInGroup([])],
      [
        'the account has left the group',
        async () => other.run({ type: 'person.leave', groupId: (await attachInGroup([other])).groupId }),
      ],
      ['the expense is deleted', async () => uploader.run(buildDeleteCommand(await attachInGroup([other])))],
    ])('getUrl rejects another account if %s', async (_title, arrange) => {
      await arrange();
      await expect(createStore(other).getUrl(key)).rejects.toThrow();
    });

    test('delete removes the account’s unregistered upload', async () => {
      await store.delete(key);
      await expect(store.getUrl(key)).rejects.toThrow();
    });

    test('delete succeeds for an unknown key', async () => {
      await expect(store.delete('unknown')).resolves.toBeUndefined();
    });

    test('delete rejects another account’s upload', async () => {
      await expect(createStore(other).delete(key)).rejects.toThrow();
      expect(await admin.getFile(key)).toBeDefined();
    });

    test('delete rejects a registered upload', async () => {
      await uploader.call(registerReceipt, { key });
      await expect(store.delete(key)).rejects.toThrow();
      expect(await admin.getFile(key)).toBeDefined();
    });
  });

  describe('MediaAdmin', () => {
    test('getFile reports the uploader, the size and the time', async () => {
      const file = await admin.getFile(key);
      expect(file).toMatchObject({ key, uploaderId: uploader.userId, byteCount: JPEG.length });
      expect(Math.abs(file.uploadedAt - world.server.now())).toBeLessThan(5 * 60_000);
    });

    test('listFiles returns only the given account’s files', async () => {
      await uploadBytes(createStore(other));
      expect(await admin.listFiles(uploader.userId)).toEqual([await admin.getFile(key)]);
    });

    test('delete removes the file for its uploader too', async () => {
      await admin.delete(key);
      expect(await admin.getFile(key)).toBeUndefined();
      await expect(store.getUrl(key)).rejects.toThrow();
    });

    test('delete is idempotent', async () => {
      await admin.delete(key);
      await expect(admin.delete(key)).resolves.toBeUndefined();
    });
  });
}
