import { copyFileSync } from 'node:fs';

import { buildSync } from 'esbuild';

buildSync({
  entryPoints: ['src/api/engine/worklet/processor.ts'],
  outfile: 'public/engine-worklet.js',
  bundle: true,
  format: 'esm',
  target: 'es2020',
});
copyFileSync('build/kernel.wasm', 'public/kernel.wasm');
copyFileSync('node_modules/canvaskit-wasm/bin/full/canvaskit.wasm', 'public/canvaskit.wasm');
