import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createVault } from '@/lib/storage/vault';
import { createMemoryStorage, IDENTITY_CIPHER } from '@/test/support/memoryDevice';
import { openOutbox } from './outbox';

async function openOutboxWithFailingRemoval() {
  const storage = {
    ...createMemoryStorage(),
    multiRemove: () => Promise.reject(new Error('Disk write failed.')),
  };
  const outbox = await openOutbox(createVault(storage, IDENTITY_CIPHER, 'account'));
  await outbox.add({ id: 'dinner' });
  return outbox;
}

test('a retired item leaves the queue even if its removal from disk fails', async () => {
  const outbox = await openOutboxWithFailingRemoval();
  outbox.retire(outbox.store.getState().items);
  await flushMicrotasks();
  expect(outbox.store.getState().items).toEqual([]);
});

test('a discarded item stays in the queue if its removal from disk fails', async () => {
  const outbox = await openOutboxWithFailingRemoval();
  await expect(outbox.discard('dinner')).rejects.toThrow('Disk write failed.');
  expect(outbox.store.getState().items).toHaveLength(1);
});
