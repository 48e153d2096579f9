import { addDays } from '@/core/days/day';
import { SHOPS } from '@/dev/demo/receiptImage';
import { button, go, setSwitches, text, toast } from '../e2e/support/phone';
import {
  addExpenseWithReceipt,
  createReceiptPhoto,
  expectPhoto,
  launchCameraBrowser,
  pickFromGallery,
  setUploadsFailing,
} from '../e2e/support/receipts';
import { tour } from './capture';

tour('receipts-capture', async ({ world, open, shot, t }) => {
  const giulia = await world.person('Giulia', { pro: true });
  const group = await world.group(giulia, { name: 'Casa Navigli', externals: ['Pablo'] });
  const camera = await launchCameraBrowser();
  const page = await open(giulia, { ...camera, path: `/groups/${group.id}/receipts` });

  await text(page, t('receipts.grid.emptyTitle')).waitFor();
  await shot(page, 'empty');
  await button(page, t('receipts.grid.startExpense')).click();
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await shot(page, 'camera');
  await pickFromGallery(page, await createReceiptPhoto(), t('receipts.capture.gallery'));
  await expectPhoto(page, 'receipt-capture');
  await shot(page, 'review');
  await button(page, t('receipts.capture.usePhoto')).click();
  await expectPhoto(page, 'receipt-peek');
  await page.getByTestId('receipt-field').scrollIntoViewIfNeeded();
  await shot(page, 'form');
});

tour('receipts-browse', async ({ world, open, shot, t }) => {
  const giulia = await world.person('Giulia', { pro: true });
  const group = await world.group(giulia, { name: 'Casa Navigli', externals: ['Pablo'] });
  for (const [index, title] of Object.keys(SHOPS).entries()) {
    const amountMinor = index === 4 ? 100_000_000 : 2840 + index * 1315;
    await addExpenseWithReceipt(group, giulia, {
      title,
      amountMinor,
      date: addDays(world.today(), -index * index),
    });
  }
  const page = await open(giulia, { path: `/groups/${group.id}/receipts` });

  await page.waitForFunction(() => document.querySelectorAll('[data-testid=receipt-tile] img').length === 7);
  await shot(page, 'grid');
  await page.getByTestId('receipt-tile').first().click();
  await expectPhoto(page, 'receipt-viewer');
  await shot(page, 'viewer');

  await button(page, t('receipts.viewer.openExpense')).click();
  await button(page, t('receipts.removeLabel')).scrollIntoViewIfNeeded();
  await shot(page, 'detail');
  await button(page, t('receipts.removeLabel')).click();
  await shot(page, 'remove');
  await button(page, t('common.cancel')).click();

  await button(page, t('receipts.replaceLabel')).click();
  await pickFromGallery(page, Buffer.from('text'), t('receipts.capture.gallery'));
  await text(page, t('receipts.photoError.notAnImage')).waitFor();
  await shot(page, 'denied');

  await setSwitches(page, { offline: true });
  await pickFromGallery(page, await createReceiptPhoto(), t('receipts.capture.gallery'));
  await button(page, t('receipts.capture.usePhoto')).click();
  await toast(page).waitFor();
  await shot(page, 'offline');

  await setUploadsFailing(page, true);
  await setSwitches(page, { offline: false });
  await button(page, t('receipts.upload.saveWithoutPhoto')).scrollIntoViewIfNeeded();
  await shot(page, 'failed');

  await world.patch(`users/${giulia.userId}`, { plan: 'free' });
  await go(page, `/groups/${group.id}/receipts/capture`);
  await text(page, t('receipts.proOnly')).waitFor();
  await shot(page, 'free');
});
