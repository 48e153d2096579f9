import { EVICTION_DELAY_MS } from '@/lib/receipts/cleanup';
import { buildDeleteCommand } from '../support/expenseCommands';
import { createReceiptDevice } from '../support/receiptDevice';

const EVICTION_SECONDS = EVICTION_DELAY_MS / 1000 + 1;

let phone: Awaited<ReturnType<typeof createReceiptDevice>>;
beforeEach(async () => {
  phone = await createReceiptDevice();
});

const loadContent = async (key: string) => Buffer.from(await phone.receipts.photos.loadJpeg(key)).toString();

test('a photo is encrypted on disk', async () => {
  await phone.receipts.addPhoto(Buffer.from('photo'));
  const [storedBytes] = phone.files.documents.values();
  expect(Buffer.from(storedBytes).toString()).not.toContain('photo');
});

test('the decrypted upload file is deleted after a failure and after a success', async () => {
  phone.media.upload.mockRejectedValueOnce(new Error('Upload failed.'));
  await phone.addExpenseWithPhoto();
  await phone.advanceSeconds(1);
  expect(phone.media.upload).toHaveBeenCalledTimes(2);
  expect(phone.files.temporaryUris.size).toBe(0);
});

test('the uploader never downloads their own photo', async () => {
  await phone.addExpenseWithPhoto();
  await phone.advanceSeconds(EVICTION_SECONDS);
  await phone.restart();
  expect(await loadContent(phone.getExpense().receiptKey)).toBe('photo');
  expect(phone.media.getUrl).not.toHaveBeenCalled();
});

test('a downloaded photo is read from disk after a restart', async () => {
  phone.storedFiles.set('remote/photo', { blob: new Blob(['photo']) });
  await loadContent('remote/photo');
  await phone.restart();
  expect(await loadContent('remote/photo')).toBe('photo');
  expect(phone.media.getUrl).toHaveBeenCalledTimes(1);
});

test('a download is displayed even if the disk is full', async () => {
  phone.storedFiles.set('remote/photo', { blob: new Blob(['photo']) });
  phone.files.write = () => Promise.reject(new Error('Disk full.'));
  expect(await loadContent('remote/photo')).toBe('photo');
});

test('a thumbnail is created only once', async () => {
  await phone.addExpenseWithPhoto();
  const options = { createThumbnail: jest.fn(async (jpeg) => jpeg), signal: new AbortController().signal };
  await phone.receipts.photos.loadThumbnailUri(phone.getExpense().receiptKey, options);
  await phone.restart();
  await phone.receipts.photos.loadThumbnailUri(phone.getExpense().receiptKey, options);
  expect(options.createThumbnail).toHaveBeenCalledTimes(1);
});

test('the copy of a deleted expense’s photo is evicted', async () => {
  await phone.addExpenseWithPhoto();
  await phone.dispatch(buildDeleteCommand(phone.getExpense()));
  await phone.advanceSeconds(EVICTION_SECONDS);
  expect(phone.files.documents.size).toBe(0);
});

test('a group’s photos are evicted after leaving it', async () => {
  await phone.addExpenseWithPhoto();
  await phone.dispatch({ type: 'person.leave', groupId: phone.group.id });
  await phone.advanceSeconds(EVICTION_SECONDS);
  expect(phone.files.documents.size).toBe(0);
});

test('the photo of a form that is still open is not evicted', async () => {
  const localKey = await phone.receipts.addPhoto(Buffer.from('photo'));
  await phone.advanceSeconds(EVICTION_SECONDS);
  expect(await loadContent(localKey)).toBe('photo');
});

test('the photo of a form that was never saved is evicted after the next start', async () => {
  await phone.receipts.addPhoto(Buffer.from('photo'));
  await phone.restart();
  await phone.advanceSeconds(EVICTION_SECONDS);
  expect(phone.files.documents.size).toBe(0);
});

test('discardUnsavedPhoto keeps a photo that a queued command carries', async () => {
  await phone.setOnline(false);
  const localKey = await phone.addExpenseWithPhoto();
  phone.receipts.discardUnsavedPhoto(localKey);
  await phone.runToIdle();
  expect(await loadContent(localKey)).toBe('photo');
});

test('a wipe leaves no file, including that of a download in progress', async () => {
  await phone.addExpenseWithPhoto();
  phone.storedFiles.set('remote/photo', { blob: new Blob(['photo']) });
  await Promise.all([loadContent('remote/photo'), phone.wipe()]);
  expect(phone.files.documents.size).toBe(0);
});
