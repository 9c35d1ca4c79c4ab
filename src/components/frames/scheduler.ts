import type { LiveRun } from '@/api/engine/live-run';
import { Pacer } from '@/core/frames/pacer';
import { type FrameConditions, frameRateHz } from '@/core/frames/policy';
import { Snap } from '@/core/sim/blocks/snapshot/common';

export interface Frame {
  snapshot: Float64Array;
  /** The time being heard minus the snapshot's. Advance a shaft by its speed times this. */
  aheadS: number;
  /** Real time since the last frame, at most 0.1 s. */
  elapsedS: number;
}

/** Draws if anything it shows has changed, and says whether it did. */
export type Drawer = (frame: Frame) => boolean;

type Run = Pick<LiveRun, 'snapshot' | 'isLoading' | 'heardTimeS' | 'stayAwake'>;

/** The display: it calls back once, at its next refresh, with the time in milliseconds. */
type FrameSource = (callback: (nowMs: number) => void) => void;

const LONGEST_FRAME_S = 0.1;

/** The one place that decides when to draw. It stops asking for frames when nothing changes. */
export class FrameScheduler {
  /** The frames drawn in the last whole second. */
  measuredHz = 0;
  private readonly drawers = new Set<Drawer>();
  private readonly heldTouches = new Set<unknown>();
  private readonly pacer = new Pacer();
  private readonly conditions: FrameConditions = { setting: 'auto', lowPower: false, sinceTouchS: 0 };
  private announcedHz = 0;
  private waiting = false;
  private touched = true;
  private touchedAtMs = 0;
  private lastFrameMs = 0;
  private secondStartMs = 0;
  private framesThisSecond = 0;

  constructor(
    private readonly run: Run,
    private readonly nextFrame: FrameSource,
    private readonly onRateChange?: (hertz: number) => void,
  ) {}

  /** The rate that the policy allows at present. */
  get allowedHz(): number {
    return frameRateHz(this.conditions);
  }

  add(drawer: Drawer): () => void {
    this.drawers.add(drawer);
    this.request();
    return () => void this.drawers.delete(drawer);
  }

  configure(change: Partial<Omit<FrameConditions, 'sinceTouchS'>>): void {
    Object.assign(this.conditions, change);
  }

  /** Tells that `source` has a finger or key down, or has let go. A held finger is a touch. */
  setTouching(source: unknown, touching: boolean): void {
    if (touching) this.heldTouches.add(source);
    else this.heldTouches.delete(source);
    this.touched = true;
    this.request();
  }

  /** Asks for a frame. Frames then continue for as long as any drawer draws. */
  request(): void {
    if (this.waiting || this.drawers.size === 0) return;
    this.waiting = true;
    this.nextFrame(this.onFrame);
  }

  private readonly onFrame = (nowMs: number): void => {
    this.waiting = false;
    if (this.run.isLoading) return;
    if (this.touched || this.heldTouches.size > 0) this.touchedAtMs = nowMs;
    this.touched = false;
    this.conditions.sinceTouchS = (nowMs - this.touchedAtMs) / 1000;
    if (this.allowedHz !== this.announcedHz) this.onRateChange?.((this.announcedHz = this.allowedHz));
    if (!this.pacer.admits(nowMs, this.allowedHz) || this.draw(nowMs) || this.heldTouches.size > 0)
      this.request();
  };

  private draw(nowMs: number): boolean {
    const { snapshot } = this.run;
    const frame: Frame = {
      snapshot,
      aheadS: this.run.heardTimeS() - snapshot[Snap.TimeS],
      elapsedS: Math.min((nowMs - this.lastFrameMs) / 1000, LONGEST_FRAME_S),
    };
    this.lastFrameMs = nowMs;
    let drew = false;
    for (const drawer of this.drawers) drew = drawer(frame) || drew;
    if (drew) {
      this.run.stayAwake();
      this.count(nowMs);
    }
    return drew;
  }

  private count(nowMs: number): void {
    this.framesThisSecond++;
    if (nowMs - this.secondStartMs < 1000) return;
    this.measuredHz = Math.round((1000 * this.framesThisSecond) / (nowMs - this.secondStartMs));
    this.secondStartMs = nowMs;
    this.framesThisSecond = 0;
  }
}
