const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const MARKER_BYTES = 2;

/** APP1 (EXIF and XMP), APP13 (IPTC) and comments. The colour profile in APP2 is kept. */
const METADATA_MARKERS = new Set([0xffe1, 0xffed, 0xfffe]);

/**
 * Returns `jpeg` without its metadata segments; the pixels are untouched. The iOS encoder writes an EXIF segment
 * even for a redrawn image. Throws if `jpeg` is not a well-formed JPEG.
 */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  if (view.getUint16(0) !== START_OF_IMAGE) throw new Error('jpeg does not begin with the SOI marker.');

  const output = new Uint8Array(jpeg.length);
  output.set(jpeg.subarray(0, MARKER_BYTES));
  let readOffset = MARKER_BYTES;
  let writeOffset = MARKER_BYTES;

  while (view.getUint16(readOffset) !== START_OF_SCAN) {
    const segmentLength = MARKER_BYTES + view.getUint16(readOffset + MARKER_BYTES);
    if (!METADATA_MARKERS.has(view.getUint16(readOffset))) {
      output.set(jpeg.subarray(readOffset, readOffset + segmentLength), writeOffset);
      writeOffset += segmentLength;
    }
    readOffset += segmentLength;
  }

  const scanData = jpeg.subarray(readOffset);
  output.set(scanData, writeOffset);
  return output.slice(0, writeOffset + scanData.length);
}
