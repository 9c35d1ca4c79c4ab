import type { ParseKeys } from 'i18next';

import type { Layers } from '@/components/frames/drawing';
import type { Pen } from '@/ui/draw/pen';
import type { Size } from '@/ui/layout';

export type Topic = ParseKeys extends infer Key
  ? Key extends `cockpit.${infer Name}.about`
    ? Name
    : never
  : never;

/** Something on a panel. It draws about its own middle. */
export interface Part extends Size {
  face?(pen: Pen): void;
  live?(pen: Pen): void;
  glass?(pen: Pen): void;
  /** An instrument: a tap enlarges and explains it. */
  topic?: Topic;
  spoken?(): string;
  /** A key or switch. */
  action?: { label: string; press(): void };
}

export type Placement = [part: Part, x: number, y: number, scale?: number];

interface Arrangement extends Size {
  parts: Placement[];
}

/** A panel, which can be arranged for spaces of different shapes. */
export interface Design {
  arrangements: Arrangement[];
  /** Fills the whole space, behind the parts. */
  ground?(pen: Pen, size: Size): void;
  signature(): unknown;
}

/** The parts of whichever arrangement comes out largest, centred in the space. */
export function arrange({ arrangements }: Design, space: Size): Required<Placement>[] {
  const fit = ({ width, height }: Size): number => Math.min(space.width / width, space.height / height);
  const best = arrangements.reduce((a, b) => (fit(b) > fit(a) ? b : a));
  const zoom = fit(best);
  const [left, top] = [(space.width - zoom * best.width) / 2, (space.height - zoom * best.height) / 2];
  return best.parts.map(([part, x, y, scale = 1]) => [part, left + zoom * x, top + zoom * y, zoom * scale]);
}

export function layersOf(design: Design, space: Size): Layers {
  const placed = arrange(design, space);
  const draw = (pen: Pen, layer: 'face' | 'live' | 'glass'): void => {
    for (const [part, x, y, scale] of placed)
      if (part[layer]) pen.at(x, y, () => part[layer]!(pen), 0, scale);
  };
  return {
    face(pen) {
      design.ground?.(pen, space);
      draw(pen, 'face');
    },
    live: (pen) => draw(pen, 'live'),
    glass: (pen) => draw(pen, 'glass'),
    signature: design.signature,
  };
}
