import { mkdirSync, readFileSync, renameSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { launchOptions } from './config';
import { test as base } from './fixtures';

const FRAME = { width: 640, height: 480, channels: 3, background: '#d8d4cc' } as const;

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
});

interface FakeCamera {
  /** Options for `open` that select the browser with this camera. */
  phoneOptions: { browser: Browser; permissions: string[] };
  /** Sets the frame for the next time the camera starts. `format` is a ZXing format name. */
  showBarcode(format: string, content: string): Promise<void>;
}

async function renderBarcode(format: string, content: string): Promise<Buffer> {
  const { svg } = await writeBarcode(content, { format, scale: format === 'QRCode' ? 8 : 3 });
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Replaces `framePath` atomically, because Chromium maps the file into memory while the camera runs. */
async function writeFrame(framePath: string, images: Buffer[]) {
  const frame = sharp({ create: FRAME }).composite(images.map((input) => ({ input })));
  await frame.jpeg({ quality: 95 }).toFile(`${framePath}.tmp`);
  renameSync(`${framePath}.tmp`, framePath);
}

/** Launches Chromium with a fake camera that starts with a blank frame, stored in `directory`. */
export async function launchFakeCamera(directory: string): Promise<FakeCamera> {
  const framePath = path.join(directory, 'camera.mjpeg');
  mkdirSync(directory, { recursive: true });
  await writeFrame(framePath, []);
  const browser = await chromium.launch(
    launchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${framePath}`,
      '--deny-permission-prompts',
    ]),
  );
  return {
    phoneOptions: { browser, permissions: ['camera'] },
    showBarcode: async (format, content) => writeFrame(framePath, [await renderBarcode(format, content)]),
  };
}

export const test = base.extend<{ camera: FakeCamera }>({
  camera: async ({}, provide, { outputDir }) => {
    const camera = await launchFakeCamera(outputDir);
    await provide(camera);
    await camera.phoneOptions.browser.close();
  },
});
