/**
 * What the project generates. Step NAME runs NAME.mts in this folder when an input has changed or an
 * output is missing. A step that lists no inputs runs whenever it is asked for.
 * @type {Record<string, { needs?: string[], inputs?: string[], outputs: string[] }>}
 */
export const STEPS = {
  kernel: { inputs: ['src/core/sim'], outputs: ['build/kernel.wasm'] },
  web: {
    needs: ['kernel'],
    inputs: ['build/kernel.wasm', 'src/api/engine/worklet', 'src/core/run/instance.ts', 'package-lock.json'],
    outputs: ['public/engine-worklet.js', 'public/kernel.wasm', 'public/canvaskit.wasm'],
  },
  'kernel-c': {
    needs: ['kernel'],
    inputs: ['build/kernel.wasm'],
    outputs: ['modules/engine-kernel/cpp/generated/kernel.c'],
  },
  figures: {
    needs: ['kernel'],
    inputs: ['build/kernel.wasm', 'src/core/catalog', 'src/core/run', 'src/core/drag'],
    outputs: ['generated/figures.json'],
  },
  // The app depends on the environment as well as on files.
  app: { needs: ['web', 'cli'], outputs: ['dist/web/index.html'] },
  cli: {
    needs: ['figures'],
    inputs: [
      'generated/figures.json',
      'build/kernel.wasm',
      'package.json',
      'src/core',
      'src/api/cli',
      'src/api/server/web-app.ts',
      'src/api/engine/node.ts',
    ],
    outputs: ['dist/cli.mjs', 'dist/kernel.wasm'],
  },
};
