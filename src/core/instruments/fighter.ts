import { FIGHTER } from '@/core/catalog/aircraft/engines';
import type { Pairs } from '@/core/curves';
import { ZERO_CELSIUS_K } from '@/core/sim/atmosphere';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { Station, STATION_READINGS, TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';
import { convert } from '@/core/units';

import { above, type GaugeSpec } from './gauge';
import { Instruments, oilLagS, psi, reading } from './instruments';

export const FIGHTER_LIMITS = {
  rpm: 97,
  ftit: FIGHTER.egtLimitC,
  ftitStart: FIGHTER.startLimitC,
  oilPsi: 15,
  oilGreen: [30, 95],
};

/** Values against degrees clockwise from 12 o'clock. The ends are the pegs. */
export const FIGHTER_SCALES = {
  rpm: [
    [0, 0],
    [60, 122],
    [100, 328],
    [103, 343],
  ],
  ftit: [
    [200, 140],
    [700, 215],
    [1000, 395],
    [1200, 435],
  ],
  nozzle: [
    [0, 60],
    [100, 300],
  ],
  oil: [
    [0, 210],
    [100, 510],
  ],
} satisfies Record<string, Pairs>;

export const TREND_S = 60;
const TREND_STEP_S = 0.5;
const MOST_FUEL_FLOW = 80_000;

const SPECS = {
  inletTemperature: { read: (snapshot) => snapshot[STATION_READINGS + 1] - ZERO_CELSIUS_K, step: 1 },
  n1: { read: reading(TurbofanSnap.N1Pct), lagS: 0.2, step: 1 },
  rpm: { read: reading(TurbofanSnap.N2Pct), lagS: 0.2, step: 1, level: above(FIGHTER_LIMITS.rpm) },
  ftit: {
    read: reading(Snap.EgtC),
    lagS: (snapshot) => (snapshot[Snap.Phase] === RunPhase.Running ? 1 : 3),
    step: 1,
    level: (value, snapshot) =>
      above(snapshot[Snap.Phase] === RunPhase.Catching ? FIGHTER_LIMITS.ftitStart : FIGHTER_LIMITS.ftit)(
        value,
      ),
  },
  fuelFlow: {
    read: (snapshot) => convert('flowKgS', snapshot[Snap.FuelKgS], 'imperial'),
    lagS: 0.4,
    step: 10,
  },
  nozzle: { read: reading(TurbofanSnap.NozzleOpen, 100), lagS: 0.2, step: 1 },
  oilPressure: {
    read: psi(Snap.OilPressureKpa),
    lagS: oilLagS,
    step: 1,
    level: (value, snapshot) =>
      snapshot[Snap.Phase] === RunPhase.Running && value < FIGHTER_LIMITS.oilPsi ? 'red' : 'normal',
  },
  thrust: { read: (snapshot) => convert('forceN', snapshot[Snap.ThrustN], 'imperial'), lagS: 0.2, step: 10 },
  vibration: { read: reading(TurbofanSnap.VibrationUnits), lagS: 0.8, step: 0.1 },
  fuelTemperature: { read: reading(TurbofanSnap.FuelC), step: 1 },
  pressureRatio: { read: reading(TurbofanSnap.EnginePressureRatio), lagS: 0.2, step: 0.01 },
  compressorPressure: { read: psi(STATION_READINGS + 2 * Station.CompressorExit), lagS: 0.2, step: 1 },
  turbinePressure: { read: psi(STATION_READINGS + 2 * Station.LowTurbineExit), lagS: 0.2, step: 0.1 },
  segments: { read: reading(TurbofanSnap.AbSegments), step: 1 },
  segmentCount: { read: reading(TurbofanSnap.AbSegmentCount), step: 1 },
} satisfies Record<string, GaugeSpec>;

export type FighterGauge = keyof typeof SPECS;

export const TRENDS = ['rpm', 'ftit', 'fuelFlow', 'nozzle'] as const;
type TrendPoint = Record<(typeof TRENDS)[number] | 'timeS', number>;

/**
 * Where the three turning drums of the fuel-flow counter stand, from ten thousands to hundreds. A whole
 * number is a digit in the window. A drum rolls only while the one after it goes from 9 to 0.
 */
export function drumPositions(poundsPerHour: number): number[] {
  const hundreds = Math.min(Math.max(poundsPerHour, 0), MOST_FUEL_FLOW) / 100;
  const drum = (place: number): number =>
    (Math.floor(hundreds / place) + Math.max((hundreds % place) - (place - 1), 0)) % 10;
  return [drum(100), drum(10), hundreds % 10];
}

export class FighterInstruments extends Instruments<FighterGauge> {
  readonly lamps = { engine: true, hydOil: true, sec: true, jfs: false };
  /** The last minute. */
  readonly trend: TrendPoint[] = [];
  private coolAtS = 0;
  private oiledAtS = -Infinity;

  constructor() {
    super(SPECS);
  }

  update(snapshot: Float64Array): void {
    super.update(snapshot);
    const { timeS, lamps, trend } = this;
    const { rpm, ftit, oilPressure, fuelFlow, nozzle } = this.gauges;
    if (ftit.value <= 1100) this.coolAtS = timeS;
    if (oilPressure.value >= (lamps.hydOil && rpm.value > 55 ? 20 : 10)) this.oiledAtS = timeS;
    lamps.engine = rpm.value < 55 || timeS - this.coolAtS >= 2;
    // The same lamp watches the hydraulic pumps, which the core drives.
    const starved = timeS - this.oiledAtS >= 30;
    lamps.hydOil = starved || rpm.value < (lamps.hydOil ? 33 : 8);
    lamps.sec = rpm.value < 20;
    lamps.jfs = snapshot[TurbofanSnap.StarterOn] === 1;

    if (Math.floor(timeS / TREND_STEP_S) === Math.floor((trend.at(-1)?.timeS ?? -1) / TREND_STEP_S)) return;
    trend.push({ timeS, rpm: rpm.value, ftit: ftit.value, fuelFlow: fuelFlow.value, nozzle: nozzle.value });
    while (trend[0].timeS < timeS - TREND_S) trend.shift();
  }

  signature(): string {
    return `${super.signature()},${Object.values(this.lamps)},${this.gauges.rpm.value > 0.1 ? this.trend.at(-1)?.timeS : 0}`;
  }
}
