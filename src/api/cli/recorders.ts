import { stringify } from 'csv-stringify/sync';
import wavefile from 'wavefile';

import { SAMPLE_RATE_HZ } from '@/core/sim/timing';

import type { Write } from './outputs';

/** Files are written a second at a time, so that a long run needs no more memory than a short one. */
export const ROWS_PER_S = 100;
const FULL_SCALE = 32767;

export class CsvRecorder {
  private rows: unknown[][] = [];

  constructor(
    private readonly write: Write,
    columns: string[],
  ) {
    write(stringify([columns]));
  }

  add(row: unknown[]): void {
    if (this.rows.push(row) === ROWS_PER_S) this.flush();
  }

  flush(): void {
    this.write(stringify(this.rows));
    this.rows = [];
  }
}

export class WavRecorder {
  private readonly samples = new Int16Array(2 * SAMPLE_RATE_HZ);
  private count = 0;

  constructor(
    private readonly write: Write,
    frames: number,
  ) {
    const empty = new wavefile.WaveFile();
    empty.fromScratch(2, SAMPLE_RATE_HZ, '16', []);
    const header = Buffer.from(empty.toBuffer());
    header.writeUInt32LE(header.length - 8 + 4 * frames, 4);
    header.writeUInt32LE(4 * frames, header.length - 4);
    write(header);
  }

  add(left: Float32Array, right: Float32Array): void {
    for (let i = 0; i < left.length; i++) {
      this.samples[this.count++] = Math.round(left[i] * FULL_SCALE);
      this.samples[this.count++] = Math.round(right[i] * FULL_SCALE);
      if (this.count === this.samples.length) this.flush();
    }
  }

  flush(): void {
    this.write(new Uint8Array(this.samples.buffer, 0, 2 * this.count));
    this.count = 0;
  }
}
