import sharp from 'sharp';
import { sum } from '@/core/collections';
import { FORMAT_NAMES } from '@/core/wallet/formats';
import { createCard } from '@/dev/demo/cards';
import { decodeBarcode } from './support/barcodes';
import { expect, test } from './support/fixtures';
import { button, go, setVisibility } from './support/phone';
import { getCodeSymbol } from './support/wallet';

const VIEWPORT = { width: 360, height: 740 };
const AREA_BELOW_HEADER = { ...VIEWPORT, x: 0, y: 70 };

const CARDS = [
  { format: 'ean13', code: '4006381333931' },
  { format: 'ean8', code: '96385074' },
  { format: 'upca', code: '036000291452' },
  { format: 'code128', code: '000417' },
  { format: 'code39', code: 'BK-20937' },
  { format: 'qr', code: ' {"member":"0042","name":"Léa"}\nv2' },
  { format: 'qr', code: 'member/42-'.repeat(100) },
  { format: 'code128', code: 'Member-0/abc'.repeat(4), isRotated: true },
  { format: 'code39', code: '6341-AB7'.repeat(4), isRotated: true },
];

/** Returns the luminance range of the middle pixel row of `image`, and its narrower light margin in modules. */
async function measureScanLine(image: Buffer) {
  const { width, height } = await sharp(image).metadata();
  const top = Math.floor(height / 2);
  const pixels = [
    ...(await sharp(image).extract({ left: 0, top, width, height: 1 }).greyscale().raw().toBuffer()),
  ];
  const bits = pixels.map((luminance) => (luminance < 128 ? '1' : '0')).join('');
  const runLengths = bits.match(/0+|1+/g).map((run) => run.length);
  const narrowestRun = Math.min(...runLengths);
  const moduleRuns = runLengths.filter((length) => length < 2 * narrowestRun);
  const moduleSize = sum(moduleRuns) / moduleRuns.length;
  return {
    luminanceRange: [Math.min(...pixels), Math.max(...pixels)],
    quietZoneModules: Math.round(Math.min(runLengths[0], runLengths.at(-1)) / moduleSize),
  };
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`an independent decoder reads every format at 360 wide in the ${colorScheme} theme`, async ({
    world,
    open,
  }) => {
    const owner = await world.person('Ada', { pro: true });
    const cardIds = [];
    for (const { format, code } of CARDS) cardIds.push(await createCard(owner, { format, code }));
    const page = await open(owner, { colorScheme, viewport: VIEWPORT, deviceScaleFactor: 2 });

    for (const [index, { format, code, isRotated }] of CARDS.entries()) {
      await test.step(`${format}, ${code.length} characters`, async () => {
        await go(page, `/cards/${cardIds[index]}`);
        await expect(getCodeSymbol(page, FORMAT_NAMES[format]).locator('path')).toBeVisible();
        const screenshot = await page.screenshot({ clip: AREA_BELOW_HEADER });
        const image = await sharp(screenshot)
          .rotate(isRotated ? -90 : 0)
          .toBuffer();
        expect(await decodeBarcode(image, format)).toBe(code);

        const { luminanceRange, quietZoneModules } = await measureScanLine(image);
        expect(luminanceRange).toEqual([0, 255]);
        expect(quietZoneModules).toBeGreaterThanOrEqual(format === 'qr' ? 4 : 11);
        await button(page, 'Close').click();
      });
    }
  });
}

test('checkout mode is enabled only while a card is displayed in the foreground', async ({ world, open }) => {
  const owner = await world.person('Ada');
  const page = await open(owner, { path: `/cards/${await createCard(owner)}` });
  const isCheckoutMode = () => page.evaluate(() => window.quotino.isCheckoutMode);

  await expect.poll(isCheckoutMode).toBe(true);
  await setVisibility(page, 'hidden');
  await expect.poll(isCheckoutMode).toBe(false);
  await setVisibility(page, 'visible');
  await expect.poll(isCheckoutMode).toBe(true);
  await button(page, 'Close').click();
  await expect.poll(isCheckoutMode).toBe(false);
});
