import {
  type BufferGeometry,
  CircleGeometry,
  DoubleSide,
  Group,
  Mesh,
  MeshBasicMaterial,
  SphereGeometry,
  Vector3,
} from 'three';

import type { RadialDef } from '@/core/catalog/aircraft/schema';
import type { EngineLook } from '@/core/catalog/looks';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { RadialSnap } from '@/core/sim/blocks/snapshot/radial';
import { RAD_PER_DEG } from '@/core/sim/math';

import { finish } from '../finishes';
import type { Framing, Parts } from '../model';
import { around, disc, pipe, post, type Profile, slab, spun, times, turned } from '../solids';
import { spinner } from '../spinner';
import { beside, fit } from './car-castings';
import { deckHeight, type Linkage, slide } from './linkage';
import { PistonModel } from './piston-model';

const HUB_Z = 1.9;
/** The rear half of each barrel. Its front is glazed. */
const REAR = { fromRad: Math.PI / 2 - 0.15, spanRad: Math.PI + 0.3 };

const fins = (
  count: number,
  from: number,
  pitch: number,
  root: number,
  tip: (i: number) => number,
): Profile =>
  times(count, (i): Profile => [
    [root, from + pitch * i],
    [tip(i), from + pitch * (i + 0.3)],
    [root, from + pitch * (i + 0.6)],
  ]).flat();

function castings(linkage: Linkage, { intake }: EngineLook): Parts {
  const { stations } = linkage;
  const deck = deckHeight(linkage);
  const each = (make: (station: (typeof stations)[number]) => BufferGeometry[]): BufferGeometry[] =>
    stations.flatMap(make);
  const scoop = {
    plenum: slab(1.1, 0.7, 1.4, 0.25),
    trumpets: spun(
      [
        [0.3, -0.7],
        [0.32, 0.4],
        [0.55, 0.9],
      ],
      16,
      { smooth: true },
    ),
    filter: disc(0.75, 0.5),
  }[intake];
  return {
    glazed: each((station) => [
      fit(
        turned(
          [
            [0.53, 1.45],
            [0.53, deck],
          ],
          16,
        ),
        station,
        0,
        0,
      ),
    ]),
    rubber: each((station) => [
      fit(
        turned(
          fins(10, 1.55, (deck - 1.55) / 10, 0.54, () => 0.68),
          10,
          REAR,
        ),
        station,
        0,
        0,
      ),
      pipe(
        [
          beside(station, -0.4, deck + 0.3, 0.3),
          beside(station, -0.4, deck, 0.95),
          beside(station, -0.2, 1.2, 1.1),
        ],
        0.14,
        10,
        8,
      ),
    ]),
    forged: each((station) => [
      fit(turned([...fins(5, 0.06, 0.1, 0.45, (i) => 0.8 - 0.05 * i), [0, 0.56]], 16), station, 0, deck),
    ]),
    cover: each((station) =>
      [-0.34, 0.34].map((x) => fit(slab(0.3, 0.36, 0.85, 0.13).rotateZ(-x), station, x, deck + 0.7)),
    ),
    cast: [
      spun(
        [
          [0, -1.5],
          [1.1, -1.4],
          [1.35, -0.9],
          [1.5, -0.5],
          [1.5, -0.3],
          [0, -0.3],
        ],
        27,
      ),
      spun(
        [
          [1.42, -0.3],
          [1.52, -0.3],
          [1.52, 0.3],
          [1.42, 0.3],
          [1.42, -0.3],
        ],
        9,
        { fromRad: 0.35 },
      )
        .scale(1, 1, 0.5)
        .translate(0, 0, -0.35),
    ],
    machined: [
      scoop.translate(0, -deck - 0.6, -1.3),
      spun(
        [
          [1.4, 0.5],
          [1.48, 0.5],
          [1.48, 0.6],
          [1.4, 0.6],
          [1.4, 0.5],
        ],
        36,
      ),
      ...each((station) =>
        [-1, 1].map((side) =>
          pipe(
            [
              beside(station, 0.2 * side, 1.42, -0.55),
              beside(station, 0.66 * side, deck - 0.2, -0.56),
              beside(station, 0.36 * side, deck + 0.62, -0.36),
            ],
            0.035,
            6,
            6,
          ),
        ),
      ),
    ],
    header: each((station) => [
      pipe(
        [
          beside(station, 0.4, deck + 0.3, 0.1),
          beside(station, 0.85, deck + 0.4, 0.5),
          beside(station, 0.95, deck + 0.55, 1.5),
        ],
        0.17,
        10,
      ),
    ]),
  };
}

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
  readonly framing: Framing = {
    centre: new Vector3(0, 0, 0.3),
    halfWidth: 4.5,
    halfHeight: 4.4,
    floorY: -4.6,
    polarRad: 1.45,
    azimuthRad: 0.45,
  };
  private readonly bigEnd: Group;
  private readonly blades: Mesh[];
  private readonly bladeFinish = this.own(
    finish({ color: '#C4C9D0', metalness: 1, roughness: 0.3, transparent: true }),
  );
  private readonly sweep = this.own(
    new MeshBasicMaterial({ color: '#8E98A6', transparent: true, depthWrite: false, side: DoubleSide }),
  );

  constructor(engine: RadialDef, look: EngineLook) {
    super(engine, look);
    const { linkPin } = this.linkage;
    const length = (500 * engine.propellerDiameterM) / engine.boreMm;
    this.assemble(castings(this.linkage, look));
    // The master rod's big end carries the pins that the other eight hang from.
    this.bigEnd = this.assemble({
      machined: [disc(linkPin + 0.15, 0.24, 27), slab(0.3, 1.3, 0.2).translate(0, 0.9, 0)],
      brass: around(engine.cylinders, () => disc(0.07, 0.3, 8).translate(0, linkPin, 0)),
    });
    this.assemble(spinner(0.5, look.coverShape), this.crank).position.z = HUB_Z + 0.1;
    this.assemble(
      {
        forged: [
          disc(0.2, HUB_Z).translate(0, 0, HUB_Z / 2 + 0.3),
          ...around(engine.propellerBlades, () => post(0.2, 0.9).translate(0, 0.45, HUB_Z)),
        ],
      },
      this.crank,
    );
    const shape = blade(length);
    this.blades = times(engine.propellerBlades, (i) => {
      const [socket, mesh] = [new Group(), new Mesh(shape, this.bladeFinish)];
      socket.rotation.z = (2 * Math.PI * i) / engine.propellerBlades + 1;
      socket.position.z = HUB_Z;
      this.crank.add(socket.add(mesh));
      return mesh;
    });
    this.root.add(new Mesh(new CircleGeometry(length, 48).translate(0, 0, HUB_Z), this.sweep));
  }

  protected drive(crankRad: number, snapshot: Float64Array): void {
    const { crankRadius } = this.linkage;
    this.bigEnd.position.set(-crankRadius * Math.sin(crankRad), crankRadius * Math.cos(crankRad), 0);
    this.bigEnd.rotation.z = slide(this.linkage, crankRad).leanRad;
    for (const mesh of this.blades) mesh.rotation.y = snapshot[RadialSnap.BladeAngleDeg] * RAD_PER_DEG;
    // A fast blade spreads its light round the whole disc.
    this.bladeFinish.opacity = Math.max(1 / (1 + Math.abs(snapshot[PistonSnap.CrankRadS]) / 18), 0.1);
    this.sweep.opacity = 0.05 * (1 - this.bladeFinish.opacity);
  }
}
