import { copyFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['src/api/cli/main.ts'],
  outfile: 'dist/cli.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
});
copyFileSync('build/kernel.wasm', 'dist/kernel.wasm');
