import { type BufferGeometry, Group, Mesh, SphereGeometry, Vector3 } from 'three';

import type { RadialDef } from '@/core/catalog/aircraft/schema';
import type { EngineLook } from '@/core/catalog/looks';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { RadialSnap } from '@/core/sim/blocks/snapshot/radial';
import { RAD_PER_DEG } from '@/core/sim/math';

import { FINISHES } from '../../finishes';
import { type Framing, framingOf } from '../../framing';
import { around, disc, post, slab, times } from '../../solids';
import { spinner } from '../../spinner';
import { linkageOf, slide } from '../linkage';
import { PistonModel } from '../piston-model';
import { radialCastings } from './castings';

const HUB_Z = 1.9;

/** A blade along y, twisted so that it is coarser at the root. */
function blade(length: number): BufferGeometry {
  const shape = new SphereGeometry(1, 10, 16)
    .scale(0.075 * length, length / 2, 0.009 * length)
    .translate(0, length / 2, 0);
  const [points, point, up] = [shape.attributes.position, new Vector3(), new Vector3(0, 1, 0)];
  for (let i = 0; i < points.count; i++) {
    point.fromBufferAttribute(points, i);
    points.setXYZ(i, ...point.applyAxisAngle(up, 0.7 * (0.75 - point.y / length)).toArray());
  }
  shape.computeVertexNormals();
  return shape;
}

export class RadialModel extends PistonModel {
  readonly framing: Framing;
  private readonly bigEnd: Group;
  private readonly blades: Mesh[];

  constructor(engine: RadialDef, look: EngineLook) {
    const linkage = linkageOf(engine);
    super(engine, linkage, look, radialCastings(linkage, look));
    this.framing = framingOf(this.castings, this.bounds, 1.45, 0.45);
    const { linkPin } = linkage;
    const length = (500 * engine.propellerDiameterM) / engine.boreMm;
    // The master rod's big end carries the pins that the other eight hang from.
    this.bigEnd = this.assemble({
      machined: [disc(linkPin + 0.15, 0.24, 27), slab(0.3, 1.3, 0.2).translate(0, 0.9, 0)],
      brass: [around(engine.cylinders, disc(0.07, 0.3, 8).translate(0, linkPin, 0))],
    });
    this.assemble(spinner(0.5, look.coverShape), this.crank).position.z = HUB_Z + 0.1;
    this.assemble(
      {
        forged: [
          disc(0.2, HUB_Z).translate(0, 0, HUB_Z / 2 + 0.3),
          around(engine.propellerBlades, post(0.2, 0.9).translate(0, 0.45, HUB_Z)),
        ],
      },
      this.crank,
    );
    const shape = blade(length);
    this.blades = times(engine.propellerBlades, (i) => {
      const [socket, mesh] = [new Group(), new Mesh(shape, FINISHES.propeller)];
      socket.rotation.z = (2 * Math.PI * i) / engine.propellerBlades + 0.3;
      socket.position.z = HUB_Z;
      this.crank.add(socket.add(mesh));
      return mesh;
    });
  }

  protected drive(crankRad: number, snapshot: Float64Array): void {
    const { crankRadius } = this.linkage;
    this.bigEnd.position.set(-crankRadius * Math.sin(crankRad), crankRadius * Math.cos(crankRad), 0);
    this.bigEnd.rotation.z = slide(this.linkage, crankRad).leanRad;
    for (const mesh of this.blades) mesh.rotation.y = snapshot[RadialSnap.BladeAngleDeg] * RAD_PER_DEG;
    // A fast blade spreads its light round the whole disc.
    FINISHES.propeller.opacity = Math.max(1 / (1 + Math.abs(snapshot[PistonSnap.CrankRadS]) / 18), 0.1);
  }
}
