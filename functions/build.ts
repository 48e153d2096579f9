import path from 'node:path';
import { buildSync } from 'esbuild';
import { bundleOptions } from './bundle';

buildSync({
  ...bundleOptions(path.join(__dirname, 'src/index.ts'), path.join(__dirname, 'dist/index.js')),
  sourcemap: true,
});
