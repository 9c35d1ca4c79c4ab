import asc from 'assemblyscript/asc';

// Array indices go unchecked for speed. An access outside the module's memory still traps.
const FLAGS = '-O3 --runtime stub --use abort= --uncheckedBehavior always --disable bulk-memory';

const { error } = await asc.main(
  ['src/core/sim/index.ts', '--outFile', 'build/kernel.wasm', ...FLAGS.split(' ')],
  {
    stderr: process.stderr,
  },
);
if (error) process.exit(1);
