export type Level = 'normal' | 'amber' | 'red';

export interface GaugeSpec {
  read(snapshot: Float64Array): number;
  /** The sensor's first-order lag. */
  lagS?: number | ((snapshot: Float64Array) => number);
  /** One step of the last digit. */
  step: number;
  level?(value: number, snapshot: Float64Array): Level;
}

/** Digits change only once the value is this many steps from what they show, so they do not flicker. */
const HYSTERESIS_STEPS = 0.7;
/** A value that has crept to a new nearest digit gets it after this long. */
const SETTLING_S = 0.6;
const BLINK_S = 10;

/** Whether something that began at `sinceS` is in the dark half of a blink. It blinks for ten seconds. */
export const blinksOff = (sinceS: number, nowS: number): boolean =>
  nowS - sinceS < BLINK_S && (nowS - sinceS) % 0.8 >= 0.4;

/** One sensor and what its indicator makes of it. It runs on simulation time. */
export class Gauge {
  value = 0;
  digits = '';
  level: Level = 'normal';
  /** When it last left 'normal'. */
  exceededAtS = -Infinity;
  /** It has been red since it was last cleared. */
  latched = false;
  private shown = NaN;
  private input = 0;
  private timeS = NaN;
  private agreedAtS = 0;

  constructor(private readonly spec: GaugeSpec) {}

  update(snapshot: Float64Array, timeS: number): void {
    const { read, lagS = 0, level } = this.spec;
    const input = read(snapshot);
    const stepS = timeS - this.timeS;
    const tauS = typeof lagS === 'number' ? lagS : lagS(snapshot);
    if (tauS === 0 || !(stepS >= 0)) this.value = input;
    else if (stepS > 0) {
      // The exact answer for an input that moves in a line, so it does not depend on how often it is asked.
      const trailing = ((input - this.input) / stepS) * tauS;
      this.value = input - trailing + (this.value - this.input + trailing) * Math.exp(-stepS / tauS);
    }
    this.input = input;
    this.timeS = timeS;
    this.count();

    const next = level?.(this.value, snapshot) ?? 'normal';
    if (this.level === 'normal' && next !== 'normal') this.exceededAtS = timeS;
    this.level = next;
    this.latched ||= next === 'red';
  }

  private count(): void {
    const { step } = this.spec;
    const steps = this.value / step;
    if (Math.round(steps) === this.shown) this.agreedAtS = this.timeS;
    else if (!(Math.abs(steps - this.shown) < HYSTERESIS_STEPS) || this.timeS - this.agreedAtS > SETTLING_S) {
      this.shown = Math.round(steps) + 0;
      this.agreedAtS = this.timeS;
      this.digits = (this.shown * step).toFixed(Math.max(0, Math.round(-Math.log10(step))));
    }
  }
}

export class Lamp {
  on = false;
  litAtS = -Infinity;

  set(on: boolean, timeS: number): void {
    if (on && !this.on) this.litAtS = timeS;
    this.on = on;
  }
}

export const above =
  (red: number, amber = Infinity) =>
  (value: number): Level =>
    value > red ? 'red' : value > amber ? 'amber' : 'normal';
