import { AIRLINER } from '@/core/catalog/aircraft/engines';
import type { Pairs } from '@/core/curves';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import { above, type GaugeSpec, Lamp, type Level } from './gauge';
import { Instruments, oilLagS, psi, reading } from './instruments';

export const AIRLINER_LIMITS = {
  n1: 104,
  n2: 105,
  egt: AIRLINER.egtLimitC,
  egtAmber: 925,
  egtStart: AIRLINER.startLimitC,
  oilPsi: 13,
  oilPsiAmber: 26,
  /** The amber band of oil pressure applies only above this N2. */
  oilAmberN2: 65,
  oilC: 155,
  oilCAmber: 140,
  oilLowPct: 18,
  vibration: 4,
  filterKpa: 200,
};
const LIMITS = AIRLINER_LIMITS;

/** Values against degrees clockwise from 12 o'clock. The ends are the pegs. */
export const AIRLINER_SCALES = {
  speed: [
    [0, 90],
    [110, 90 + 1.1 * 197],
  ],
  egt: [
    [0, 90],
    [1050, 300],
  ],
} satisfies Record<string, Pairs>;

/** EGT may stand in the amber band for this long at take-off thrust before it turns amber. */
const TAKE_OFF_S = 300;
const NEAR_START_LIMIT_C = 50;
const FUEL_FLOW_DELAY_S = 2;
const UNPOWERED_BELOW_N2 = 10;

const isStarting = (snapshot: Float64Array): boolean =>
  snapshot[Snap.EngineOn] === 1 && snapshot[Snap.Phase] !== RunPhase.Running;

function oilLevel(value: number, snapshot: Float64Array): Level {
  if (snapshot[Snap.Phase] !== RunPhase.Running) return 'normal';
  if (value <= LIMITS.oilPsi) return 'red';
  return value < LIMITS.oilPsiAmber && snapshot[TurbofanSnap.N2Pct] > LIMITS.oilAmberN2 ? 'amber' : 'normal';
}

const SPECS = {
  n1: { read: reading(TurbofanSnap.N1Pct), lagS: 0.12, step: 0.1, level: above(LIMITS.n1) },
  n1Command: { read: reading(TurbofanSnap.N1CommandPct), step: 0.1 },
  n1Rated: { read: reading(TurbofanSnap.N1RatedPct), step: 0.1 },
  egt: {
    read: reading(Snap.EgtC),
    lagS: (snapshot) => (isStarting(snapshot) ? 3 : 1),
    step: 1,
    level: (value, snapshot) =>
      (isStarting(snapshot) ? above(LIMITS.egtStart) : above(LIMITS.egt, LIMITS.egtAmber))(value),
  },
  n2: { read: reading(TurbofanSnap.N2Pct), lagS: 0.12, step: 0.1, level: above(LIMITS.n2) },
  fuelFlow: { read: reading(Snap.FuelKgS, 3.6), lagS: 0.4, step: 0.01 },
  fuelUsed: { read: reading(Snap.FuelUsedKg), step: 1 },
  oilPressure: { read: psi(Snap.OilPressureKpa), lagS: oilLagS, step: 1, level: oilLevel },
  oilTemperature: { read: reading(Snap.OilC), lagS: 2, step: 1, level: above(LIMITS.oilC, LIMITS.oilCAmber) },
  oilQuantity: {
    read: reading(TurbofanSnap.OilQuantityPct),
    step: 1,
    level: (value) => (value < LIMITS.oilLowPct ? 'amber' : 'normal'),
  },
  vibration: {
    read: reading(TurbofanSnap.VibrationUnits),
    lagS: 0.8,
    step: 0.1,
    level: (value) => (value >= LIMITS.vibration ? 'amber' : 'normal'),
  },
} satisfies Record<string, GaugeSpec>;

export type AirlinerGauge = keyof typeof SPECS;

export class AirlinerInstruments extends Instruments<AirlinerGauge> {
  readonly alerts = {
    startValve: new Lamp(),
    filterBypass: new Lamp(),
    lowOilPressure: new Lamp(),
    engineFail: new Lamp(),
  };
  /** The engine's own computer is awake. Without it only N1, N2, oil quantity and vibration read. */
  powered = false;
  running = false;
  starting = false;
  /** The flowmeter has begun to turn, which it does a little after the fuel valve opens. */
  metering = false;
  nearStartLimit = false;
  private fuelOffAtS = 0;
  private belowTakeOffAtS = 0;
  private reachedIdle = false;

  constructor() {
    super(SPECS);
  }

  update(snapshot: Float64Array): void {
    super.update(snapshot);
    const { timeS, gauges, alerts } = this;
    const fuelOn = snapshot[TurbofanSnap.FuelOn] === 1;
    if (isStarting(snapshot) && !this.starting)
      for (const gauge of Object.values(gauges)) gauge.latched = false;
    this.starting = isStarting(snapshot);
    this.running = snapshot[Snap.Phase] === RunPhase.Running;
    this.powered = snapshot[Snap.EngineOn] === 1 || gauges.n2.value > UNPOWERED_BELOW_N2;
    if (!fuelOn) this.fuelOffAtS = timeS;
    this.metering = !fuelOn || timeS - this.fuelOffAtS > FUEL_FLOW_DELAY_S;
    this.nearStartLimit = this.starting && gauges.egt.value > LIMITS.egtStart - NEAR_START_LIMIT_C;
    if (gauges.n1.value < gauges.n1Rated.value - 5) this.belowTakeOffAtS = timeS;
    const takeOffS = timeS - this.belowTakeOffAtS;
    if (gauges.egt.level === 'amber' && takeOffS > 0 && takeOffS < TAKE_OFF_S) gauges.egt.level = 'normal';

    this.reachedIdle = fuelOn && (this.reachedIdle || this.running);
    alerts.startValve.set(snapshot[TurbofanSnap.StarterOn] === 1, -Infinity);
    alerts.filterBypass.set(snapshot[TurbofanSnap.OilFilterKpa] > LIMITS.filterKpa, timeS);
    // Only a fault blinks. A stopped engine has no oil pressure as a matter of course.
    alerts.lowOilPressure.set(gauges.oilPressure.value <= LIMITS.oilPsi, this.running ? timeS : -Infinity);
    alerts.engineFail.set(this.reachedIdle && gauges.n2.value < 50, timeS);
  }

  /** After shutdown, a readout's box is red if it passed its red line during the run. */
  showsLatch(name: AirlinerGauge): boolean {
    return !this.running && !this.starting && this.gauges[name].latched;
  }

  signature(): string {
    return `${super.signature()},${this.powered},${this.powered ? Math.floor(this.timeS / 0.4) : 0}`;
  }
}
