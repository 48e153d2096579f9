import { Asset } from 'expo-asset';

/** Points expo-camera's web barcode decoder at the WebAssembly binary in node_modules instead of a CDN. */
export async function serveDecoderLocally(): Promise<void> {
  // Imported lazily: the package needs DOM globals, and the development entry point also runs on phones.
  const { prepareZXingModule } = await import('barcode-detector');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro registers assets through require.
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { locateFile: () => uri } });
}
