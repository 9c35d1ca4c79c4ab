import type { PistonDef } from './schema';

export function displacementL({ cylinders, boreMm, strokeMm }: PistonDef): number {
  return (cylinders * Math.PI * boreMm * boreMm * strokeMm) / 4e6;
}
