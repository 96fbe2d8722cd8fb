import type { BuildOptions } from 'esbuild';
import path from 'node:path';

import { dependencies, main } from './package.json';

/** One file holds the handlers, src/domain and every library that the deploy does not install. */
export function bundleOptions(packageFolder: string): BuildOptions {
  return {
    entryPoints: [path.join(__dirname, 'src/index.ts')],
    outfile: path.join(packageFolder, main),
    external: Object.keys(dependencies),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    logLevel: 'warning',
  };
}
