import { RADIAL } from './aircraft/engines';
import type { RadialDef } from './aircraft/schema';
import type { EngineId } from './ids';
import { CAR_ENGINES } from './piston/engines';
import type { CarEngineDef } from './piston/schema';

export type EngineDef = CarEngineDef | RadialDef;

export const ENGINES = {
  ...CAR_ENGINES,
  radial9: RADIAL,
} satisfies Record<EngineId, EngineDef>;
