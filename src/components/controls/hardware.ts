import { type BufferGeometry, Group, type Material, Mesh, SphereGeometry } from 'three';

import { FINISHES, paint } from '@/components/engine-view/finishes';
import { disc, merged, post, slab, times } from '@/components/engine-view/solids';
import { COLUMNS, knobOf } from '@/core/controls/gate';
import type { Box } from '@/ui/layout';

// The controls in 3D. Lengths are in points, with x to the right, y up and z towards the user.

/** A control's solid, about the middle of its box. `pose` moves it to a value, or to a place for the gear lever. */
export interface Hardware {
  root: Group;
  pose(value: number, other: number): void;
}

export const GRIPS = {
  black: paint('#22252A'),
  blue: paint('#1650B4'),
  red: paint('#B81C14'),
  white: paint('#D8D6CE'),
};

function group(...parts: [Material, ...BufferGeometry[]][]): Group {
  return new Group().add(...parts.map(([material, ...pieces]) => new Mesh(merged(pieces), material)));
}

export function pedal({ width, height }: Box, tall: boolean): Hardware {
  const [across, down] = [0.78 * width, (tall ? 0.82 : 0.56) * height];
  const rows = Math.round(down / 15);
  const studs = times(3 * rows, (i) =>
    disc(3.4, 4, 10).translate(
      ((i % 3) - 1) * across * 0.27,
      ((Math.floor(i / 3) + 0.5) / rows - 0.5) * (down - 12),
      5,
    ),
  );
  const pad = group(
    [FINISHES.forged, slab(across, down, 9, 4.4)],
    [FINISHES.rubber, ...studs],
    [FINISHES.cast, slab(11, 0.9 * height - down / 2, 8).translate(0, 0.45 * height - down / 4, -9)],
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
  const slots = times(gears, (i) => knobOf(i + 1)).map(({ column, row }) =>
    slab(13, down + 12, 3, 1.4).translate((column - 1) * across, (-row * down) / 2, 4),
  );
  const plate = group(
    [FINISHES.forged, slab(0.9 * box.width, 0.96 * box.height, 10, 5)],
    [FINISHES.rubber, ...slots, slab((COLUMNS - 1) * across + 13, 13, 3, 1.4).translate(0, 0, 4)],
  );
  const radius = 0.15 * box.height;
  const lever = group([
    FINISHES.machined,
    disc(4.5, 60, 10).translate(0, 0, 30),
    new SphereGeometry(radius, 24, 16).translate(0, 0, 60),
  ]);
  plate.rotation.x = -0.12;
  return {
    root: new Group().add(plate, lever),
    pose(column, row) {
      lever.position.set((column - 1) * across, -row * down, 0);
      lever.rotation.set(-0.14 + 0.1 * row, 0.12 * (column - 1), 0);
    },
  };
}

export function paddle({ width, height }: Box, side: number): Hardware {
  const blade = group(
    [FINISHES.forged, slab(0.66 * width, 0.92 * height, 9, 4.4).translate(side * 0.42 * width, 0, 0)],
    [FINISHES.cast, slab(0.3 * width, 0.24 * height, 8).translate(side * 0.08 * width, 0, -6)],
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
    [FINISHES.cast, slab(width - 6, height - 22, 16, 7)],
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
