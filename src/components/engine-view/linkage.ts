import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { RAD_PER_DEG } from '@/core/sim/math';

/** Where a cylinder stands. Lengths are in bores; the crank lies along z, and angles run from y about it. */
export interface Station {
  axisRad: number;
  z: number;
  firingRad: number;
  /** Which side of the cylinder, along its own x, the exhaust leaves by. */
  outward: number;
}

export interface Linkage {
  crankRadius: number;
  rodLength: number;
  stations: Station[];
}

export const BORE_PITCH = 1.25;

export function linkageOf(engine: CarEngineDef): Linkage {
  const { banks } = engine;
  const stagger = engine.layout === 'flat' ? BORE_PITCH / 2 : 0.22;
  const stations: Station[] = [];
  banks.forEach((bank, side) => {
    const offset = side - (banks.length - 1) / 2;
    bank.forEach((cylinder, place) => {
      stations[cylinder - 1] = {
        axisRad: offset * engine.bankAngleDeg * RAD_PER_DEG,
        z: ((bank.length - 1) / 2 - place) * BORE_PITCH - offset * stagger,
        firingRad: engine.crankAngles[cylinder - 1] * RAD_PER_DEG,
        outward: offset > 0 ? -1 : 1,
      };
    });
  });
  return {
    crankRadius: engine.strokeMm / engine.boreMm / 2,
    rodLength: engine.rodMm / engine.boreMm,
    stations,
  };
}

/** The slider-crank, `crankRad` after top centre: the gudgeon pin's height, and the rod's lean. */
export function slide(
  { crankRadius, rodLength }: Linkage,
  crankRad: number,
): { height: number; leanRad: number } {
  const leanRad = -Math.asin((crankRadius / rodLength) * Math.sin(crankRad));
  return { height: crankRadius * Math.cos(crankRad) + rodLength * Math.cos(leanRad), leanRad };
}
