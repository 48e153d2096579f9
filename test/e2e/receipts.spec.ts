import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { LIMITS } from '@/core/limits';
import { PHOTO_MAX_BYTES } from '@/core/receipts/photo';
import { readMediaFile } from '@/dev/functions/mediaDirectory';
import { fillExpenseForm, getEntryRow, saveExpenseForm } from './support/expenses';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { expectPaywall } from './support/paywall';
import { button, field, go, restartApp, sheet, signIn, text, toast } from './support/phone';
import {
  addExpenseWithReceipt,
  createReceiptPhoto,
  createSidewaysPhoto,
  expectPhoto,
  findMarkerCorner,
  launchCameraBrowser,
  pickFromGallery,
  setUploadsFailing,
} from './support/receipts';

async function createProGroup(world) {
  const [ada, ben] = await Promise.all([world.person('Ada', { pro: true }), world.person('Ben')]);
  const group = await world.group(ada, { members: [ben] });
  return { ada, ben, group, path: `/groups/${group.id}` };
}

async function openFilledForm(page) {
  await button(page, 'Add expense').click();
  await fillExpenseForm(page, { amount: '42,80', title: 'Groceries' });
}

async function attachFromGallery(page, jpeg: Buffer) {
  await button(page, 'Attach receipt').click();
  await pickFromGallery(page, jpeg);
  await button(page, 'Use photo').click();
}

/** Waits until the group's only expense has a receipt on the server, and resolves to the stored bytes. */
async function readStoredPhoto(group) {
  const readKey = async () => (await group.rows('expenses'))[0]?.receiptKey;
  await expect.poll(readKey).toBeTruthy();
  return readMediaFile(await readKey());
}

/** Returns the luminance quantisation table, which depends on the JPEG quality alone. */
function readQuantisationTable(jpeg: Buffer) {
  const offset = jpeg.indexOf(Buffer.from([0xff, 0xdb])) + 5;
  return jpeg.subarray(offset, offset + 64);
}

test('check 6: a receipt is Pro-only, and an attached photo appears in Expense detail', async ({
  world,
  open,
}) => {
  const { ada, ben, group, path } = await createProGroup(world);
  const [adaPage, benPage] = await Promise.all([open(ada, { path }), open(ben, { path })]);

  await test.step('Attach receipt opens the Paywall on the free plan', async () => {
    await openFilledForm(benPage);
    await button(benPage, 'Attach receipt').click();
    await expectPaywall(benPage, 'Receipt photos are part of Pro');
  });

  await test.step('a Pro member attaches a large, sideways photo that carries a location', async () => {
    const original = await createSidewaysPhoto();
    expect(await sharp(original).metadata()).toMatchObject({ width: 4000, height: 3000, orientation: 6 });
    await openFilledForm(adaPage);
    await attachFromGallery(adaPage, original);
    await expectPhoto(adaPage, 'receipt-field');
    await saveExpenseForm(adaPage);
    await getEntryRow(adaPage).click();
    await expectPhoto(adaPage, 'receipt-card');
  });

  await test.step('the stored file is an upright 1600 px JPEG at quality 0.7 with no EXIF', async () => {
    const stored = await readStoredPhoto(group);
    const metadata = await sharp(stored).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 1600 });
    expect(metadata.exif).toBeUndefined();
    expect(stored.length).toBeLessThanOrEqual(PHOTO_MAX_BYTES);
    expect(await findMarkerCorner(stored)).toBe('topLeft');
    const reference = await sharp(stored).jpeg({ quality: 70 }).toBuffer();
    expect(readQuantisationTable(stored)).toEqual(readQuantisationTable(reference));
  });

  await test.step('a second member on the free plan opens the photo', async () => {
    const [expense] = await group.rows('expenses');
    await go(benPage, `${path}/expenses/${expense.id}`);
    await button(benPage, 'View receipt').click();
    await expectPhoto(benPage, 'receipt-viewer');
  });
});

test('an expense starts from a camera photo that is retaken and rotated', async ({ world, open }) => {
  const { ada, group, path } = await createProGroup(world);
  const page = await open(ada, { ...(await launchCameraBrowser()), path: `${path}/receipts` });

  async function takePhoto() {
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await button(page, 'Take photo').click();
    await expectPhoto(page, 'receipt-capture', 480);
  }

  await button(page, 'Expense from a photo').click();
  await page.getByRole('switch', { name: 'Torch' }).check();
  await takePhoto();
  await button(page, 'Retake').click();
  await takePhoto();
  await button(page, 'Rotate').click();
  await button(page, 'Use photo').click();

  await fillExpenseForm(page, { amount: '42,80', title: 'Groceries', note: 'Saturday' });
  await expectPhoto(page, 'receipt-peek', 640);
  await expect(page.getByTestId('receipt-peek')).toBeInViewport({ ratio: 0.99 });
  await saveExpenseForm(page);
  await expect(page.getByTestId('receipt-tile')).toContainText('Groceries');
  expect(await sharp(await readStoredPhoto(group)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 640,
    height: 480,
  });
});

test('a refused camera and unusable files each get a message, and the form stays', async ({
  world,
  open,
}) => {
  const { ada, path } = await createProGroup(world);
  const page = await open(ada, { path });
  const oversizedPath = test.info().outputPath('oversized.jpg');
  writeFileSync(oversizedPath, Buffer.concat([await createReceiptPhoto()], LIMITS.pickedPhotoBytes + 1));
  await openFilledForm(page);
  await button(page, 'Attach receipt').click();

  await expect(text(page, 'Camera access is off')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  for (const [file, expectedMessage] of [
    [{ name: 'bill.pdf', mimeType: 'application/pdf', buffer: Buffer.from('%PDF-1.7') }, 'isn’t a photo'],
    [oversizedPath, 'over 50 MB'],
    [Buffer.from('text in a .jpg file'), 'isn’t a photo'],
  ]) {
    await pickFromGallery(page, file);
    await expect(sheet(page).getByRole('alert')).toContainText(expectedMessage);
  }

  await sheet(page).getByRole('button', { name: 'Close' }).click();
  await expect(field(page, 'Title')).toHaveValue('Groceries');
});

test('a photo attached offline survives a restart and uploads on reconnect', async ({ world, open }) => {
  const { ada, group, path } = await createProGroup(world);
  const page = await open(ada, { path });
  await openFilledForm(page);
  await setAirplaneMode(page, true);
  await attachFromGallery(page, await createReceiptPhoto());
  await saveExpenseForm(page);

  await restartApp(page);
  await getEntryRow(page).click();
  await expectPhoto(page, 'receipt-card');
  await expect(text(page, 'Uploads when you’re online')).toBeVisible();

  await setAirplaneMode(page, false);
  expect(await sharp(await readStoredPhoto(group)).metadata()).toMatchObject({ height: 1600 });
});

test('a failed upload offers Save without photo and Retry', async ({ world, open }) => {
  const { ada, group, path } = await createProGroup(world);
  const page = await open(ada, { path });
  await setUploadsFailing(page, true);

  await test.step('Save without photo sends the pending expense', async () => {
    await openFilledForm(page);
    await attachFromGallery(page, await createReceiptPhoto());
    await saveExpenseForm(page);
    await getEntryRow(page, 'Pending').click();
    await button(page, 'Save without photo').click();
    await expect.poll(() => group.rows('expenses')).toMatchObject([{ title: 'Groceries', receiptKey: null }]);
  });

  await test.step('Retry uploads a photo attached to the existing expense', async () => {
    await attachFromGallery(page, await createReceiptPhoto());
    await expect(button(page, 'Retry')).toBeVisible();
    await setUploadsFailing(page, false);
    await button(page, 'Retry').click();
    expect(await readStoredPhoto(group)).toBeDefined();
  });
});

test('replacing and removing a receipt deletes both files', async ({ world, open }) => {
  const { ada, group, path } = await createProGroup(world);
  const expense = await addExpenseWithReceipt(group, ada);
  const page = await open(ada, { path: `${path}/expenses/${expense.id}` });
  const listFiles = () => world.server.media.listFiles(ada.userId);

  await button(page, 'Replace receipt').click();
  await pickFromGallery(page, await createReceiptPhoto());
  await button(page, 'Use photo').click();
  await expect.poll(() => world.server.media.getFile(expense.receiptKey)).toBeUndefined();
  expect(await listFiles()).toHaveLength(1);

  await button(page, 'Remove receipt').click();
  await button(page, 'Remove').click();
  await expect(button(page, 'Attach receipt')).toBeVisible();
  await expect.poll(listFiles).toEqual([]);
});

test('without a MediaStore the app says that receipts are unavailable', async ({ world, open }) => {
  const { ben, path } = await createProGroup(world);
  const page = await open(null);
  await page.evaluate(() => delete window.quotino.services.media);
  await signIn(page, ben.userId);

  await go(page, `${path}/expenses/new`);
  await button(page, 'Attach receipt').click();
  await expect(toast(page)).toContainText('Receipt photos aren’t available in this version of Quotino.');
  await expect(page).toHaveURL(/expenses\/new$/);
});
