import type { SimEvent } from '@/core/run/events';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { EventKind } from '@/core/sim/blocks/snapshot/events';

export type Pulse = 'hum' | 'light' | 'medium' | 'heavy' | 'rasp';

const PULSES: Partial<Record<EventKind, Pulse>> = {
  [EventKind.Catch]: 'medium',
  [EventKind.Stall]: 'heavy',
  [EventKind.Limiter]: 'light',
  [EventKind.ClutchBite]: 'light',
  [EventKind.GearEngaged]: 'medium',
  [EventKind.Grind]: 'rasp',
  [EventKind.ShiftRefused]: 'heavy',
  [EventKind.LightOff]: 'medium',
  [EventKind.AfterburnerLight]: 'heavy',
};

/** Half the time between two looks at the clock, so that pulses fall evenly about their sounds. */
const EARLY_S = 0.004;
/** A pulse later than this would no longer seem to belong to its sound. */
const STALE_S = 0.1;
/** A grind or a stall is still worth telling of after a stutter. */
const STALE_WARNING_S = 1;
const LEAST_GAP_S = 0.06;
const HUM_GAP_S = 0.11;
/** The engine's own shake is not played below this. */
const FAINTEST_HUM = 0.04;

/** Holds each event until its sound is heard, and keeps the pulses from crowding each other. */
export class HapticTimer {
  private waiting: { pulse: Pulse; timeS: number }[] = [];
  private pulsedAtS = -Infinity;
  private hummedAtS = -Infinity;

  add({ kind, timeS }: SimEvent): void {
    const pulse = PULSES[kind];
    if (pulse) this.waiting.push({ pulse, timeS });
  }

  /** The pulse to play now, if any. */
  due(heardS: number, snapshot: Float64Array): Pulse | undefined {
    while (this.waiting.length > 0 && this.waiting[0].timeS <= heardS + EARLY_S) {
      const { pulse, timeS } = this.waiting.shift()!;
      const staleS = pulse === 'rasp' || pulse === 'heavy' ? STALE_WARNING_S : STALE_S;
      if (heardS - timeS > staleS || (pulse === 'light' && heardS - this.pulsedAtS < LEAST_GAP_S)) continue;
      this.pulsedAtS = heardS;
      return pulse;
    }
    const vibration = snapshot[Snap.EngineOn] * snapshot[Snap.Vibration];
    if (vibration < FAINTEST_HUM || snapshot[Snap.Rpm] < 1 || snapshot[Snap.Skipping] === 1) return undefined;
    // A phone cannot follow the firing, so it is tapped on whole cycles: the rougher, the oftener.
    const cycleS = 120 / snapshot[Snap.Rpm];
    const gapS = cycleS * Math.ceil((HUM_GAP_S * (2 - Math.min(vibration, 1))) / cycleS);
    if (heardS - Math.max(this.hummedAtS, this.pulsedAtS) < gapS) return undefined;
    this.hummedAtS = heardS;
    return 'hum';
  }
}
