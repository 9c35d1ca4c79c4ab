import { type BufferGeometry, Group, type Material, Mesh, Shape, SphereGeometry } from 'three';

import { litBy, METALS, PAINT } from '@/components/engine-view/finishes';
import { disc, merged, plate, post, profile, ring, slab, spun, times } from '@/components/engine-view/solids';
import { StudioLight } from '@/components/engine-view/studio-light';
import { COLUMNS, knobOf } from '@/core/controls/gate';
import type { Box } from '@/ui/layout';

// The controls in 3D. Lengths are in points, with x to the right, y up and z towards the user.

/** A control's solid, about the middle of its box. `pose` moves it to a value, or to a place for the gear lever. */
export interface Hardware {
  root: Group;
  pose(value: number, other: number): void;
}

const LIGHT = new StudioLight();
const FINISHES = litBy(LIGHT, { ...METALS, brushed: { color: '#B9BEC6', metalness: 1, roughness: 0.5 } });

export const GRIPS = litBy(LIGHT, {
  black: { ...PAINT, color: '#22252A' },
  blue: { ...PAINT, color: '#1650B4' },
  red: { ...PAINT, color: '#B81C14' },
  white: { ...PAINT, color: '#D8D6CE' },
});

/** Shades a flat part as if it were curved to these radii. Seen from straight ahead, a flat one is all one tone. */
function crowned(part: BufferGeometry, acrossRadius: number, downRadius: number): BufferGeometry {
  const { position, normal } = part.attributes;
  for (let i = 0; i < position.count; i++)
    normal.setXY(
      i,
      normal.getX(i) + position.getX(i) / acrossRadius,
      normal.getY(i) + position.getY(i) / downRadius,
    );
  part.normalizeNormals();
  return part;
}

/** One in each corner of a rectangle. */
const screws = (width: number, height: number, z: number): BufferGeometry[] =>
  times(4, (i) =>
    spun(profile('3.2,0 2.6,1.2 1.3,1.5 0,0.3'), 10).translate(
      ((i % 2) - 0.5) * width,
      (i < 2 ? 0.5 : -0.5) * height,
      z,
    ),
  );

function group(...parts: [Material, ...BufferGeometry[]][]): Group {
  return new Group().add(...parts.map(([material, ...pieces]) => new Mesh(merged(pieces), material)));
}

export function pedal({ width, height }: Box, tall: boolean): Hardware {
  const [across, down] = [0.78 * width, (tall ? 0.82 : 0.56) * height];
  const rows = Math.round(down / 15);
  const holes = (make: () => BufferGeometry): BufferGeometry[] =>
    times(3 * rows, (i) =>
      make().translate(
        ((i % 3) - 1) * across * 0.27,
        ((Math.floor(i / 3) + 0.5) / rows - 0.5) * (down - 12),
        4.6,
      ),
    );
  const pad = group(
    [
      FINISHES.brushed,
      crowned(slab(across, down, 9, 4.4), 3 * across, 1.3 * down),
      ...holes(() => spun(profile('4.8,0 3.4,1.2'), 14)),
    ],
    [
      FINISHES.rubber,
      ...holes(() => disc(3.5, 1, 14)),
      slab(across + 4, down + 4, 10, 5).translate(0, 0, -5),
    ],
    [FINISHES.iron, post(6, 0.9 * height - down / 2).translate(0, 0.45 * height - down / 4, -9)],
  );
  const restY = down / 2 - 0.38 * height;
  return {
    root: new Group().add(pad),
    pose(travel) {
      pad.rotation.set(-0.1 - 0.55 * travel, -0.16, 0);
      pad.position.y = restY + 0.06 * height * travel;
      pad.scale.setScalar(1 - 0.1 * travel);
    },
  };
}

/** How far apart the gate's columns are, and its rows from neutral. */
export const gatePitch = ({ width, height }: Box): [number, number] => [0.27 * width, 0.26 * height];

export function shifter(box: Box, gears: number): Hardware {
  const [across, down] = gatePitch(box);
  const slot = (x: number, y: number): BufferGeometry =>
    slab(x + 13, y + 13, 13, 6.5)
      .scale(1, 1, 0.05)
      .translate(0, 0, 5.2);
  const slots = times(gears, (i) => knobOf(i + 1)).map(({ column, row }) =>
    slot(0, down).translate((column - 1) * across, (-row * down) / 2, 0),
  );
  const [width, height] = [0.9 * box.width, 0.96 * box.height];
  const gate = group(
    [
      FINISHES.brushed,
      crowned(slab(width, height, 10, 5), 2.2 * width, 2.4 * height),
      ...screws(width - 17, height - 17, 5),
    ],
    [FINISHES.rubber, ...slots, slot((COLUMNS - 1) * across, 0)],
  );
  const radius = 0.15 * box.height;
  const lever = group(
    [FINISHES.machined, disc(4.5, 60, 10).translate(0, 0, 30), ring(0.55 * radius, 0.9, 60 + 0.84 * radius)],
    [GRIPS.black, new SphereGeometry(radius, 28, 20).translate(0, 0, 60)],
  );
  gate.rotation.x = -0.12;
  return {
    root: new Group().add(gate, lever),
    pose(column, row) {
      lever.position.set((column - 1) * across, -row * down, 0);
      lever.rotation.set(-0.14 + 0.1 * row, 0.12 * (column - 1), 0);
    },
  };
}

export function paddle({ width, height }: Box, side: number): Hardware {
  const [x, y] = [side * width, 0.45 * height];
  const shape = new Shape()
    .moveTo(0.16 * x, -0.4 * y)
    .quadraticCurveTo(0.3 * x, -0.6 * y, 0.32 * x, -0.95 * y)
    .bezierCurveTo(0.85 * x, -1.25 * y, 0.95 * x, 1.3 * y, 0.26 * x, 0.95 * y)
    .quadraticCurveTo(0.28 * x, 0.6 * y, 0.16 * x, 0.4 * y);
  const blade = group(
    [FINISHES.brushed, crowned(plate(shape, 8, 2, 20), 5 * width, 1.5 * height)],
    [FINISHES.iron, slab(0.3 * width, 0.24 * height, 8).translate(side * 0.08 * width, 0, -6)],
  );
  blade.position.x = -side * 0.4 * width;
  return {
    root: new Group().add(blade),
    pose: (pulled) => void blade.rotation.set(-0.2, side * (0.25 - 0.7 * pulled), 0),
  };
}

export function dashButton({ width, height }: Box): Hardware {
  const cap = group([FINISHES.rubber, slab(width - 9, height - 9, 14, 6)]);
  const root = group([FINISHES.machined, slab(width, height, 14, 7).translate(0, 0, -6)]).add(cap);
  root.rotation.x = -0.22;
  return { root, pose: (pressed) => void cap.position.setZ(2 - 5 * pressed) };
}

/** How far a lever's grip moves. */
export const leverThrow = ({ height }: Box): number => 0.62 * height;

/** A lever in a quadrant. `marks` are notches beside its slot. */
export function lever(box: Box, grip: keyof typeof GRIPS, marks: number[]): Hardware {
  const { width, height } = box;
  const [reach, wide] = [leverThrow(box), width > 90];
  const notches = [
    ...times(11, (i) => slab(5, 1.2, 2).translate(11, (i / 10 - 0.5) * reach, 8)),
    ...marks.map((mark) => slab(24, 2.6, 2).translate(-16, (mark - 0.5) * reach, 8)),
  ];
  const housing = group(
    [FINISHES.iron, crowned(slab(width - 6, height - 22, 16, 7), Infinity, 1.6 * height)],
    [FINISHES.forged, ...screws(width - 24, height - 42, 8)],
    [FINISHES.rubber, slab(11, reach + 18, 3, 1.4).translate(0, 0, 7.5)],
    [GRIPS.white, ...notches],
  );
  const handle = wide
    ? [slab(0.42 * width, 28, 28, 12).translate(0, 0, 52)]
    : [new SphereGeometry(17, 20, 14).translate(0, 0, 50)];
  const arm = group(
    [
      FINISHES.machined,
      slab(7, 12, 50).translate(0, 0, 25),
      ...(wide
        ? [
            post(9, 0.45 * width)
              .rotateZ(Math.PI / 2)
              .translate(0, 0, 52),
          ]
        : []),
    ],
    [GRIPS[grip], ...handle],
  );
  return {
    root: new Group().add(housing, arm),
    pose(travel) {
      arm.position.y = (travel - 0.5) * (reach - 30);
      arm.rotation.set(-0.6 * (travel - 0.5), 0.06, 0);
    },
  };
}

export function rotarySwitch({ height }: Box): Hardware {
  const radius = 0.27 * height;
  const key = group(
    [GRIPS.red, slab(0.5 * radius, 1.9 * radius, 14, 4).translate(0, 0.15 * radius, 10)],
    [GRIPS.white, slab(2.5, 0.6 * radius, 2).translate(0, 0.7 * radius, 18)],
  );
  const root = group(
    [FINISHES.rubber, disc(radius, 8, 28)],
    [FINISHES.machined, disc(radius + 3, 5, 28)],
  ).add(key);
  root.position.y = -0.16 * height;
  root.rotation.x = -0.25;
  return { root, pose: (position) => void key.rotation.set(0, 0, 1.1 - 0.73 * position) };
}
