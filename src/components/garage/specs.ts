import type { TFunction } from 'i18next';

import type { EngineDef } from '@/core/catalog/engines';
import { displacementL } from '@/core/catalog/piston/size';
import { FIGURES } from '@/core/figures';
import { formatFigure, formatQuantity, type UnitSystem } from '@/core/units';

/** Lines from the engine's geometry, and from the dynamometer runs of the build. */
export function specLines(t: TFunction, engine: EngineDef, units: UnitSystem): string[] {
  const { peakPowerKw, peakTorqueNm, maxThrustKn } = FIGURES[engine.id];
  if (engine.kind === 'turbofan') {
    return [
      t('garage.thrust', { thrust: formatQuantity('forceN', 1000 * maxThrustKn!, units) }),
      t('garage.fan', { diameter: formatQuantity('lengthMm', 1000 * engine.fanDiameterM, units, 0) }),
      t('garage.bypass', { ratio: engine.bypassRatio }),
    ];
  }
  return [
    `${formatQuantity('powerKw', peakPowerKw!, units)} · ${formatQuantity('torqueNm', peakTorqueNm!, units)}`,
    `${formatQuantity('displacementL', displacementL(engine), units)} · ${engine.redlineRpm} rpm`,
    `${formatFigure('lengthMm', engine.boreMm, units)} × ${formatQuantity('lengthMm', engine.strokeMm, units)}`,
  ];
}
