import type { PistonEngineDef } from '@/core/catalog/engines';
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
  /** The master rod's, on a radial. */
  rodLength: number;
  /** From the crankpin to the pins that a radial's link rods hang from. */
  linkPin: number;
  stations: Station[];
}

export const BORE_PITCH = 1.28;
/** From the gudgeon pin to the piston's crown. */
export const CROWN = 0.3;

export const deckHeight = ({ crankRadius, rodLength }: Linkage): number =>
  crankRadius + rodLength + CROWN + 0.16;

export const blockLength = ({ stations }: Linkage): number =>
  2 * Math.max(...stations.map(({ z }) => z)) + BORE_PITCH;

export function linkageOf(engine: PistonEngineDef): Linkage {
  const { banks } = engine;
  const radial = engine.layout === 'radial';
  const stagger = radial ? 0 : engine.layout === 'flat' ? BORE_PITCH / 2 : 0.22;
  const stations: Station[] = [];
  banks.forEach((bank, side) => {
    const offset = radial ? side : side - (banks.length - 1) / 2;
    bank.forEach((cylinder, place) => {
      stations[cylinder - 1] = {
        axisRad: offset * engine.bankAngleDeg * RAD_PER_DEG,
        z: ((bank.length - 1) / 2 - place) * BORE_PITCH - offset * stagger,
        firingRad: engine.crankAngles[cylinder - 1] * RAD_PER_DEG,
        outward: offset > 0 && !radial ? -1 : 1,
      };
    });
  });
  const stroke = engine.strokeMm / engine.boreMm;
  return {
    crankRadius: stroke / 2,
    rodLength: engine.rodMm / engine.boreMm,
    linkPin: engine.linkPinStrokes * stroke,
    stations,
  };
}

/** The gudgeon pin's height and the rod's lean, `crankRad` after the top centre of the cylinder on `axisRad`. */
export function slide(
  { crankRadius, rodLength, linkPin }: Linkage,
  crankRad: number,
  axisRad = 0,
): { height: number; leanRad: number } {
  const masterLean = (-crankRadius * Math.sin(crankRad + axisRad)) / rodLength;
  const across = crankRadius * Math.sin(crankRad) + linkPin * masterLean;
  const leanRad = -Math.asin(across / (rodLength - linkPin));
  const along = crankRadius * Math.cos(crankRad) + linkPin * Math.sqrt(1 - masterLean * masterLean);
  return { height: along + (rodLength - linkPin) * Math.cos(leanRad), leanRad };
}
