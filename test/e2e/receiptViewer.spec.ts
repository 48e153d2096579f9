import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { readMediaFile } from '@/dev/functions/mediaDirectory';
import { expect, test } from './support/fixtures';
import { setAirplaneMode } from './support/network';
import { button, heading, restartApp, text } from './support/phone';
import { addExpenseWithReceipt, expectPhoto, locatePhoto } from './support/receipts';

const STEP_COUNT = 10;

/** Moves one finger per `[startX, endX]` pair horizontally across the middle of the screen. */
async function dragFingers(page: Page, ...paths: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const touchPoints = paths.map(([startX, endX], id) => ({
      id,
      x: startX + ((endX - startX) * step) / STEP_COUNT,
      y: 400,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const readZoom = (page: Page) =>
  page.getByTestId('receipt-zoom').evaluate((element) => {
    const matrix = new DOMMatrix(getComputedStyle(element).transform);
    return { scale: matrix.a, x: matrix.e };
  });

test('a member browses the group’s receipts', async ({ world, open }) => {
  const [ada, ben] = await Promise.all([world.person('Ada', { pro: true }), world.person('Ben')]);
  const group = await world.group(ada, { members: [ben] });
  await addExpenseWithReceipt(group, ada, { title: 'Market', date: '2026-11-03' });
  const olderExpense = await addExpenseWithReceipt(group, ada, { title: 'Aperitivo', date: '2026-10-30' });
  await group.addExpense(ada, { title: 'Rent' });
  const page = await open(ben, { path: `/groups/${group.id}/receipts`, hasTouch: true });
  const tiles = page.getByTestId('receipt-tile');

  await test.step('the grid groups thumbnails by month', async () => {
    await expect(heading(page, /2026$/)).toHaveText(['November 2026', 'October 2026']);
    await expect(locatePhoto(tiles)).toHaveCount(2);
  });

  await test.step('a pinch zooms in', async () => {
    await tiles.first().click();
    await expectPhoto(page, 'receipt-viewer');
    await dragFingers(page, [160, 50], [230, 340]);
    await expect.poll(async () => (await readZoom(page)).scale).toBeGreaterThan(2);
  });

  await test.step('a pan moves the zoomed photo', async () => {
    await dragFingers(page, [100, 300]);
    await expect.poll(async () => (await readZoom(page)).x).toBeGreaterThan(100);
  });

  await test.step('a double tap zooms out, and another zooms in', async () => {
    await page.mouse.dblclick(195, 400, { delay: 30 });
    await expect.poll(() => readZoom(page)).toEqual({ scale: 1, x: 0 });
    await page.mouse.dblclick(195, 400, { delay: 30 });
    await expect.poll(() => readZoom(page)).toEqual({ scale: 2.5, x: 0 });
  });

  await test.step('Share hands over the stored file', async () => {
    await button(page, 'Next receipt').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share').click()]);
    expect(download.suggestedFilename()).toBe('receipt-2026-10-30.jpg');
    expect(readFileSync(await download.path())).toEqual(readMediaFile(olderExpense.receiptKey));
  });

  await test.step('a swipe shows the previous receipt', async () => {
    await dragFingers(page, [80, 320]);
    await expect(text(page, '1 of 2')).toBeVisible();
  });

  await test.step('a photo already seen opens offline after a restart', async () => {
    await setAirplaneMode(page, true);
    await restartApp(page);
    await tiles.last().click();
    await expectPhoto(page, 'receipt-viewer');
  });
});
