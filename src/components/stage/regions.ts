import { type Box, box, type Size } from '@/ui/layout';

export type CarBoxes = Record<'shifter' | 'clutch' | 'brake' | 'throttle' | 'mode' | 'start' | 'launch', Box>;
export type AircraftBoxes = Record<'levers' | 'magnetos' | 'start' | 'skip', Box>;

/** Every part keeps its place in the tree whatever the shape, so that rotating remounts nothing. */
export interface Regions<Controls> {
  /** Where the engine can be seen, with nothing but overlays in front of it. */
  engine: Box;
  instruments: Box;
  /** Covers all the controls. */
  hardware: Box;
  controls: Controls;
}

const TOP_BAR_HEIGHT = 48;
const MARGIN = 10;

/** Controls are a little larger on a tablet, and a little smaller on a short phone. */
const unitOf = ({ width, height }: Size): number =>
  Math.min(Math.min(width, height) / 390, Math.max(width, height) / 780, 1.35);

export function carRegions(area: Size, shifterOnLeft: boolean): Regions<CarBoxes> {
  const { width, height } = area;
  const u = unitOf(area);
  const onSide = (left: boolean, inset: number, top: number, across: number, down: number): Box =>
    box(
      left ? MARGIN + inset * u : width - MARGIN - (inset + across) * u,
      height - top * u,
      across * u,
      down * u,
    );
  const pedals = {
    clutch: onSide(true, 0, 126, 70, 122),
    brake: onSide(false, 76, 126, 70, 122),
    throttle: onSide(false, 0, 126, 70, 122),
  };
  const shifter = onSide(shifterOnLeft, 0, 250, 168, 118);
  if (width > height) {
    const pod = MARGIN + 180 * u;
    const down = Math.min(0.45 * (width - 2 * pod), 0.37 * height);
    return {
      engine: box(pod, TOP_BAR_HEIGHT, width - 2 * pod, height - down - TOP_BAR_HEIGHT),
      instruments: box(pod, height - down, width - 2 * pod, down),
      hardware: box(0, height - 300 * u, width, 300 * u),
      controls: {
        ...pedals,
        shifter,
        start: onSide(!shifterOnLeft, 2, 226, 76, 76),
        mode: onSide(!shifterOnLeft, 88, 212, 84, 48),
        launch: onSide(true, 78, 108, 96, 88),
      },
    };
  }
  const top = height - 256 * u;
  const down = Math.min(0.45 * width, 0.24 * height);
  return {
    engine: box(0, TOP_BAR_HEIGHT, width, top - down - TOP_BAR_HEIGHT),
    instruments: box(0, top - down, width, down),
    hardware: box(0, top - 10, width, height - top + 10),
    controls: {
      ...pedals,
      shifter,
      start: onSide(!shifterOnLeft, 6, 232, 80, 80),
      mode: onSide(!shifterOnLeft, 102, 216, 86, 48),
      launch: onSide(true, 82, 110, 128, 88),
    },
  };
}

export function aircraftRegions(area: Size): Regions<AircraftBoxes> {
  const { width, height } = area;
  const u = unitOf(area);
  const levers = box(width - MARGIN - 186 * u, height - 196 * u, 186 * u, 192 * u);
  if (width > height) {
    const across = levers.left - MARGIN;
    const down = Math.min(0.5 * height, 0.33 * across);
    return {
      engine: box(0, TOP_BAR_HEIGHT, width, height - down - TOP_BAR_HEIGHT),
      instruments: box(0, height - down, across, down),
      hardware: box(across, levers.top - 100 * u, width - across, height - levers.top + 100 * u),
      controls: {
        levers,
        start: box(levers.left + 108 * u, levers.top - 86 * u, 78 * u, 78 * u),
        skip: box(levers.left, levers.top - 92 * u - 44, levers.width, 44),
        magnetos: box(levers.left, levers.top - 86 * u, 100 * u, 78 * u),
      },
    };
  }
  const top = height - 200 * u;
  const down = Math.min(0.735 * width, 0.4 * height);
  return {
    engine: box(0, TOP_BAR_HEIGHT, width, top - down - TOP_BAR_HEIGHT),
    instruments: box(0, top - down, width, down),
    hardware: box(0, top - 10, width, height - top + 10),
    controls: {
      levers,
      start: box(MARGIN + 2, height - 168 * u, 78 * u, 78 * u),
      skip: box(MARGIN, height - 66 * u, 164 * u, 46),
      magnetos: box(MARGIN + 84 * u, height - 176 * u, 96 * u, 76 * u),
    },
  };
}

/** The same region, with its top edge moved. */
export const fromTop = (region: Box, top: number): Box => ({
  ...region,
  top,
  height: region.top + region.height - top,
});

const SHORTEST_VIEW = 110;

/** Lifts the engine off the readings at its foot. On a short screen they lie in front of it instead. */
export function clearOfFoot(view: Box, footHeight: number): Box {
  return { ...view, height: Math.max(view.height - 0.8 * footHeight, Math.min(view.height, SHORTEST_VIEW)) };
}
