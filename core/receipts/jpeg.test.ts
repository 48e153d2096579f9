import sharp from 'sharp';
import { stripJpegMetadata } from './jpeg';

const XMP = '<x:xmpmeta xmlns:x="adobe:ns:meta/">Milano</x:xmpmeta>';

const createTaggedJpeg = () =>
  sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '45/1 27/1 0/1' } })
    .withXmp(XMP)
    .withIccProfile('p3')
    .jpeg()
    .toBuffer();

test.each(['exif', 'xmp'])('removes the %s segment', async (segment) => {
  const jpeg = await createTaggedJpeg();
  expect(await sharp(jpeg).metadata()).toHaveProperty(segment);
  expect(await sharp(stripJpegMetadata(jpeg)).metadata()).not.toHaveProperty(segment);
});

test('keeps the colour profile', async () => {
  expect(await sharp(stripJpegMetadata(await createTaggedJpeg())).metadata()).toHaveProperty('icc');
});

test('leaves the pixels unchanged', async () => {
  const jpeg = await createTaggedJpeg();
  expect(await sharp(stripJpegMetadata(jpeg)).raw().toBuffer()).toEqual(await sharp(jpeg).raw().toBuffer());
});

test('throws for data that is not a JPEG', () => {
  expect(() => stripJpegMetadata(Buffer.from('%PDF-1.7'))).toThrow('SOI marker');
});

test('throws for a JPEG that ends inside its headers', async () => {
  const truncated = (await createTaggedJpeg()).subarray(0, 100);
  expect(() => stripJpegMetadata(truncated)).toThrow('bounds');
});
