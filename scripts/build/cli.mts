import { copyFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['src/api/cli/main.ts'],
  outdir: 'dist',
  entryNames: 'cli',
  outExtension: { '.js': '.mjs' },
  // The web server is a chunk of its own, so that the other verbs start without loading it.
  splitting: true,
  banner: { js: '#!/usr/bin/env node' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
});
copyFileSync('build/kernel.wasm', 'dist/kernel.wasm');
