import type { BuildOptions } from 'esbuild';
import { dependencies } from './package.json';

/** A deploy uploads this folder alone, so all but the two Firebase packages goes into one file. */
export const bundleOptions = (entry: string, outfile: string) =>
  ({
    entryPoints: [entry],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  }) satisfies BuildOptions;
