import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const output = 'modules/engine-kernel/cpp/generated/kernel.c';
execFileSync(
  process.execPath,
  ['node_modules/wabt/bin/wasm2c', 'build/kernel.wasm', '--module-name', 'kernel', '-o', output],
  { stdio: 'inherit' },
);

// As generated, every store makes the compiler fetch the memory's address and size again. The kernel's memory
// is reserved whole and never moves, so each function keeps its address, and checks against the reservation.
const EDITS = [
  ['  FUNC_PROLOGUE;', '  wasm_rt_memory_t memory = {instance->w2c_memory.data, 0, KERNEL_RESERVED_BYTES};'],
  ['_default32(&instance->w2c_memory', '_default32(&memory'],
  // This only keeps a load whose result is unused, and costs a move on every other.
  ['force_read(result);', ''],
];
let code = readFileSync(output, 'utf8');
for (const [from, to] of EDITS) {
  if (!code.includes(from)) throw new Error(`wasm2c no longer writes "${from}"`);
  code = code.replaceAll(from, to);
}
writeFileSync(output, code);
