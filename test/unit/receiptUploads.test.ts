import { buildReceiptEdit } from '@/core/receipts/edit';
import { TRANSFER_TIMEOUT_MS } from '@/lib/receipts/transfer';
import { buildDeleteCommand, buildRestoreCommand } from '../support/expenseCommands';
import { createReceiptDevice } from '../support/receiptDevice';

/** The retries come after 1, 2 and 4 seconds. */
const SECONDS_UNTIL_PARKED = 7;

let phone: Awaited<ReturnType<typeof createReceiptDevice>>;
beforeEach(async () => {
  phone = await createReceiptDevice();
});

function failUploads(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    phone.media.upload.mockRejectedValueOnce(new Error('Upload failed.'));
  }
}

async function replacePhoto(content: string) {
  const localKey = await phone.receipts.addPhoto(Buffer.from(content));
  await phone.dispatch(buildReceiptEdit(phone.getExpense(), localKey));
}

/** Runs `savePhoto` with every upload attempt failing, and resolves to the parked outbox item. */
async function parkUpload(savePhoto: () => Promise<unknown> = phone.addExpenseWithPhoto) {
  failUploads(4);
  await savePhoto();
  await phone.advanceSeconds(SECONDS_UNTIL_PARKED);
  return phone.device.getParkedItems()[0];
}

describe('uploading', () => {
  test('an expense reaches the server with its photo', async () => {
    await phone.addExpenseWithPhoto();
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('an upload waits for the connection', async () => {
    await phone.setOnline(false);
    await phone.addExpenseWithPhoto();
    await phone.advanceSeconds(120);
    expect(phone.media.upload).not.toHaveBeenCalled();

    await phone.setOnline(true);
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('a queued photo survives a restart', async () => {
    failUploads(1);
    await phone.addExpenseWithPhoto();
    await phone.restart();
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('a restart between upload and registration does not upload again', async () => {
    phone.device.network.connected = false;
    await phone.addExpenseWithPhoto();
    phone.device.network.connected = true;
    await phone.restart();
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
    expect(phone.media.upload).toHaveBeenCalledTimes(1);
  });

  test('a file that the store lost before registration is uploaded again', async () => {
    phone.device.network.connected = false;
    await phone.addExpenseWithPhoto();
    phone.storedFiles.clear();
    phone.device.network.connected = true;
    await phone.advanceSeconds(3);
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('an upload that never responds times out and is retried', async () => {
    phone.media.upload.mockReturnValueOnce(new Promise(() => {}));
    await phone.addExpenseWithPhoto();
    await phone.advanceSeconds(TRANSFER_TIMEOUT_MS / 1000 + 1);
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('edits chained offline share one upload', async () => {
    await phone.setOnline(false);
    await phone.addExpenseWithPhoto();
    await phone.renameExpense('Groceries', 'Market');
    await phone.setOnline(true);
    expect(await phone.readServerPhotos()).toEqual({ Market: 'photo' });
    expect(phone.media.upload).toHaveBeenCalledTimes(1);
  });

  test('a form that still holds the local key of an uploaded photo keeps that photo', async () => {
    const localKey = await phone.addExpenseWithPhoto();
    await phone.dispatch(buildReceiptEdit({ ...phone.getExpense(), title: 'Market' }, localKey));
    expect(await phone.readServerPhotos()).toEqual({ Market: 'photo' });
  });

  test('a photo that is replaced before its upload never leaves the phone', async () => {
    await phone.setOnline(false);
    await phone.addExpenseWithPhoto('first');
    await replacePhoto('second');
    await phone.setOnline(true);
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'second' });
    expect(phone.media.upload).toHaveBeenCalledTimes(1);
  });
});

describe('a failed upload', () => {
  test('is retried with a doubling delay', async () => {
    failUploads(4);
    await phone.addExpenseWithPhoto();
    const attemptCounts = [];
    for (let second = 0; second < SECONDS_UNTIL_PARKED; second++) {
      await phone.advanceSeconds(1);
      attemptCounts.push(phone.media.upload.mock.calls.length);
    }
    expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
  });

  test('is parked and leaves the expense pending', async () => {
    expect((await parkUpload()).refusal).toEqual({ code: 'uploadFailed' });
    expect([...phone.getLedger().pendingIds]).toEqual([phone.getExpense().id]);
  });

  test('does not hold up other expenses or their photos', async () => {
    failUploads(1);
    await phone.addExpenseWithPhoto();
    await phone.addExpense({ title: 'Taxi' });
    await phone.addExpenseWithPhoto('menu', 'Dinner');
    expect(await phone.readServerPhotos()).toEqual({ Taxi: null, Dinner: 'menu' });
  });

  test('is sent by retryUpload', async () => {
    await phone.runToIdle(phone.receipts.retryUpload((await parkUpload()).id));
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('is retried after a reconnect', async () => {
    await parkUpload();
    await phone.setOnline(false);
    await phone.setOnline(true);
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });

  test('is dropped when its expense is deleted', async () => {
    await parkUpload();
    await phone.dispatch(buildDeleteCommand(phone.getExpense()));
    await phone.advanceSeconds(5);
    expect(phone.device.getOutboxItems()).toEqual([]);
  });

  test('is resumed when the deletion of its expense is undone', async () => {
    await parkUpload();
    const expense = phone.getExpense();
    await phone.dispatch(buildDeleteCommand(expense));
    await phone.dispatch(buildRestoreCommand(expense));
    expect(await phone.readServerPhotos()).toEqual({ Groceries: 'photo' });
  });
});

describe('saveWithoutPhoto', () => {
  test('sends the expense and its later edits without the photo', async () => {
    const { id } = await parkUpload();
    await phone.renameExpense('Groceries', 'Market');
    await phone.runToIdle(phone.receipts.saveWithoutPhoto(id));
    expect(await phone.readServerPhotos()).toEqual({ Market: null });
  });

  test('keeps the photo that the failed one was to replace', async () => {
    await phone.addExpenseWithPhoto('first');
    const { id } = await parkUpload(() => replacePhoto('second'));
    await phone.renameExpense('Groceries', 'Market');
    await phone.runToIdle(phone.receipts.saveWithoutPhoto(id));
    expect(await phone.readServerPhotos()).toEqual({ Market: 'first' });
  });

  test('sends nothing if the photo was the only change', async () => {
    await phone.addExpense();
    const expected = phone.getExpense();
    const { id } = await parkUpload(() => replacePhoto('photo'));
    await phone.runToIdle(phone.receipts.saveWithoutPhoto(id));
    expect(phone.getExpense()).toEqual(expected);
  });
});
