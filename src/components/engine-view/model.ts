import {
  Box3,
  type BufferGeometry,
  Color,
  Group,
  InstancedMesh,
  type Material,
  Mesh,
  type Object3D,
} from 'three';

import type { Frame } from '@/components/frames/scheduler';
import { ALLOY_COLORS, COVER_COLORS, type EngineLook } from '@/core/catalog/looks';

import { ENGINE_LIGHT, FINISHES, forCopies } from './finishes';
import type { Framing } from './framing';
import { type Occlusion, occlusionOf } from './occlusion';
import { type Parts, solidsOf } from './parts';

const SCORCHED = new Color('#4A3524');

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

/** An engine in 3D. It owns its geometry, and shares its materials. */
export abstract class Model {
  readonly root = new Group();
  abstract readonly framing: Framing;
  readonly castings: BufferGeometry[];
  /** Of the castings. */
  readonly bounds: Box3;
  protected readonly alloy: Color;
  private readonly paint: Color;
  private readonly occlusion: Occlusion;

  /** `castings` are the parts that stand still. They shade each other and all that moves. */
  constructor(look: EngineLook, castings: Parts) {
    const group = this.assemble(castings);
    this.bounds = new Box3().setFromObject(group);
    this.castings = group.children.map((mesh) => (mesh as Mesh).geometry);
    this.occlusion = occlusionOf(this.castings, this.bounds);
    this.paint = new Color(COVER_COLORS[look.coverColor]);
    this.alloy = new Color(ALLOY_COLORS[look.headerAlloy]);
  }

  /** Readies it to be drawn as the run has it, and returns a number that changes whenever the picture does. */
  pose(frame: Frame): number {
    FINISHES.cover.color.copy(this.paint);
    FINISHES.outlet.color.copy(this.alloy);
    ENGINE_LIGHT.shadeBy(this.occlusion);
    ENGINE_LIGHT.fire.w = 0;
    const state = this.move(frame);
    // Metal that glows looks dull beside its own light.
    FINISHES.header.color.lerpColors(this.alloy, SCORCHED, Math.min(8 * FINISHES.header.emissive.r, 1));
    return state;
  }

  dispose(): void {
    this.root.traverse((part) => {
      if (part instanceof Mesh) part.geometry.dispose();
      if (part instanceof InstancedMesh) part.dispose();
    });
    this.occlusion.texture.dispose();
  }

  /** Adds parts that move as one, in a mesh for each finish. */
  assemble(parts: Parts, parent: Object3D = this.root): Group {
    const group = new Group();
    for (const [name, solid] of solidsOf(parts)) group.add(new Mesh(solid, FINISHES[name]));
    parent.add(group);
    return group;
  }

  copies(geometry: BufferGeometry, material: Material, count: number): Copies {
    const copies = new Copies(geometry, forCopies(material), count);
    this.root.add(copies);
    return copies;
  }

  protected abstract move(frame: Frame): number;
}
