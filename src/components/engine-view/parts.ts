import type { BufferGeometry } from 'three';

import type { FINISHES } from './finishes';
import { merged } from './solids';

export type Finish = keyof typeof FINISHES;

/** Solids, by their finish. */
export type Parts = Partial<Record<Finish, BufferGeometry[]>>;

export function joined(...assemblies: Parts[]): Parts {
  const all: Parts = {};
  for (const parts of assemblies)
    for (const [name, pieces] of Object.entries(parts)) (all[name as Finish] ??= []).push(...pieces);
  return all;
}

/** One new solid for each finish that is used. */
export const solidsOf = (parts: Parts): [Finish, BufferGeometry][] =>
  Object.entries(parts)
    .filter(([, pieces]) => pieces.length > 0)
    .map(([name, pieces]) => [name as Finish, merged(pieces)]);

/** A copy of an assembly, moved as one. */
export const placed = (parts: Parts, move: (solid: BufferGeometry) => BufferGeometry): Parts =>
  Object.fromEntries(solidsOf(parts).map(([name, solid]) => [name, [move(solid)]]));
