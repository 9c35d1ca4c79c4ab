import { execFileSync } from 'node:child_process';

const output = 'modules/engine-kernel/cpp/generated/kernel.c';
execFileSync(
  process.execPath,
  ['node_modules/wabt/bin/wasm2c', 'build/kernel.wasm', '--module-name', 'kernel', '-o', output],
  { stdio: 'inherit' },
);
