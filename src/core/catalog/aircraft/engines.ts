import { TYPICAL_PISTON } from '../piston/typical';
import type { RadialDef, TurbofanDef } from './schema';

export const AIRLINER: TurbofanDef = {
  id: 'airliner',
  kind: 'turbofan',
  tier: 'free',
  carId: null,
  defaultGearboxId: null,
  layout: 'separate-flow',
  fanDiameterM: 1.549,
  fanBlades: 24,
  stages: { fan: 1, booster: 3, compressor: 9, highTurbine: 1, lowTurbine: 4 },
};

export const FIGHTER: TurbofanDef = {
  id: 'fighter',
  kind: 'turbofan',
  tier: 'pro',
  carId: null,
  defaultGearboxId: null,
  layout: 'mixed-flow',
  fanDiameterM: 0.88,
  fanBlades: 38,
  stages: { fan: 3, booster: 0, compressor: 10, highTurbine: 2, lowTurbine: 2 },
};

export const RADIAL: RadialDef = {
  ...TYPICAL_PISTON,
  id: 'radial9',
  kind: 'radial',
  tier: 'free',
  carId: null,
  defaultGearboxId: null,
  cylinders: 9,
  layout: 'radial',
  bankAngleDeg: 40,
  banks: [[1], [2], [3], [4], [5], [6], [7], [8], [9]],
  firingOrder: [1, 3, 5, 7, 9, 2, 4, 6, 8],
  crankAngles: [0, 400, 80, 480, 160, 560, 240, 640, 320],
  boreMm: 146.05,
  strokeMm: 146.05,
  rodMm: 300,
  compressionRatio: 6,
  valvesPerCylinder: 2,
  manifold: 'stacks',
  collectors: [],
  idleRpm: 500,
  redlineRpm: 2250,
  propellerBlades: 2,
  propellerDiameterM: 2.74,
};
