import JsBarcode from 'jsbarcode';
import { create as createQrCode } from 'qrcode';
import { sum } from '@/core/collections';
import type { CardCode } from './formats';

export const JSBARCODE_FORMATS = {
  ean13: 'EAN13',
  ean8: 'EAN8',
  upca: 'UPC',
  code128: 'CODE128',
  code39: 'CODE39',
} as const;
export const QR_ERROR_CORRECTION = 'M';

/** Blank margin on each side of a symbol, in modules. A module is the narrowest bar, or one QR cell. */
const QUIET_ZONE_MODULES = { linear: 11, qr: 4 };
/** In points; about 0.25 mm on a phone. A barcode whose modules would be narrower is rotated. */
const MIN_UPRIGHT_MODULE_SIZE = 1.5;
const MAX_LINEAR_MODULE_SIZE = 3.5;
const MAX_QR_MODULE_SIZE = 12;

export interface Viewport {
  width: number;
  height: number;
  pixelRatio: number;
}

/** All lengths are in points. */
export interface CodeLayout {
  moduleSize: number;
  /** The length of the symbol without its quiet zones. */
  symbolSize: number;
  quietZone: number;
  isRotated: boolean;
}

function countModules({ format, code }: CardCode): number {
  if (format === 'qr') return createQrCode(code, { errorCorrectionLevel: QR_ERROR_CORRECTION }).modules.size;
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, code, { format: JSBARCODE_FORMATS[format], flat: true });
  return sum(output.encodings.map(({ data }) => data.length));
}

/** Rounds `size` down to integer device pixels for sharp edges, except below 2, where that could halve the symbol. */
function snapToPixels(size: number, pixelRatio: number): number {
  const pixelCount = Math.floor(size * pixelRatio);
  return pixelCount >= 2 ? pixelCount / pixelRatio : size;
}

/** Returns the largest layout at which the valid `cardCode` and its quiet zones fit in `viewport`. */
export function computeCodeLayout(cardCode: CardCode, { width, height, pixelRatio }: Viewport): CodeLayout {
  const isQr = cardCode.format === 'qr';
  const symbolModules = countModules(cardCode);
  const quietZoneModules = isQr ? QUIET_ZONE_MODULES.qr : QUIET_ZONE_MODULES.linear;
  const totalModules = symbolModules + 2 * quietZoneModules;
  const maxModuleSize = isQr ? MAX_QR_MODULE_SIZE : MAX_LINEAR_MODULE_SIZE;
  const fitModuleSize = (length: number) =>
    snapToPixels(Math.min(length / totalModules, maxModuleSize), pixelRatio);

  const isRotated = !isQr && height > width && fitModuleSize(width) < MIN_UPRIGHT_MODULE_SIZE;
  const linearLength = isRotated ? height : width;
  const moduleSize = fitModuleSize(isQr ? Math.min(width, height) : linearLength);
  return {
    moduleSize,
    symbolSize: symbolModules * moduleSize,
    quietZone: quietZoneModules * moduleSize,
    isRotated,
  };
}
