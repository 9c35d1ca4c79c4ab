import { appendFileSync, writeFileSync } from 'node:fs';

import { stringify } from 'csv-stringify/sync';
import wavefile from 'wavefile';

import { SAMPLE_RATE_HZ } from '@/core/sim/timing';

import { about } from './input';

/** Files are written a second at a time, so that a long run needs no more memory than a short one. */
const ROWS_HELD = 100;
const FULL_SCALE = 32767;

export class CsvRecorder {
  private rows: unknown[][] = [];

  constructor(
    private readonly file: string,
    columns: string[],
  ) {
    about(file, () => writeFileSync(file, stringify([columns])));
  }

  add(row: unknown[]): void {
    if (this.rows.push(row) === ROWS_HELD) this.flush();
  }

  flush(): void {
    about(this.file, () => appendFileSync(this.file, stringify(this.rows)));
    this.rows = [];
  }
}

export class WavRecorder {
  private readonly samples = new Int16Array(2 * SAMPLE_RATE_HZ);
  private count = 0;

  constructor(
    private readonly file: string,
    frames: number,
  ) {
    const empty = new wavefile.WaveFile();
    empty.fromScratch(2, SAMPLE_RATE_HZ, '16', []);
    const header = Buffer.from(empty.toBuffer());
    header.writeUInt32LE(header.length - 8 + 4 * frames, 4);
    header.writeUInt32LE(4 * frames, header.length - 4);
    about(file, () => writeFileSync(file, header));
  }

  add(left: Float32Array, right: Float32Array): void {
    for (let i = 0; i < left.length; i++) {
      this.samples[this.count++] = Math.round(left[i] * FULL_SCALE);
      this.samples[this.count++] = Math.round(right[i] * FULL_SCALE);
      if (this.count === this.samples.length) this.flush();
    }
  }

  flush(): void {
    about(this.file, () => appendFileSync(this.file, new Uint8Array(this.samples.buffer, 0, 2 * this.count)));
    this.count = 0;
  }
}
