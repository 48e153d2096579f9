import { chromium, expect, test, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { drawReceipt } from '@/dev/demo/receiptImage';
import { uploadReceipt } from '@/dev/demo/receipts';
import type { ExpensePlan, ScenarioGroup } from '@/dev/scenario/group';
import type { Person } from '@/dev/scenario/person';
import { launchOptions } from './config';
import { button } from './phone';

const PURCHASE = { title: 'Groceries', amountMinor: 4280, date: '2027-01-08' };
const MARKER = { create: { width: 300, height: 300, channels: 3, background: 'red' } } as const;

export const createReceiptPhoto = () => drawReceipt(PURCHASE);

/**
 * Creates a 12-megapixel JPEG as a phone stores a portrait photo: landscape pixels, an EXIF orientation and a
 * location. Seen upright, it has a red marker in its top left corner.
 */
export async function createSidewaysPhoto(amountMinor = PURCHASE.amountMinor): Promise<Buffer> {
  const size = { width: 3000, height: 4000 };
  const sensorNoise = { create: { ...size, channels: 3, noise: { type: 'gaussian', mean: 250, sigma: 5 } } };
  const upright = await sharp(await drawReceipt({ ...PURCHASE, amountMinor }))
    .resize(size)
    .composite([
      { input: sensorNoise, blend: 'multiply' },
      { input: MARKER, gravity: 'northwest' },
    ])
    .jpeg({ quality: 95 })
    .toBuffer();
  return sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 27/1 0/1' } })
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Returns the corner of `jpeg` that has the red marker. */
export async function findMarkerCorner(jpeg: Buffer) {
  const gridSize = 40;
  const pixels = await sharp(jpeg).resize(gridSize, gridSize, { fit: 'fill' }).raw().toBuffer();
  const cornerIndexes = {
    topLeft: 0,
    topRight: gridSize - 1,
    bottomLeft: gridSize * (gridSize - 1),
    bottomRight: gridSize ** 2 - 1,
  };
  return Object.entries(cornerIndexes).find(
    ([, index]) => pixels[3 * index] - pixels[3 * index + 1] > 200,
  )?.[0];
}

/** Launches a browser whose camera shows a receipt at 480 x 640, and returns the options for `open`. */
export async function launchCameraBrowser() {
  const framePath = test.info().outputPath('camera.mjpeg');
  // The frame is flipped because expo-camera mirrors the preview of a desktop camera.
  await sharp(await createReceiptPhoto())
    .resize(360, 480)
    .flop()
    .extend({ top: 80, bottom: 80, left: 60, right: 60, extendWith: 'copy' })
    .jpeg()
    .toFile(framePath);
  const browser = await chromium.launch(
    launchOptions(['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${framePath}`]),
  );
  return { browser, permissions: ['camera'] };
}

export async function addExpenseWithReceipt(group: ScenarioGroup, owner: Person, plan: ExpensePlan = {}) {
  const receiptKey = await uploadReceipt(owner, await drawReceipt(group.expenseFields(owner, plan)));
  return group.addExpense(owner, { ...plan, receiptKey });
}

/** Picks `file`, given as JPEG bytes, a path or a Playwright file payload, on the open capture screen. */
export async function pickFromGallery(page: Page, file, buttonLabel = 'Choose from gallery') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, buttonLabel).click()]);
  await chooser.setFiles(
    Buffer.isBuffer(file) ? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file } : file,
  );
}

export const locatePhoto = (container: Locator) => container.getByTestId('receipt-photo').locator('img');

/** Waits until the element with `testId` displays a decoded photo that is `expectedWidth` pixels wide. */
export const expectPhoto = (page: Page, testId: string, expectedWidth = 1200) =>
  expect(locatePhoto(page.getByTestId(testId)).filter({ visible: true }).last()).toHaveJSProperty(
    'naturalWidth',
    expectedWidth,
  );

export const setUploadsFailing = (page: Page, failAll: boolean) =>
  page.evaluate((state) => window.quotino.uploadFaults.setState(state), { failAll });
