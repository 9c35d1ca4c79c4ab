import { AdditiveBlending, Color, type Group, Mesh, MeshBasicMaterial } from 'three';

import type { Frame } from '@/components/frames/scheduler';
import type { PistonEngineDef } from '@/core/catalog/engines';
import type { EngineLook } from '@/core/catalog/looks';
import {
  CYLINDER_READINGS,
  CYLINDER_STRIDE,
  CylinderSnap,
  PistonSnap,
} from '@/core/sim/blocks/snapshot/piston';

import { glow } from '../finishes';
import { type Copies, Model, TRAILS, trailStepRad } from '../model';
import { merged, post } from '../solids';
import { CROWN, deckHeight, type Linkage, linkageOf, slide } from './linkage';
import { crankshaft, piston, rod, valve } from './moving-parts';

const FLAME = new Color(1.5, 0.42, 0.05);
const OUT_OF_SIGHT = 1e6;
const VALVE_LIFT = 0.13;
export const VALVE_OFFSET = 0.27;

/** What every piston engine shows: crank, rods, pistons, valves and the flame in each chamber. */
export abstract class PistonModel extends Model {
  protected readonly linkage: Linkage;
  protected readonly crank: Group;
  /** Where the valves lie along the crank, from their cylinder's middle. */
  protected readonly valvePlaces: number[];
  private readonly sharp: Copies[];
  private readonly blurred: Copies[];
  private readonly crankTrail: Mesh;
  private readonly valves: Copies;
  private readonly flames: Copies;
  private readonly tint = new Color();

  constructor(engine: PistonEngineDef, look: EngineLook) {
    super(look);
    const linkage = (this.linkage = linkageOf(engine));
    const { cylinders } = engine;
    const { machined, forged, blur } = this.finishes;
    const shapes = [piston(), rod(linkage.rodLength - linkage.linkPin, linkage.linkPin > 0 ? 0.13 : 0.27)];
    const crank = crankshaft(linkage);
    this.valvePlaces = engine.valvesPerCylinder > 2 ? [-0.2, 0.2] : [0];
    this.crank = this.assemble({ forged: [crank] });
    this.crankTrail = new Mesh(crank, blur);
    this.root.add(this.crankTrail);
    this.sharp = shapes.map((shape, i) => this.copies(shape, i === 0 ? machined : forged, cylinders));
    this.blurred = [post(0.485, 0.55, 12), shapes[1]].map((shape) =>
      this.copies(shape, blur, TRAILS * cylinders),
    );
    this.valves = this.copies(
      merged(this.valvePlaces.map((z) => valve().translate(0, 0, z))),
      machined,
      2 * cylinders,
    );
    const fire = this.own(
      new MeshBasicMaterial({
        transparent: true,
        blending: AdditiveBlending,
        depthWrite: false,
        premultipliedAlpha: true,
        opacity: 0.7,
      }),
    );
    this.flames = this.copies(post(0.505, 1, 16).translate(0, 0.5, 0), fire, cylinders);
  }

  pose({ snapshot, aheadS, elapsedS }: Frame): number {
    const speedRadS = snapshot[PistonSnap.CrankRadS];
    const crankRad = snapshot[PistonSnap.CrankAngleRad] + speedRadS * aheadS;
    const stepRad = trailStepRad(speedRadS, elapsedS, 2 * Math.PI);
    // A frame that spans much of a cycle has seen the whole burn, however brief that was.
    const exposure = Math.min((speedRadS * elapsedS) / (4 * Math.PI), 1);
    const { stations } = this.linkage;
    const deck = deckHeight(this.linkage);
    this.crank.rotation.z = crankRad;
    this.crankTrail.rotation.z = crankRad - 2 * stepRad;
    for (const part of [this.crankTrail, ...this.blurred]) part.visible = stepRad > 0;
    let wallC = 0;
    for (let i = 0; i < stations.length; i++) {
      const { axisRad, z, outward, firingRad } = stations[i];
      const [x, y, at] = [-Math.sin(axisRad), Math.cos(axisRad), CYLINDER_READINGS + i * CYLINDER_STRIDE];
      for (let trail = 0; trail < TRAILS && stepRad > 0; trail++)
        this.hang(this.blurred, TRAILS * i + trail, i, crankRad - (trail + 1) * stepRad);
      const crown = this.hang(this.sharp, i, i, crankRad) + CROWN;
      for (let side = 0; side < 2; side++) {
        const across = (side === 0 ? -VALVE_OFFSET : VALVE_OFFSET) * outward;
        const seat = deck - VALVE_LIFT * snapshot[at + CylinderSnap.IntakeLift + side];
        this.valves.put(2 * i + side, axisRad, x * seat + y * across, y * seat - x * across, z);
      }
      const sinceFiringRad = (((crankRad - firingRad) % (4 * Math.PI)) + 4 * Math.PI) % (4 * Math.PI);
      const seen = sinceFiringRad < 1 + speedRadS * elapsedS ? 1 - 0.55 * exposure : 0;
      const burn = Math.sqrt(
        Math.max(snapshot[at + CylinderSnap.BurnRate], seen * snapshot[at + CylinderSnap.CycleHeat], 0),
      );
      this.flames.put(i, axisRad, x * crown, y * crown, burn > 0.1 ? z : OUT_OF_SIGHT, deck - crown);
      this.flames.setColorAt(i, this.tint.copy(FLAME).multiplyScalar(burn));
      wallC += snapshot[at + CylinderSnap.HeaderWallC] / stations.length;
    }
    this.flames.instanceColor!.needsUpdate = true;
    glow(this.finishes.header.emissive, wallC - 60);
    this.drive(crankRad, snapshot);
    return crankRad + (wallC > 560 ? Math.round(wallC) : 0);
  }

  /** Sets whatever else the crank drives. */
  protected abstract drive(crankRad: number, snapshot: Float64Array): void;

  /** Places one copy of a piston and of its rod, and returns the gudgeon pin's height. */
  private hang([pistons, rods]: Copies[], copy: number, cylinder: number, crankRad: number): number {
    const { axisRad, z, firingRad } = this.linkage.stations[cylinder];
    const { height, leanRad } = slide(this.linkage, crankRad - firingRad, axisRad);
    const [x, y] = [-height * Math.sin(axisRad), height * Math.cos(axisRad)];
    pistons.put(copy, axisRad, x, y, z);
    rods.put(copy, axisRad + leanRad, x, y, z);
    return height;
  }
}
