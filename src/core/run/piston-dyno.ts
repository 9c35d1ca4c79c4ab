import type { RadialDef } from '@/core/catalog/aircraft/schema';
import type { CarEngineDef } from '@/core/catalog/piston/schema';
import type { Pairs } from '@/core/curves';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { RAD_S_PER_RPM } from '@/core/sim/math';

import type { Rig, RigFactory } from './rig';

export interface PistonDynoPoint {
  rpm: number;
  torqueNm: number;
  powerKw: number;
  fuelKgS: number;
  peakPressureBar: number;
}

export interface PistonDynoOptions {
  seed?: number;
  /** The speeds to hold. By default they run from just above idle to the redline. */
  speedsRpm?: number[];
}

const MOST_POINTS = 36;
const STEPS_RPM = [50, 100, 250, 500];
/** Long enough for the pipes to heat and the phasers to move. */
const FIRST_SETTLING_S = 1;
const SETTLING_S = 0.1;
const SETTLING_CYCLES = 3;
/** Averaging over this many firings leaves about 0.2% of the scatter from cycle to cycle. */
const MEASURED_FIRINGS = 24;

function sweepSpeeds({ idleRpm, redlineRpm }: CarEngineDef | RadialDef): number[] {
  const stepRpm = STEPS_RPM.find((step) => (redlineRpm - idleRpm) / step <= MOST_POINTS) ?? 500;
  const speeds: number[] = [];
  for (let rpm = Math.ceil((1.1 * idleRpm) / stepRpm) * stepRpm; rpm < redlineRpm; rpm += stepRpm)
    speeds.push(rpm);
  return [...speeds, redlineRpm];
}

export const torqueCurve = (points: PistonDynoPoint[]): Pairs =>
  points.map(({ rpm, torqueNm }) => [rpm, torqueNm]);

function measure(rig: Rig, rpm: number, cylinders: number): PistonDynoPoint {
  const cycleS = 120 / rpm;
  rig.set(Control.HoldRpm, rpm).advanceUntil(() => Math.abs(rig.read(Snap.Rpm) - rpm) < 1, 1);
  rig.advance(SETTLING_S + SETTLING_CYCLES * cycleS);
  const cycles = Math.ceil(MEASURED_FIRINGS / cylinders);
  const point = { rpm, torqueNm: 0, powerKw: 0, fuelKgS: 0, peakPressureBar: 0 };
  for (let cycle = 0; cycle < cycles; cycle++) {
    rig.advance(cycleS);
    point.torqueNm += rig.read(PistonSnap.TorqueNm) / cycles;
    point.fuelKgS += rig.read(Snap.FuelKgS) / cycles;
    point.peakPressureBar += rig.read(PistonSnap.PeakPressureBar) / cycles;
  }
  point.powerKw = (point.torqueNm * rpm * RAD_S_PER_RPM) / 1000;
  return point;
}

/** Holds a piston engine at each speed in turn, at full throttle, and reads it once it has settled. */
export function pistonDyno(
  createRig: RigFactory,
  engine: CarEngineDef | RadialDef,
  { seed, speedsRpm = sweepSpeeds(engine) }: PistonDynoOptions = {},
): { points: PistonDynoPoint[] } {
  // Figures are quoted for a warm engine, whatever state this one loads in.
  const rig = createRig({ engine: { ...engine, coldStart: false }, seed });
  rig.set(Control.HoldRpm, speedsRpm[0]).start().set(Control.Throttle, 1).advance(FIRST_SETTLING_S);
  return { points: speedsRpm.map((rpm) => measure(rig, rpm, engine.cylinders)) };
}
