import { copyFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['src/api/cli/main.ts'],
  outfile: 'dist/cli.mjs',
  banner: { js: '#!/usr/bin/env node' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  packages: 'external',
});
copyFileSync('build/kernel.wasm', 'dist/kernel.wasm');
