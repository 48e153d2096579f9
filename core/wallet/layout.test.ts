import fc from 'fast-check';
import { computeCodeLayout } from './layout';

const VIEWPORT = { width: 360, height: 660, pixelRatio: 3 };
const EAN_13 = { format: 'ean13', code: '4006381333931' };

test('a barcode has a quiet zone of 11 modules', () => {
  expect(computeCodeLayout(EAN_13, VIEWPORT)).toEqual({
    moduleSize: 3,
    symbolSize: 95 * 3,
    quietZone: 11 * 3,
    isRotated: false,
  });
});

test('a QR code has a quiet zone of 4 modules', () => {
  expect(computeCodeLayout({ format: 'qr', code: '7710' }, VIEWPORT)).toMatchObject({
    symbolSize: 21 * 12,
    quietZone: 4 * 12,
  });
});

test('a module covers an integer number of device pixels', () => {
  const { moduleSize } = computeCodeLayout(EAN_13, { ...VIEWPORT, pixelRatio: 2.625 });
  expect(moduleSize * 2.625).toBeCloseTo(8);
});

test('a long barcode is rotated', () => {
  expect(computeCodeLayout({ format: 'code39', code: '6341740012345678' }, VIEWPORT).isRotated).toBe(true);
});

test('the largest valid QR content can be encoded', () => {
  const { symbolSize, moduleSize } = computeCodeLayout({ format: 'qr', code: '€'.repeat(777) }, VIEWPORT);
  expect(symbolSize / moduleSize).toBeCloseTo(177);
});

test('a symbol and its quiet zones always fit in the viewport', () => {
  const cardCodes = fc.record({
    format: fc.constantFrom('code128', 'code39', 'qr'),
    code: fc.stringMatching(/^[0-9A-Z]{1,32}$/, { size: 'max' }),
  });
  const viewports = fc.record({
    width: fc.integer({ min: 280, max: 430 }),
    height: fc.integer({ min: 100, max: 850 }),
    pixelRatio: fc.constantFrom(1, 2, 2.625, 3),
  });
  fc.assert(
    fc.property(cardCodes, viewports, (cardCode, viewport) => {
      const { symbolSize, quietZone, isRotated } = computeCodeLayout(cardCode, viewport);
      expect(symbolSize + 2 * quietZone).toBeLessThan((isRotated ? viewport.height : viewport.width) + 1e-6);
    }),
  );
});
