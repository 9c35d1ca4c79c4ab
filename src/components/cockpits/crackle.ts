import type { SkImage } from '@shopify/react-native-skia';

import { Random } from '@/core/sim/random';
import { series } from '@/ui/draw/dial';
import { type Pen, rasterise } from '@/ui/draw/pen';
import type { Size } from '@/ui/layout';

const SIDE = 160;
const ZOOM = 2;

/** As a path, its 1,600 ridges would be far too slow to replay on every frame. */
let tile: SkImage | undefined;

function drawRidges(pen: Pen): void {
  const random = new Random(9, 0);
  for (let ridge = 0; ridge < 1600; ridge++) {
    const [x, y] = [SIDE * random.unit(), SIDE * random.unit()];
    const bends = series(1, 2, 1).map(() => ({ x: x + 4 * random.signed(), y: y + 4 * random.signed() }));
    pen.polyline([bends[0], { x, y }, bends[1]], '#FFFFFF12', 0.6);
  }
}

/** Crackle-black paint: short ridges that catch the light. */
export function crackle(pen: Pen, { width, height }: Size, night: boolean): void {
  pen.rect(0, 0, width, height, {
    colors: night ? ['#0B0B0C', '#040404'] : ['#222120', '#111010'],
    from: [width / 2, 0],
    to: width,
  });
  if (night) return;
  tile ??= rasterise({ width: SIDE, height: SIDE }, ZOOM, drawRidges);
  for (const x of series(0, width, SIDE))
    for (const y of series(0, height, SIDE)) pen.image(tile, x, y, ZOOM);
}
