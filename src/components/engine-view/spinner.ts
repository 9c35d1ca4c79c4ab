import type { EngineLook } from '@/core/catalog/looks';

import type { Parts } from './parts';
import { type Profile, spun, times } from './solids';

/** An aircraft's nose cone, in the look's cover shape. Its base is at the origin and its tip towards +z. */
export function spinner(radius: number, shape: EngineLook['coverShape']): Parts {
  const length = (shape === 'twin' ? 2.1 : 1.4) * radius;
  const profile: Profile = times(11, (i) => [
    radius * (shape === 'twin' ? 1 - i / 10 : Math.sqrt(1 - (i / 10) ** 1.7)),
    (length * i) / 10,
  ]);
  const rings =
    shape === 'ribbed'
      ? [1, 3, 5, 7].map((i) => spun([profile[i], profile[i + 1]].map(([r, z]) => [r + 0.02 * radius, z])))
      : [];
  return { cover: [spun(profile, 24, { smooth: true })], machined: rings };
}
