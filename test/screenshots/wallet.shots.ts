import { createCard, seedCards } from '@/dev/demo/cards';
import { launchFakeCamera } from '../e2e/support/cardCamera';
import { test } from '../e2e/support/fixtures';
import { button, field, go, heading, setSwitches, text, toast } from '../e2e/support/phone';
import { getCardTile } from '../e2e/support/wallet';
import { tour } from './capture';

let camera;

test.beforeAll(async ({}, { outputDir }) => {
  camera = await launchFakeCamera(outputDir);
  await camera.showBarcode('Code93', 'MEMBER42');
});

test.afterAll(() => camera.phoneOptions.browser.close());

tour('wallet', async ({ world, open, shot, t }) => {
  const [giulia, marco, lea] = await Promise.all(
    ['Giulia', 'Marco', 'Léa'].map((name) => world.person(name, { pro: true })),
  );
  const flat = await world.group(giulia, { name: 'Casa Navigli', members: [marco, lea] });
  const trip = await world.group(marco, { name: 'Lisbon weekend', icon: '✈️', members: [giulia] });
  const page = await open(giulia, { path: `/groups/${flat.id}?tab=cards` });
  await heading(page, t('wallet.group.emptyTitle')).waitFor();
  await shot(page, 'group-empty');

  await seedCards({ giulia, marco, lea, flat, trip });
  await createCard(marco, {
    storeName: 'Cooperativa Agricola della Valle Padana',
    format: 'code128',
    code: '000417',
    colour: 'pink',
    sharedGroupIds: [flat.id],
  });
  await getCardTile(page, 'Cooperativa').waitFor();
  await shot(page, 'group');
  await button(page, t('wallet.group.shareCard')).click();
  await shot(page, 'share-sheet');
  await button(page, t('common.close')).click();
  await button(page, t('common.back')).click();

  await go(page, '/wallet');
  await getCardTile(page, 'Bookshop').waitFor();
  await shot(page, 'list');
  for (const [storeName, state] of [
    ['Supermarket', 'display-ean13'],
    ['Coffee bar', 'display-qr'],
    ['Cooperativa', 'display-shared'],
    ['Fuel station', 'display-rotated'],
  ]) {
    await getCardTile(page, storeName).click();
    await shot(page, state);
    await button(page, t('common.close')).click();
  }

  await setSwitches(page, { offline: true });
  await getCardTile(page, 'Supermarket').click();
  await button(page, t('wallet.editCard')).click();
  await shot(page, 'edit');
  await button(page, t('wallet.deletion.action')).scrollIntoViewIfNeeded();
  await shot(page, 'edit-sharing');
  await button(page, t('wallet.deletion.action')).click();
  await shot(page, 'delete');
  await button(page, t('common.cancel')).click();
  await page.getByRole('switch', { name: 'Lisbon weekend' }).click();
  await button(page, t('wallet.form.save')).click();
  await heading(page, 'Supermarket').waitFor();
  await button(page, t('common.close')).click();
  await toast(page).waitFor({ state: 'hidden' });
  await shot(page, 'pending');
});

tour('wallet-add', async ({ world, open, shot, t }) => {
  const owner = await world.person('Sam');
  const page = await open(owner, { ...camera.phoneOptions, permissions: [], path: '/wallet' });
  await heading(page, t('wallet.empty.title')).waitFor();
  await shot(page, 'empty');
  await button(page, t('wallet.addCard')).click();
  await text(page, t('wallet.scanner.denied')).waitFor();
  await shot(page, 'camera-denied');

  await page.context().grantPermissions(['camera']);
  await button(page, t('wallet.scanCard')).click();
  await text(page, t('wallet.scanner.unsupportedFormat')).waitFor();
  await shot(page, 'scanner');
  await button(page, t('common.close')).click();
  await field(page, t('wallet.form.code')).fill('4006381333932');
  await button(page, t('wallet.form.save')).click();
  await shot(page, 'errors');
});
