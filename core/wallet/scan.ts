import { fail, ok, type Result } from '@/core/result';
import { GTIN_LENGTHS, validateCode, type CardCode, type CodeError } from './formats';

export type ScanError = CodeError | 'unsupportedFormat';

/** Scanners report UPC-A as either type, with or without the leading zero of its EAN-13 form. */
function parseRetailCode(data: string): CardCode {
  const code = data.length === GTIN_LENGTHS.ean13 && data.startsWith('0') ? data.slice(1) : data;
  return { format: code.length === GTIN_LENGTHS.upca ? 'upca' : 'ean13', code };
}

function parseScan(scannerType: string, data: string): CardCode | undefined {
  switch (scannerType) {
    case 'ean13':
    case 'upc_a':
    case 'upca':
      return parseRetailCode(data);
    case 'code128':
      // Android prefixes GS1-128 data with the symbology identifier "]C1", which is not part of the content.
      return { format: scannerType, code: data.replace(/^\]C1/, '') };
    // On iOS, expo-camera's ZXing reader reports the AVFoundation identifier instead of its own type.
    case 'org.iso.Code39':
    case 'code39':
      return { format: 'code39', code: data };
    case 'ean8':
    case 'qr':
      return { format: scannerType, code: data };
    default:
      return undefined;
  }
}

/** Converts an expo-camera barcode type and its `data` to the format and code that render the same symbol. */
export function normaliseScan(scannerType: string, data: string): Result<CardCode, ScanError> {
  const cardCode = parseScan(scannerType, data);
  if (!cardCode) return fail('unsupportedFormat');
  const error = validateCode(cardCode);
  return error ? fail(error) : ok(cardCode);
}
