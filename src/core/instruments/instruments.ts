import { Snap } from '@/core/sim/blocks/snapshot/common';
import { convert } from '@/core/units';

import { Gauge, type GaugeSpec } from './gauge';

export const reading =
  (field: number, factor = 1) =>
  (snapshot: Float64Array): number =>
    factor * snapshot[field];

export const psi =
  (field: number) =>
  (snapshot: Float64Array): number =>
    convert('pressureKpa', snapshot[field], 'imperial');

/** Cold oil is slow to fill the line to the gauge. */
export const oilLagS = (snapshot: Float64Array): number => (snapshot[Snap.OilC] < 40 ? 4 : 1);

/** The gauges of one panel. A subclass adds its lamps and whatever else has a memory. */
export class Instruments<Name extends string> {
  readonly gauges: Record<Name, Gauge>;
  timeS = 0;
  private atRest = false;
  private readonly all: Gauge[];

  constructor(specs: Record<Name, GaugeSpec>) {
    const entries = Object.entries<GaugeSpec>(specs).map(([name, spec]) => [name, new Gauge(spec)] as const);
    this.gauges = Object.fromEntries(entries) as Record<Name, Gauge>;
    this.all = entries.map(([, gauge]) => gauge);
  }

  update(snapshot: Float64Array): void {
    this.timeS = snapshot[Snap.TimeS];
    this.atRest = snapshot[Snap.AtRest] === 1;
    for (const gauge of this.all) gauge.update(snapshot, this.timeS);
  }

  /** Changes whenever anything that the panel shows has. An engine at rest cools too slowly to be worth more than its digits. */
  signature(): string {
    return this.all.map(({ value, digits }) => (this.atRest ? digits : Math.round(100 * value))).join();
  }
}
