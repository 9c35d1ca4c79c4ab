import { type BufferGeometry, Vector3 } from 'three';

import { FINISHES } from '../finishes';
import type { Copies, Model } from '../model';
import { copyOf, merged, pipe, profile, times, turned } from '../solids';
import { deckHeight, type Linkage } from './linkage';
import { putBy } from './placing';

export const VALVE_LIFT = 0.13;
export const VALVE_LENGTH = 0.86;
const SEAT_OFFSET = 0.24;
/** Each valve leans outwards, under a pent roof. */
export const CANT_RAD = 0.2;
const SPRING_FOOT = 0.4;
const SPRING_LENGTH = 0.36;

/** How far from the bore's axis, and how far above the deck, a point `along` a valve's stem is. */
export const acrossStem = (along: number): number => SEAT_OFFSET + along * Math.sin(CANT_RAD);
export const upStem = (along: number): number => along * Math.cos(CANT_RAD);

const valve = (): BufferGeometry =>
  turned(profile(`0,0 0.18,0 0.035,0.09 0.03,0.76 0.125,0.76 0.125,${VALVE_LENGTH} 0,${VALVE_LENGTH}`), 10);

const spring = (): BufferGeometry =>
  pipe(
    times(25, (i) =>
      new Vector3().setFromCylindricalCoords(0.1, (i * Math.PI) / 3, (SPRING_LENGTH * i) / 24),
    ),
    0.022,
    28,
    4,
  );

/** Every valve and its spring. Side 0 is the intake and side 1 the exhaust. */
export class Valves {
  private readonly valves: Copies;
  private readonly springs: Copies;

  /** `places` are where a side's valves lie along the crank, from their cylinder's middle. */
  constructor(
    model: Model,
    private readonly linkage: Linkage,
    places: number[],
  ) {
    const row = (part: BufferGeometry): BufferGeometry =>
      merged(places.map((z) => copyOf(part).translate(0, 0, z)));
    this.valves = model.copies(row(valve()), FINISHES.machined, 2 * linkage.stations.length);
    this.springs = model.copies(row(spring()), FINISHES.brass, 2 * linkage.stations.length);
  }

  open(cylinder: number, side: number, share: number): void {
    const lift = VALVE_LIFT * share;
    this.put(this.valves, cylinder, side, -lift, 1);
    this.put(this.springs, cylinder, side, SPRING_FOOT, 1 - lift / SPRING_LENGTH);
  }

  private put(copies: Copies, cylinder: number, side: number, along: number, stretch: number): void {
    const station = this.linkage.stations[cylinder];
    const way = (2 * side - 1) * station.outward;
    putBy(
      copies,
      2 * cylinder + side,
      station,
      -way * CANT_RAD,
      way * acrossStem(along),
      deckHeight(this.linkage) + upStem(along),
      0,
      stretch,
    );
  }
}
