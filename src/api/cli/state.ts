import type { EngineDef } from '@/core/catalog/engines';
import type { Rig } from '@/core/run/rig';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { RadialSnap } from '@/core/sim/blocks/snapshot/radial';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

type Kind = EngineDef['kind'];
const ALL: Kind[] = ['car', 'radial', 'turbofan'];
const PISTON: Kind[] = ['car', 'radial'];

/** Each column's reading, and the kinds of engine that it applies to. */
const COLUMNS: Record<string, [field: number, kinds: Kind[]]> = {
  t: [Snap.TimeS, ALL],
  rpm: [Snap.Rpm, ALL],
  throttle: [Snap.Throttle, ALL],
  engineOn: [Snap.EngineOn, ALL],
  stalled: [Snap.Stalled, ALL],
  torqueNm: [PistonSnap.TorqueNm, PISTON],
  manifoldKpa: [PistonSnap.ManifoldKpa, PISTON],
  fuelKgS: [Snap.FuelKgS, ALL],
  egtC: [Snap.EgtC, ALL],
  clutch: [DriveSnap.Clutch, ['car']],
  gear: [DriveSnap.Gear, ['car']],
  grinds: [DriveSnap.Grinds, ['car']],
  speedKmh: [DriveSnap.SpeedKmh, ['car']],
  distM: [DriveSnap.DistanceM, ['car']],
  inputRpm: [DriveSnap.InputRpm, ['car']],
  wheelSlip: [DriveSnap.WheelSlip, ['car']],
  n1: [TurbofanSnap.N1Pct, ['turbofan']],
  n2: [TurbofanSnap.N2Pct, ['turbofan']],
  nozzlePR: [TurbofanSnap.NozzlePR, ['turbofan']],
  nozzleOpen: [TurbofanSnap.NozzleOpen, ['turbofan']],
  abLit: [TurbofanSnap.AbLit, ['turbofan']],
  thrustN: [Snap.ThrustN, ['radial', 'turbofan']],
  bladeDeg: [RadialSnap.BladeAngleDeg, ['radial']],
};
const FLAGS = ['engineOn', 'stalled', 'abLit'];

export const COLUMN_NAMES = Object.keys(COLUMNS);

export const rowOf = (rig: Rig): (number | null)[] =>
  Object.values(COLUMNS).map(([field, kinds]) =>
    kinds.includes(rig.engine.kind) ? Number(rig.read(field).toPrecision(7)) : null,
  );

export const stateOf = (rig: Rig): object =>
  Object.fromEntries(
    rowOf(rig).map((value, i) => [
      COLUMN_NAMES[i],
      value !== null && FLAGS.includes(COLUMN_NAMES[i]) ? value === 1 : value,
    ]),
  );
