import type { Pairs } from '@/core/curves';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { RadialSnap } from '@/core/sim/blocks/snapshot/radial';
import { INCH_OF_MERCURY_KPA } from '@/core/units';

import type { GaugeSpec } from './gauge';
import { Instruments, oilLagS, psi, reading } from './instruments';

export interface PaintedDial {
  /** Values against degrees clockwise from 12 o'clock. The ends are the pegs. */
  scale: Pairs;
  green?: [number, number];
  yellow?: [number, number];
  red: number[];
}

export const VINTAGE_DIALS = {
  rpm: {
    scale: [
      [0, 210],
      [3500, 510],
    ],
    green: [1600, 2200],
    red: [2250],
  },
  manifold: {
    scale: [
      [10, 200],
      [50, 520],
    ],
    green: [17.5, 32.5],
    red: [36],
  },
  oilTemperature: {
    scale: [
      [0, -90],
      [100, 90],
    ],
    green: [60, 80],
    red: [40, 95],
  },
  oilPressure: {
    scale: [
      [0, 180],
      [200, 360],
    ],
    green: [70, 90],
    red: [50, 100],
  },
  fuelPressure: {
    scale: [
      [0, 180],
      [10, 0],
    ],
    green: [3, 4],
    red: [6],
  },
  head: {
    scale: [
      [0, -45],
      [350, 45],
    ],
    green: [150, 232],
    red: [260],
  },
  carburettor: {
    scale: [
      [-50, -60],
      [50, 60],
    ],
    yellow: [-10, 3],
    red: [],
  },
} satisfies Record<string, PaintedDial>;

export type VintageGauge = keyof typeof VINTAGE_DIALS;

const LOW_FUEL_PSI = 3;
/** How far a needle shakes at the engine's roughest. */
const TREMBLE_DEG = 3;

const SPECS: Record<VintageGauge, GaugeSpec> = {
  rpm: { read: reading(Snap.Rpm), lagS: 0.11, step: 10 },
  manifold: { read: reading(PistonSnap.ManifoldKpa, 1 / INCH_OF_MERCURY_KPA), lagS: 0.4, step: 0.1 },
  oilTemperature: { read: reading(Snap.OilC), lagS: 5, step: 1 },
  oilPressure: { read: psi(Snap.OilPressureKpa), lagS: oilLagS, step: 1 },
  fuelPressure: { read: psi(RadialSnap.FuelPressureKpa), lagS: 0.5, step: 0.1 },
  head: { read: reading(PistonSnap.CoolantC), lagS: 3, step: 1 },
  carburettor: { read: reading(RadialSnap.CarburettorC), lagS: 4, step: 1 },
};

export class VintageInstruments extends Instruments<VintageGauge> {
  lowFuel = true;
  private vibration = 0;
  private crankRad = 0;

  constructor() {
    super(SPECS);
  }

  update(snapshot: Float64Array): void {
    super.update(snapshot);
    this.lowFuel = this.gauges.fuelPressure.value < LOW_FUEL_PSI;
    this.vibration = snapshot[Snap.Rpm] > 0 ? snapshot[Snap.Vibration] : 0;
    this.crankRad = snapshot[PistonSnap.CrankAngleRad];
  }

  /** The panel shakes at the firing order, and each needle answers with a phase of its own. */
  trembleDeg(phaseRad: number): number {
    return TREMBLE_DEG * this.vibration * Math.sin(4.5 * this.crankRad + phaseRad);
  }

  signature(): string {
    return `${super.signature()},${this.trembleDeg(0).toFixed(2)}`;
  }
}
