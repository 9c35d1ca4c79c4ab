import { type Profile, profile } from '../solids';

/** A row of blades: where it lies, its hub and tip radii, and how many there are. */
export type Row = [z: number, hub: number, tip: number, blades: number];

/** A turbofan's section, in metres, with the inlet towards +z. Profiles run from the rear forwards. */
export interface JetShape {
  /** The outside of the nacelle, and the wall of the duct within it. */
  cowl: Profile;
  duct: Profile;
  core: Profile;
  lowShaft: Profile;
  highDrum: Profile;
  /** The fan is first, and takes its count of blades from the definition. */
  lowRows: Row[];
  highRows: Row[];
  /** They straighten the fan's stream. */
  guideVanes: Row;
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
    cowl: profile('0.8,-0.35 0.875,-0.08 0.935,0.2 0.98,0.55 1,0.9 0.995,1.2 0.965,1.5 0.92,1.72'),
    duct: profile('0.785,-0.35 0.8,0.3 0.79,1.1 0.785,1.45 0.765,1.72'),
    core: profile('0.5,-1.25 0.52,-1.1 0.42,-0.68 0.39,-0.25 0.3,-0.15 0.34,0.5 0.48,0.72 0.49,1.02'),
    lowShaft: profile('0,-2.15 0.26,-1.5 0.28,-0.8 0.05,-0.72 0.05,0.6 0.36,0.72 0.36,1.02 0.27,1.35'),
    highDrum: profile('0.08,-0.68 0.28,-0.64 0.28,-0.56 0.13,-0.45 0.23,-0.15 0.17,0.5 0.08,0.55'),
    lowRows: [
      [1.2, 0.27, 0.775, 0],
      ...stages(3, [0.97, 0.36, 0.47, 56], [0.77, 0.36, 0.46, 56]),
      ...stages(4, [-0.8, 0.28, 0.42, 64], [-1.16, 0.27, 0.5, 64]),
    ],
    highRows: [...stages(9, [0.46, 0.17, 0.32, 44], [-0.12, 0.22, 0.28, 44]), [-0.6, 0.28, 0.38, 60]],
    guideVanes: [0.68, 0.48, 0.79, 48],
    burner: { z: -0.36, radius: 0.28, girth: 0.075 },
    tail: profile('0.37,-1.75 0.46,-1.45 0.5,-1.25'),
    exitZ: -1.75,
  },
  mixed: {
    cowl: profile('0.53,-0.3 0.54,0.6 0.5,1.5 0.5,2.12'),
    duct: profile('0.5,-0.3 0.5,0.6 0.455,1.5 0.45,2.12'),
    core: profile('0.42,-0.35 0.37,0.1 0.37,0.45 0.29,0.6 0.335,1.4'),
    lowShaft: profile('0,-0.85 0.2,-0.4 0.24,-0.1 0.05,-0.05 0.05,1.4 0.27,1.5 0.17,2.05'),
    highDrum: profile('0.08,-0.02 0.27,0 0.27,0.16 0.13,0.3 0.23,0.62 0.2,1.35 0.08,1.38'),
    lowRows: [
      [1.95, 0.17, 0.44, 0],
      ...stages(2, [1.75, 0.21, 0.44, 40], [1.57, 0.25, 0.44, 40]),
      ...stages(2, [-0.14, 0.23, 0.37, 52], [-0.28, 0.21, 0.4, 52]),
    ],
    highRows: [
      ...stages(10, [1.32, 0.2, 0.32, 44], [0.66, 0.23, 0.28, 44]),
      ...stages(2, [0.13, 0.27, 0.35, 56], [0.03, 0.27, 0.355, 56]),
    ],
    guideVanes: [1.33, 0.35, 0.46, 24],
    burner: { z: 0.38, radius: 0.27, girth: 0.07 },
    tail: profile('0.47,-1.75 0.5,-1.2 0.5,-0.3'),
    exitZ: -2.3,
  },
};
