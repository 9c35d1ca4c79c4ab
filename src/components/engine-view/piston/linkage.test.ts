import { ENGINES } from '@/core/catalog/engines';
import { CAR_ENGINE_IDS } from '@/core/catalog/ids';

import { linkageOf, slide } from './linkage';

test.each(CAR_ENGINE_IDS)('%s: a piston travels its stroke, and its rod ends on the crank pin', (id) => {
  const engine = ENGINES[id];
  const linkage = linkageOf(engine);
  expect((slide(linkage, 0).height - slide(linkage, Math.PI).height) * engine.boreMm).toBeCloseTo(
    engine.strokeMm,
  );
  const { height, leanRad } = slide(linkage, 1);
  expect(linkage.rodLength * Math.sin(leanRad)).toBeCloseTo(-linkage.crankRadius * Math.sin(1));
  expect(height - linkage.rodLength * Math.cos(leanRad)).toBeCloseTo(linkage.crankRadius * Math.cos(1));
});
