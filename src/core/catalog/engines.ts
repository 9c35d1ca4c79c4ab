import { AIRLINER, FIGHTER, RADIAL } from './aircraft/engines';
import type { RadialDef, TurbofanDef } from './aircraft/schema';
import type { EngineId } from './ids';
import { CAR_ENGINES } from './piston/engines';
import type { CarEngineDef } from './piston/schema';

export type PistonEngineDef = CarEngineDef | RadialDef;
export type EngineDef = PistonEngineDef | TurbofanDef;

export const ENGINES = {
  ...CAR_ENGINES,
  airliner: AIRLINER,
  fighter: FIGHTER,
  radial9: RADIAL,
} satisfies Record<EngineId, EngineDef>;
