import {
  type BigIntStats,
  closeSync,
  constants,
  existsSync,
  fstatSync,
  ftruncateSync,
  openSync,
  realpathSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';

import { about, InputError, STANDARD_STREAM } from './input';

export type Write = (data: string | Uint8Array) => void;

const STDIN = 0;
const STDOUT = 1;

/** A file that is open for writing, and still as it was until it is emptied. */
class Output {
  readonly stats: BigIntStats;
  private readonly descriptor: number;
  private readonly isNew: boolean;

  constructor(private readonly file: string) {
    this.isNew = file !== STANDARD_STREAM && !existsSync(file);
    this.descriptor =
      file === STANDARD_STREAM
        ? STDOUT
        : about(file, () => openSync(file, constants.O_WRONLY | constants.O_CREAT));
    this.stats = fstatSync(this.descriptor, { bigint: true });
  }

  readonly write: Write = (data) => about(this.file, () => writeFileSync(this.descriptor, data));

  empty(): void {
    if (this.descriptor !== STDOUT && this.stats.isFile()) ftruncateSync(this.descriptor);
  }

  close(finished: boolean): void {
    if (this.descriptor !== STDOUT) closeSync(this.descriptor);
    if (this.isNew && !finished) rmSync(realpathSync(this.file));
  }
}

/** Names can differ and still be one file, through a link or on a disk that ignores case. */
function checkDistinct(script: string, outputs: Output[]): void {
  const source =
    script === STANDARD_STREAM ? fstatSync(STDIN, { bigint: true }) : statSync(script, { bigint: true });
  const files = [...(source.isFile() ? [source] : []), ...outputs.map(({ stats }) => stats)]
    .filter((stats) => !stats.isCharacterDevice())
    .map(({ dev, ino }) => `${dev}:${ino}`);
  if (new Set(files).size < files.length)
    throw new InputError('--script, --csv and --wav must be different files');
}

/**
 * Gives `record` a writer for each file that is named. No file changes until all can be written, and
 * one that this made is removed if anything fails.
 */
export function withOutputs(
  script: string,
  files: (string | undefined)[],
  record: (writers: (Write | undefined)[]) => void,
): void {
  const outputs: Output[] = [];
  let finished = false;
  try {
    const writers = files.map((file) => {
      if (file === undefined) return undefined;
      const output = new Output(file);
      outputs.push(output);
      return output.write;
    });
    checkDistinct(script, outputs);
    for (const output of outputs) output.empty();
    record(writers);
    finished = true;
  } finally {
    for (const output of outputs) output.close(finished);
  }
}
