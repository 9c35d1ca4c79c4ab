import {
  Box3,
  type BufferGeometry,
  Color,
  CylinderGeometry,
  Group,
  InstancedMesh,
  type Material,
  Mesh,
  Object3D,
  Sphere,
} from 'three';
import { mergeGeometries } from 'three/addons/utils/BufferGeometryUtils.js';

import type { CarEngineDef } from '@/core/catalog/piston/schema';
import { CYLINDER_READINGS, CYLINDER_STRIDE, CylinderSnap } from '@/core/sim/blocks/snapshot/piston';

import { blockLength, castings, CRANK_AXIS, CROWN, deckHeight, disc, slab } from './castings';
import { FINISHES } from './finishes';
import { type Linkage, linkageOf, slide, type Station } from './linkage';

const COLD_GAS = new Color('#16222E');
const FLAME = new Color('#FF8A24');

const merged = (parts: BufferGeometry[]): BufferGeometry =>
  mergeGeometries(parts.map((part) => (part.index ? part.toNonIndexed() : part)));

function crankshaft(linkage: Linkage): BufferGeometry {
  const { crankRadius, stations } = linkage;
  const length = blockLength(linkage);
  const throws = stations.flatMap(({ axisRad, firingRad, z }) =>
    [
      disc(0.19, 0.4).translate(0, crankRadius, 0),
      ...[-0.2, 0.2].flatMap((side) => [
        slab(0.46, crankRadius + 0.4, 0.1).translate(0, crankRadius / 2, side),
        disc(0.75 * crankRadius, 0.12).translate(0, -0.4 * crankRadius, side),
        disc(0.2, 0.42).translate(0, 0, 2.3 * side),
      ]),
    ].map((part) => part.translate(0, 0, z).rotateZ(axisRad - firingRad)),
  );
  return merged([
    ...throws,
    disc(1, 0.16).translate(0, 0, -length / 2 - 0.2),
    disc(0.45, 0.2).translate(0, 0, length / 2 + 0.2),
  ]);
}

/** A cutaway of one engine, built from the definition that the physics uses. */
export class EngineModel {
  readonly root = new Group();
  readonly bounds: Sphere;
  private readonly linkage: Linkage;
  private readonly crank: Mesh;
  private readonly pistons: InstancedMesh;
  private readonly rods: InstancedMesh;
  private readonly charges: InstancedMesh;
  private readonly place = new Object3D();
  private readonly tint = new Color();

  constructor(engine: CarEngineDef) {
    const linkage = (this.linkage = linkageOf(engine));
    for (const [finish, parts] of Object.entries(castings(engine, linkage))) {
      this.root.add(new Mesh(merged(parts), FINISHES[finish as keyof typeof FINISHES]));
    }
    this.bounds = new Box3().setFromObject(this.root).getBoundingSphere(new Sphere());
    const each = (geometry: BufferGeometry, finish: Material): InstancedMesh =>
      Object.assign(new InstancedMesh(geometry, finish, engine.cylinders), { frustumCulled: false });
    const lands = [0.27, 0.18, 0.09].map((y) => new CylinderGeometry(0.5, 0.5, 0.06, 24).translate(0, y, 0));
    const { rodLength } = linkage;
    this.crank = new Mesh(crankshaft(linkage), FINISHES.forged);
    this.pistons = each(
      merged([new CylinderGeometry(0.47, 0.47, 0.5, 24).translate(0, 0.04, 0), ...lands]),
      FINISHES.machined,
    );
    this.rods = each(
      merged([
        slab(0.22, rodLength, 0.12).translate(0, -rodLength / 2, 0),
        disc(0.29, 0.2).translate(0, -rodLength, 0),
      ]),
      FINISHES.machined,
    );
    this.charges = each(new CylinderGeometry(0.49, 0.49, 1, 24).translate(0, 0.5, 0), FINISHES.gas);
    this.root.add(this.crank, this.pistons, this.rods, this.charges);
  }

  pose(crankRad: number, snapshot: Float64Array): void {
    const deck = deckHeight(this.linkage);
    this.crank.rotation.z = crankRad;
    this.linkage.stations.forEach((station, i) => {
      const { height, leanRad } = slide(this.linkage, crankRad - station.firingRad);
      this.put(this.pistons, i, station, height, 0, 1);
      this.put(this.rods, i, station, height, leanRad, 1);
      this.put(this.charges, i, station, height + CROWN, 0, deck - height - CROWN);
      // Gas glows from about 900 K, and is at its brightest by 2,100 K.
      const gasK = snapshot[CYLINDER_READINGS + i * CYLINDER_STRIDE + CylinderSnap.TemperatureK];
      this.charges.setColorAt(
        i,
        this.tint.lerpColors(COLD_GAS, FLAME, Math.min(Math.max((gasK - 900) / 1200, 0), 1)),
      );
    });
    this.charges.instanceColor!.needsUpdate = true;
  }

  dispose(): void {
    for (const part of this.root.children as Mesh[]) part.geometry.dispose();
    for (const parts of [this.pistons, this.rods, this.charges]) parts.dispose();
  }

  private put(
    parts: InstancedMesh,
    i: number,
    { axisRad, z }: Station,
    height: number,
    leanRad: number,
    stretch: number,
  ): void {
    const { place } = this;
    place.position.set(0, height, z).applyAxisAngle(CRANK_AXIS, axisRad);
    place.rotation.z = axisRad + leanRad;
    place.scale.y = stretch;
    place.updateMatrix();
    parts.setMatrixAt(i, place.matrix);
    parts.instanceMatrix.needsUpdate = true;
  }
}
