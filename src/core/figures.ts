import measured from '../../generated/figures.json';
import type { EngineId } from './catalog/ids';
import { inClass, type RunClass } from './drag/run';
import type { EngineFigures } from './run/measure-figures';

/** What the build measured with the compiled kernel. */
export const FIGURES = measured as unknown as Record<EngineId, EngineFigures>;

/** Undefined for a gearbox that the car does not have. */
export const factoryPassOf = (runClass: RunClass): EngineFigures['factoryPasses'][number] | undefined =>
  FIGURES[runClass.engineId].factoryPasses.find((pass) => inClass(pass, runClass));
