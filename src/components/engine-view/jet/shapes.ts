import type { Profile } from '../solids';

/** A row of blades: where it lies, its hub and tip radii, and how many there are. */
export type Row = [z: number, hub: number, tip: number, blades: number];

/** A turbofan's section, in metres, with the inlet towards +z. Profiles run from the rear forwards. */
export interface JetShape {
  cowl: Profile;
  core: Profile;
  lowShaft: Profile;
  highDrum: Profile;
  /** The fan is first, and takes its count of blades from the definition. */
  lowRows: Row[];
  highRows: Row[];
  burner: { z: number; radius: number; girth: number };
  /** The fixed part of the exhaust, and where the jet leaves it. */
  tail: Profile;
  exitZ: number;
}

const stages = (count: number, first: Row, last: Row): Row[] =>
  Array.from(
    { length: count },
    (_, i) => first.map((from, field) => from + ((last[field] - from) * i) / Math.max(count - 1, 1)) as Row,
  );

export const JET_SHAPES: Record<'separate' | 'mixed', JetShape> = {
  separate: {
    cowl: [
      [0.8, -0.35],
      [0.93, 0.2],
      [1.0, 0.9],
      [0.97, 1.5],
      [0.88, 1.85],
      [0.82, 1.88],
      [0.78, 1.75],
      [0.79, 1.1],
      [0.78, 0.3],
      [0.79, -0.35],
    ],
    core: [
      [0.5, -1.25],
      [0.53, -1.1],
      [0.42, -0.65],
      [0.38, -0.25],
      [0.3, -0.15],
      [0.35, 0.5],
      [0.49, 0.72],
      [0.5, 1.02],
    ],
    lowShaft: [
      [0, -2.15],
      [0.26, -1.5],
      [0.28, -0.8],
      [0.05, -0.72],
      [0.05, 0.6],
      [0.36, 0.72],
      [0.36, 1.02],
      [0.27, 1.35],
    ],
    highDrum: [
      [0.08, -0.68],
      [0.28, -0.64],
      [0.28, -0.56],
      [0.13, -0.45],
      [0.23, -0.15],
      [0.17, 0.5],
      [0.08, 0.55],
    ],
    lowRows: [
      [1.2, 0.27, 0.775, 0],
      ...stages(3, [0.97, 0.36, 0.47, 44], [0.77, 0.36, 0.46, 44]),
      ...stages(4, [-0.8, 0.28, 0.42, 56], [-1.16, 0.27, 0.5, 56]),
    ],
    highRows: [...stages(9, [0.46, 0.17, 0.32, 38], [-0.12, 0.22, 0.28, 38]), [-0.6, 0.28, 0.38, 52]],
    burner: { z: -0.36, radius: 0.28, girth: 0.075 },
    tail: [
      [0.37, -1.75],
      [0.47, -1.45],
      [0.51, -1.25],
    ],
    exitZ: -1.75,
  },
  mixed: {
    cowl: [
      [0.5, -0.3],
      [0.51, 0.6],
      [0.47, 1.5],
      [0.48, 2.2],
      [0.45, 2.22],
    ],
    core: [
      [0.42, -0.35],
      [0.37, 0.1],
      [0.36, 0.45],
      [0.29, 0.6],
      [0.34, 1.4],
    ],
    lowShaft: [
      [0, -0.85],
      [0.2, -0.4],
      [0.24, -0.1],
      [0.05, -0.05],
      [0.05, 1.4],
      [0.27, 1.5],
      [0.17, 2.05],
    ],
    highDrum: [
      [0.08, -0.02],
      [0.27, 0],
      [0.27, 0.16],
      [0.13, 0.3],
      [0.23, 0.62],
      [0.2, 1.35],
      [0.08, 1.38],
    ],
    lowRows: [
      [1.95, 0.17, 0.44, 0],
      ...stages(2, [1.75, 0.21, 0.44, 36], [1.57, 0.25, 0.44, 36]),
      ...stages(2, [-0.14, 0.23, 0.37, 48], [-0.28, 0.21, 0.4, 48]),
    ],
    highRows: [
      ...stages(10, [1.32, 0.2, 0.32, 40], [0.66, 0.23, 0.28, 40]),
      ...stages(2, [0.13, 0.27, 0.35, 50], [0.03, 0.27, 0.355, 50]),
    ],
    burner: { z: 0.38, radius: 0.27, girth: 0.07 },
    tail: [
      [0.49, -1.75],
      [0.51, -1.2],
      [0.5, -0.3],
    ],
    exitZ: -2.3,
  },
};
