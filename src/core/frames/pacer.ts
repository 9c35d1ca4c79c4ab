/** A display's frames come a little early or late; one this early still counts as on time. */
const JITTER_MS = 2;

/** Picks which of a display's frames to draw, so that their mean rate never passes a limit. */
export class Pacer {
  private lastDueMs = -Infinity;

  admits(nowMs: number, rateHz: number): boolean {
    const intervalMs = 1000 / rateHz;
    const dueMs = this.lastDueMs + intervalMs;
    if (nowMs < dueMs - JITTER_MS) return false;
    // After a gap, start afresh instead of catching up in a burst.
    this.lastDueMs = nowMs - dueMs < intervalMs ? dueMs : nowMs;
    return true;
  }
}
