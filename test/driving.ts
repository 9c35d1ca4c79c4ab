import { CARS, hasGate } from '@/core/catalog/cars/cars';
import { CAR_ENGINE_IDS, type CarEngineId } from '@/core/catalog/ids';
import type { Rig, RigOptions } from '@/core/run/rig';
import { Control } from '@/core/sim/blocks/controls';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';

import { rig } from './rig';

export const EVERY_CAR = CAR_ENGINE_IDS.flatMap((id) =>
  CARS[id].gearboxes.map(({ type }) => [id, type] as const),
);
export const MANUALS = EVERY_CAR.filter(([, type]) => hasGate(type));

/** Idling in first gear or drive, with the clutch pedal down. */
export const inFirst = (id: CarEngineId, options: Omit<RigOptions, 'engine'>) =>
  rig(id, options).start().advance(3).set(Control.Clutch, 1).selectGear(1).advance(0.4);

/** Lets the clutch in over three seconds, with some throttle. */
export function pullAway(run: Rig, throttle = 0.35) {
  run.set(Control.Throttle, throttle);
  for (let step = 0; step <= 60; step++) run.set(Control.Clutch, 0.85 * (1 - step / 60)).advance(0.05);
  return run;
}

export function inSecond(run: Rig) {
  pullAway(run).advanceUntil(() => run.read(DriveSnap.InputRpm) > 2400, 10);
  run.set(Control.Clutch, 1).selectGear(2).advance(0.25);
  return run.set(Control.Clutch, 0).advance(0.6);
}
