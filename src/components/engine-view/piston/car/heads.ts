import type { EngineLook } from '@/core/catalog/looks';

import { joined, type Parts, placed } from '../../parts';
import { box, copyOf, outline, plate, post, profile, slab, times } from '../../solids';
import { BORE_PITCH } from '../linkage';
import { atEach } from '../placing';
import type { Plan } from './plan';

/** Where a port leaves the head, from the bore's axis and above the deck. */
export const PORT = { x: 0.68, y: 0.2 };
const COVER_HEIGHT = 1.2;
const WIDTH = 1.42;

/** A cam cover for `count` cylinders, standing on the origin. */
function cover(count: number, shape: EngineLook['coverShape']): Parts {
  const length = count * BORE_PITCH;
  const twin = shape === 'twin';
  const along = (i: number): number => (i + 0.5) * BORE_PITCH - length / 2;
  const [coil, bolt] = [slab(0.2, 0.16, 0.36), post(0.04, 0.1, 6)];
  const ribs = shape === 'ribbed' ? [-0.48, -0.35, -0.22, 0.22, 0.35, 0.48] : [];
  return {
    cover: [
      slab(WIDTH + 0.12, 0.08, length + 0.1),
      ...(twin
        ? [-0.42, 0.42].map((x) => slab(0.5, 0.36, length - 0.06, 0.17).translate(x, 0.14, 0))
        : [slab(WIDTH - 0.1, 0.36, length - 0.04, shape === 'smooth' ? 0.17 : 0.1).translate(0, 0.13, 0)]),
    ],
    machined: [
      ...ribs.map((x) => box(0.05, 0.06, length - 0.4).translate(x, 0.32, 0)),
      ...times(4 * count, (i) =>
        copyOf(bolt).translate((i % 2 ? 1 : -1) * 0.71, 0.05, along(Math.floor(i / 2) / 2 - 0.25)),
      ),
    ],
    rubber: times(count, (i) => copyOf(coil).translate(0, twin ? 0.12 : 0.33, along(i))),
  };
}

/** The first cylinder has no cover, and none has side walls, which leaves the valve gear in view. */
function head({ banks: [{ span, members }], sawnAcross }: Plan, look: EngineLook): Parts {
  const cut = sawnAcross ? BORE_PITCH / 2 : 0;
  const tower = plate(
    outline(
      profile(
        `-0.6,0.38 -0.68,0.8 -0.68,${COVER_HEIGHT - 0.05} 0.68,${COVER_HEIGHT - 0.05} 0.68,0.8 0.6,0.38`,
      ),
    ),
    0.14,
  );
  return joined(
    {
      cast: [
        slab(2 * PORT.x, 0.38, span - cut, 0.04).translate(0, 0.21, -cut / 2),
        ...times(members.length + (sawnAcross ? 0 : 1), (i) =>
          copyOf(tower).translate(0, 0, (i / members.length - 0.5) * (span - 0.14)),
        ),
      ],
      rubber: [box(2 * PORT.x - 0.06, 0.03, span - cut - 0.02).translate(0, 0.012, -cut / 2)],
      section: sawnAcross
        ? [box(2 * PORT.x - 0.02, 0.37, 0.04).translate(0, 0.21, span / 2 - cut - 0.012)]
        : [],
    },
    placed(cover(members.length - 1, look.coverShape), (solid) =>
      solid.translate(0, COVER_HEIGHT, -BORE_PITCH / 2),
    ),
  );
}

/** A finned cylinder has its own head, and needs only a rocker box. */
const rockerBox = (look: EngineLook): Parts =>
  joined(
    { cast: [slab(1.3, 0.84, 0.3).translate(0, 0.78, -0.42)] },
    placed(cover(1, look.coverShape), (solid) => solid.scale(1, 1, 0.75).translate(0, COVER_HEIGHT, -0.2)),
  );

export function heads(plan: Plan, look: EngineLook): Parts {
  const { banks, deck, airCooled } = plan;
  const parts = airCooled ? rockerBox(look) : head(plan, look);
  return atEach(
    banks,
    placed(parts, (solid) => solid.translate(0, deck, 0)),
  );
}
