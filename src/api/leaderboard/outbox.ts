import type { Run } from '@/core/drag/run';

import { HttpError } from './client';

export interface OutboxPorts {
  /** The runs that are marked pending, read afresh each time. */
  pending(): Run[];
  /** Online and signed in. */
  canSend(): boolean;
  send(run: Run): Promise<void>;
  mark(id: string, posted: Run['posted']): Promise<void>;
  onRefused(status: number): void;
}

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 300_000;
/** These ask for a later try, and say nothing against the run. */
const TRY_LATER = [408, 429];

/** Sends pending runs one at a time. The queue is the stored runs themselves, so it outlives the app. */
export class Outbox {
  private sending = false;
  private waitMs = FIRST_WAIT_MS;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly ports: OutboxPorts) {}

  async flush(): Promise<void> {
    if (this.sending) return;
    clearTimeout(this.timer);
    this.sending = true;
    try {
      for (let run = this.next(); run; run = this.next()) await this.deliver(run);
      this.waitMs = FIRST_WAIT_MS;
    } catch {
      this.timer = setTimeout(() => void this.flush(), this.waitMs);
      this.waitMs = Math.min(2 * this.waitMs, LONGEST_WAIT_MS);
    } finally {
      this.sending = false;
    }
  }

  private next(): Run | undefined {
    return this.ports.canSend() ? this.ports.pending().at(-1) : undefined;
  }

  private async deliver(run: Run): Promise<void> {
    try {
      await this.ports.send(run);
    } catch (error) {
      if (!(error instanceof HttpError) || error.status >= 500 || TRY_LATER.includes(error.status))
        throw error;
      await this.ports.mark(run.id, 'failed');
      return this.ports.onRefused(error.status);
    }
    await this.ports.mark(run.id, 'posted');
  }
}
