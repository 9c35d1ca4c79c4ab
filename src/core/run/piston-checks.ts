import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';

import type { PistonDynoPoint } from './piston-dyno';
import type { Rig, RigFactory } from './rig';

export interface CurvePeaks {
  torque: PistonDynoPoint;
  power: PistonDynoPoint;
  leastFuelGKwh: number;
}

/** What is unaccounted for, as shares of the mass that went in and of the heat released. */
export interface Imbalance {
  mass: number;
  energy: number;
}

export function curvePeaks(points: PistonDynoPoint[]): CurvePeaks {
  const best = (field: 'torqueNm' | 'powerKw'): PistonDynoPoint =>
    points.reduce((peak, point) => (point[field] > peak[field] ? point : peak));
  return {
    torque: best('torqueNm'),
    power: best('powerKw'),
    leastFuelGKwh: Math.min(...points.map((point) => (3.6e6 * point.fuelKgS) / point.powerKw)),
  };
}

/** An engine that has settled on the dynamometer. */
export function heldAt(createRig: RigFactory, engine: CarEngineDef, rpm: number, throttle = 1): Rig {
  const rig = createRig({ engine, driveMode: 'SPORT' });
  return rig.start().set(Control.Throttle, throttle).set(Control.HoldRpm, rpm).advance(2);
}

/** Compares what enters and leaves a held engine over one cycle, allowing for what it holds. */
export function imbalance(rig: Rig): Imbalance {
  const before = rig.snapshot.slice();
  rig.advance(120 / rig.read(Snap.Rpm));
  const gain = (field: number): number => rig.read(field) - before[field];
  const spentJ = gain(PistonSnap.PistonWorkJ) + gain(PistonSnap.WallLossJ) + gain(PistonSnap.GasLossJ);
  return {
    mass:
      (gain(PistonSnap.GasOutKg) + gain(PistonSnap.HeldKg)) /
        (gain(PistonSnap.AirInKg) + gain(Snap.FuelUsedKg)) -
      1,
    energy: (spentJ + gain(PistonSnap.HeldJ)) / gain(PistonSnap.HeatReleasedJ) - 1,
  };
}

/** The share by which full-throttle torque moves when the definition is changed. */
export function torqueChange(
  createRig: RigFactory,
  engine: CarEngineDef,
  changes: Partial<CarEngineDef>,
  rpm: number,
): number {
  const torqueNm = (variant: CarEngineDef): number =>
    heldAt(createRig, variant, rpm).mean(PistonSnap.TorqueNm, 1);
  return torqueNm({ ...engine, ...changes }) / torqueNm(engine) - 1;
}

/** The seconds from START until the speed is within 5% of idle for good. */
export function idleSettlingS(createRig: RigFactory, engine: CarEngineDef, seed?: number): number {
  const rig = createRig({ engine, seed }).press(Control.StartPresses);
  let lastOutsideS = 0;
  rig.advance(8, () => {
    if (Math.abs(rig.read(Snap.Rpm) / engine.idleRpm - 1) > 0.05) lastOutsideS = rig.read(Snap.TimeS);
  });
  return lastOutsideS;
}
