import type { TurbofanDef } from '@/core/catalog/aircraft/schema';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import type { Rig, RigFactory } from './rig';

export interface TurbofanDynoPoint {
  throttle: number;
  afterburner: number;
  n1: number;
  n2: number;
  thrustN: number;
  fuelKgS: number;
  egtC: number;
  nozzlePR: number;
  abLit: boolean;
}

const DRY_STEPS = 20;
const WET_STEPS = 4;
const SETTLING_S = 6;

function settle(rig: Rig, throttle: number, afterburner: number): TurbofanDynoPoint {
  rig.set(Control.Throttle, throttle).set(Control.Afterburner, afterburner).advance(SETTLING_S);
  return {
    throttle,
    afterburner,
    n1: rig.read(TurbofanSnap.N1Pct),
    n2: rig.read(TurbofanSnap.N2Pct),
    thrustN: rig.read(Snap.ThrustN),
    fuelKgS: rig.read(Snap.FuelKgS),
    egtC: rig.read(Snap.EgtC),
    nozzlePR: rig.read(TurbofanSnap.NozzlePR),
    abLit: rig.read(TurbofanSnap.AbLit) === 1,
  };
}

/** Sets a turbofan's lever to each position in turn, from idle up, and reads it once it has settled. */
export function turbofanDyno(
  createRig: RigFactory,
  engine: TurbofanDef,
  seed?: number,
): { points: TurbofanDynoPoint[] } {
  const rig = createRig({ engine, seed })
    .start()
    .advance(3 * SETTLING_S);
  const dry = Array.from({ length: DRY_STEPS + 1 }, (_, i) => settle(rig, i / DRY_STEPS, 0));
  const wet = Array.from({ length: engine.afterburnerK > 0 ? WET_STEPS : 0 }, (_, i) =>
    settle(rig, 1, (i + 1) / WET_STEPS),
  );
  return { points: [...dry, ...wet] };
}
