import { type EngineDef, ENGINES } from '@/core/catalog/engines';
import { ENGINE_IDS } from '@/core/catalog/ids';
import { displacementL } from '@/core/catalog/piston/size';
import { FIGURES } from '@/core/figures';

import { gearboxTypesOf } from './input';

function specs(engine: EngineDef): object {
  const { id, kind, tier } = engine;
  const { peakPowerKw, peakTorqueNm, maxThrustKn } = FIGURES[id];
  const piston = engine.kind === 'turbofan' ? undefined : engine;
  return {
    id,
    kind,
    tier,
    cylinders: piston?.cylinders ?? null,
    displacementL: piston ? displacementL(piston) : null,
    idleRpm: piston?.idleRpm ?? null,
    redlineRpm: piston?.redlineRpm ?? null,
    peakPowerKw,
    peakTorqueNm,
    maxThrustKn,
    gearboxes: kind === 'car' ? gearboxTypesOf(engine) : null,
  };
}

export const listEngines = (): object[] => ENGINE_IDS.map((id) => specs(ENGINES[id]));
