import {
  BarcodeFormat,
  BinaryBitmap,
  DecodeHintType,
  HybridBinarizer,
  MultiFormatReader,
  RGBLuminanceSource,
} from '@zxing/library';
import sharp from 'sharp';

const ZXING_FORMATS = {
  ean13: BarcodeFormat.EAN_13,
  ean8: BarcodeFormat.EAN_8,
  upca: BarcodeFormat.UPC_A,
  code128: BarcodeFormat.CODE_128,
  code39: BarcodeFormat.CODE_39,
  qr: BarcodeFormat.QR_CODE,
};

export async function decodeBarcode(image: Buffer, format: string): Promise<string> {
  const { data, info } = await sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true });
  const source = new RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
  const hints = new Map([[DecodeHintType.POSSIBLE_FORMATS, [ZXING_FORMATS[format]]]]);
  // By default ZXing skips too many rows to find the finder patterns of a dense QR code.
  if (format === 'qr') hints.set(DecodeHintType.TRY_HARDER, true);
  return new MultiFormatReader().decode(new BinaryBitmap(new HybridBinarizer(source)), hints).getText();
}
