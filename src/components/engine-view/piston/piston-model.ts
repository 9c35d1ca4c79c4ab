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

import { FINISHES, glow } from '../finishes';
import { type Copies, Model, TRAILS, trailStepRad } from '../model';
import type { Parts } from '../parts';
import { box, post } from '../solids';
import { CROWN, deckHeight, type Linkage, slide } from './linkage';
import { crankshaft, piston, rod } from './moving-parts';
import { putBy } from './placing';
import { Valves } from './valves';

const FLAME = new Color(2.6, 0.62, 0.05);
const FIRE = new MeshBasicMaterial({
  transparent: true,
  blending: AdditiveBlending,
  depthWrite: false,
  premultipliedAlpha: true,
  opacity: 0.5,
  toneMapped: false,
});
const OUT_OF_SIGHT = 1e6;

export const valvePlaces = ({ valvesPerCylinder }: PistonEngineDef): number[] =>
  valvesPerCylinder > 2 ? [-0.2, 0.2] : [0];

/** 0–1 of full lift. Side 0 is the intake and side 1 the exhaust. */
export const liftOf = (snapshot: Float64Array, cylinder: number, side: number): number =>
  snapshot[CYLINDER_READINGS + cylinder * CYLINDER_STRIDE + CylinderSnap.IntakeLift + side];

/** What every piston engine shows: crank, rods, pistons, valves and the flame in each chamber. */
export abstract class PistonModel extends Model {
  protected readonly crank: Group;
  private readonly sharp: Copies[];
  private readonly blurred: Copies[];
  private readonly crankTrail: Mesh;
  private readonly valves: Valves;
  private readonly flames: Copies;
  private readonly tint = new Color();

  constructor(
    engine: PistonEngineDef,
    protected readonly linkage: Linkage,
    look: EngineLook,
    castings: Parts,
  ) {
    super(look, castings);
    const { cylinders } = engine;
    const { machined, blur } = FINISHES;
    const length = linkage.rodLength - linkage.linkPin;
    const crank = crankshaft(linkage);
    this.crank = this.assemble({ forged: [crank] });
    this.crankTrail = new Mesh(crank, blur);
    this.root.add(this.crankTrail);
    this.sharp = [
      this.copies(piston(), machined, cylinders),
      this.copies(rod(length, linkage.linkPin > 0 ? 0.13 : 0.27), machined, cylinders),
    ];
    this.blurred = [post(0.485, 0.55, 12), box(0.24, length, 0.12).translate(0, -length / 2, 0)].map(
      (shape) => this.copies(shape, blur, TRAILS * cylinders),
    );
    this.valves = new Valves(this, linkage, valvePlaces(engine));
    this.flames = this.copies(post(0.5, 1, 16).translate(0, 0.5, 0), FIRE, cylinders);
  }

  protected move({ snapshot, aheadS, elapsedS }: Frame): number {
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
      const { firingRad } = stations[i];
      const at = CYLINDER_READINGS + i * CYLINDER_STRIDE;
      for (let trail = 0; trail < TRAILS && stepRad > 0; trail++)
        this.hang(this.blurred, TRAILS * i + trail, i, crankRad - (trail + 1) * stepRad);
      const crown = this.hang(this.sharp, i, i, crankRad) + CROWN;
      for (let side = 0; side < 2; side++) this.valves.open(i, side, liftOf(snapshot, i, side));
      const sinceFiringRad = (((crankRad - firingRad) % (4 * Math.PI)) + 4 * Math.PI) % (4 * Math.PI);
      const seen = sinceFiringRad < 1 + speedRadS * elapsedS ? 1 - 0.55 * exposure : 0;
      const burn = Math.sqrt(
        Math.max(snapshot[at + CylinderSnap.BurnRate], seen * snapshot[at + CylinderSnap.CycleHeat], 0),
      );
      putBy(this.flames, i, stations[i], 0, 0, crown, burn > 0.1 ? 0 : OUT_OF_SIGHT, deck - crown);
      this.flames.setColorAt(i, this.tint.copy(FLAME).multiplyScalar(burn));
      wallC += snapshot[at + CylinderSnap.HeaderWallC] / stations.length;
    }
    this.flames.instanceColor!.needsUpdate = true;
    glow(FINISHES.header.emissive, wallC - 60);
    this.drive(crankRad, snapshot);
    return crankRad + (wallC > 560 ? Math.round(wallC) : 0);
  }

  /** Sets whatever else the crank drives. */
  protected abstract drive(crankRad: number, snapshot: Float64Array): void;

  /** Places one copy of a piston and of its rod, and returns the gudgeon pin's height. */
  private hang([pistons, rods]: Copies[], copy: number, cylinder: number, crankRad: number): number {
    const station = this.linkage.stations[cylinder];
    const { height, leanRad } = slide(this.linkage, crankRad - station.firingRad, station.axisRad);
    putBy(pistons, copy, station, 0, 0, height);
    putBy(rods, copy, station, leanRad, 0, height);
    return height;
  }
}
