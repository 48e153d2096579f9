import { buildOwnedCardsQuery } from '@/functions/src/wallet/documents';
import { test } from './support/cardCamera';
import { expect } from './support/fixtures';
import { button, field, heading, tab, text } from './support/phone';
import { getCardTile, getCodeSymbol } from './support/wallet';

test('check 10: a scanned product barcode is saved as ean13 and shown full screen', async ({
  world,
  camera,
  open,
}) => {
  const owner = await world.person('Ada');
  await camera.showBarcode('EAN13', '4006381333931');
  const page = await open(owner, camera.phoneOptions);
  await tab(page, 'Wallet').click();
  await expect(heading(page, 'No cards yet')).toBeVisible();

  await button(page, 'Add card').click();
  await expect(field(page, 'Code')).toHaveValue('4006381333931');
  await field(page, 'Store').fill('Stationer');
  await button(page, 'Save card').click();
  await expect
    .poll(() => world.query(buildOwnedCardsQuery(owner.userId)))
    .toMatchObject([{ format: 'ean13' }]);

  await getCardTile(page, 'Stationer').click();
  await expect(getCodeSymbol(page, 'EAN-13')).toBeVisible();
  await expect(text(page, '4006381333931')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
});

const OTHER_FORMAT_SCANS = [
  ['EAN8', '96385074', 'EAN-8'],
  ['UPCA', '036000291452', 'UPC-A'],
  ['Code128', '000417', 'Code 128'],
  ['Code39', 'BK-20937', 'Code 39'],
  ['QRCode', '{"member":"0042","name":"Léa"}\nv2', 'QR'],
];

test('the scanner reads the other five formats unchanged', async ({ world, camera, open }) => {
  const page = await open(await world.person('Ada'), { ...camera.phoneOptions, path: '/cards/new' });
  for (const [zxingFormat, code, formatName] of OTHER_FORMAT_SCANS) {
    await test.step(formatName, async () => {
      await camera.showBarcode(zxingFormat, code);
      await button(page, 'Scan a card').click();
      await expect(field(page, 'Code')).toHaveValue(code);
      await expect(page.getByRole('checkbox', { name: formatName })).toBeChecked();
    });
  }
});

test('the scanner reports an unsupported format', async ({ world, camera, open }) => {
  await camera.showBarcode('Code93', 'MEMBER42');
  const page = await open(await world.person('Ada'), { ...camera.phoneOptions, path: '/cards/scan' });
  await expect(page.getByRole('alert')).toContainText('Quotino can’t show this kind of code.');
});

test('the scanner suggests typing after 10 s without a result', async ({ world, camera, open }) => {
  const page = await open(await world.person('Ada'), { ...camera.phoneOptions, path: '/cards/scan' });
  const hint = text(page, /Can’t read it\?/);
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeVisible();
  await expect(hint).toBeHidden();
  await expect(hint).toBeVisible();
  await button(page, 'Type code').click();
  await expect(field(page, 'Code')).toBeEditable();
});

test('a denied camera permission shows manual entry', async ({ world, camera, open }) => {
  const page = await open(await world.person('Ada'), {
    ...camera.phoneOptions,
    permissions: [],
    path: '/cards/scan',
  });
  await expect(text(page, /Camera access is off/)).toBeVisible();
  await expect(field(page, 'Code')).toBeEditable();
});
