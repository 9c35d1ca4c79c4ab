import {
  type BufferGeometry,
  Group,
  InstancedMesh,
  type Material,
  Mesh,
  type Object3D,
  type Vector3,
} from 'three';

import type { Frame } from '@/components/frames/scheduler';
import { ALLOY_COLORS, COVER_COLORS, type EngineLook } from '@/core/catalog/looks';

import { alloy, FINISHES, forCopies, paint } from './finishes';
import { merged } from './solids';

type Finish = keyof typeof FINISHES | 'cover' | 'header';
export type Parts = Partial<Record<Finish, BufferGeometry[]>>;

/** How the camera should first see a model. */
export interface Framing {
  centre: Vector3;
  /** Half the width and height that must be in view. */
  halfWidth: number;
  halfHeight: number;
  floorY: number;
  polarRad: number;
  azimuthRad: number;
}

/** A part that turns less than this in a frame is drawn sharp. */
const SHARP_RAD = 0.35;
export const TRAILS = 3;

/** How far behind its present angle each trail of a part is drawn; 0 when it is slow enough to need none. */
export function trailStepRad(speedRadS: number, elapsedS: number, periodRad: number): number {
  const travelRad = Math.abs(speedRadS) * elapsedS;
  return travelRad < SHARP_RAD * (periodRad / (2 * Math.PI))
    ? 0
    : Math.min(travelRad, periodRad) / (TRAILS + 1);
}

/** Copies of one part, each placed by a turn about z, a position and a stretch along its own y. */
export class Copies extends InstancedMesh {
  frustumCulled = false;

  put(i: number, turnRad: number, x: number, y: number, z: number, stretch = 1): void {
    const matrix = this.instanceMatrix.array;
    const [cos, sin, at] = [Math.cos(turnRad), Math.sin(turnRad), 16 * i];
    matrix[at] = cos;
    matrix[at + 1] = sin;
    matrix[at + 4] = -sin * stretch;
    matrix[at + 5] = cos * stretch;
    matrix[at + 12] = x;
    matrix[at + 13] = y;
    matrix[at + 14] = z;
    this.instanceMatrix.needsUpdate = true;
  }
}

/** An engine in 3D. It owns its geometry, and the materials of its look. */
export abstract class Model {
  readonly root = new Group();
  abstract readonly framing: Framing;
  protected readonly finishes;
  private readonly owned: Material[];

  constructor(look: EngineLook) {
    this.finishes = {
      ...FINISHES,
      cover: paint(COVER_COLORS[look.coverColor]),
      header: alloy(ALLOY_COLORS[look.headerAlloy]),
    };
    this.owned = [this.finishes.cover, this.finishes.header];
  }

  /** Sets every part as the run has it, and returns a number that changes whenever the picture does. */
  abstract pose(frame: Frame): number;

  dispose(): void {
    this.root.traverse((part) => {
      if (part instanceof Mesh) part.geometry.dispose();
      if (part instanceof InstancedMesh) part.dispose();
    });
    for (const material of this.owned) material.dispose();
  }

  /** Adds parts that move as one, in a mesh for each finish. */
  protected assemble(parts: Parts, parent: Object3D = this.root): Group {
    const group = new Group();
    for (const [name, pieces] of Object.entries(parts))
      if (pieces.length > 0) group.add(new Mesh(merged(pieces), this.finishes[name as Finish]));
    parent.add(group);
    return group;
  }

  protected copies(geometry: BufferGeometry, material: Material, count: number): Copies {
    const copies = new Copies(
      geometry,
      this.owned.includes(material) ? material : forCopies(material),
      count,
    );
    this.root.add(copies);
    return copies;
  }

  protected own<Owned extends Material>(material: Owned): Owned {
    this.owned.push(material);
    return material;
  }
}
