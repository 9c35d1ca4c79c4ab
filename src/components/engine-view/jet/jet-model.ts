import {
  BoxGeometry,
  type BufferGeometry,
  type Group,
  Mesh,
  MeshBasicMaterial,
  Object3D,
  PlaneGeometry,
  PointLight,
  TorusGeometry,
  Vector3,
} from 'three';

import type { Frame } from '@/components/frames/scheduler';
import type { TurbofanDef } from '@/core/catalog/aircraft/schema';
import type { EngineLook } from '@/core/catalog/looks';
import { Station, STATION_READINGS, TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import { glow } from '../finishes';
import { type Copies, type Framing, Model, TRAILS, trailStepRad } from '../model';
import { around, merged, slab, spun } from '../solids';
import { spinner } from '../spinner';
import { Plume } from './plume';
import { JET_SHAPES, type JetShape, type Row } from './shapes';

/** The casings are cut away on the side that faces the camera. */
const CUT = { fromRad: Math.PI - 0.1, spanRad: 1.32 * Math.PI };
const PETALS = 15;
const PETAL_M = 0.56;
const HINGE_M = 0.49;

/** A row of twisted blades. */
function blades([z, hub, tip, count]: Row): BufferGeometry {
  const span = tip - hub;
  const shape = new PlaneGeometry(
    Math.min(0.55 * span + 0.02, (9 * tip) / count),
    span,
    1,
    span > 0.2 ? 5 : 1,
  );
  const points = shape.attributes.position;
  for (let i = 0; i < points.count; i++) {
    const staggerRad = 0.85 - (0.7 * points.getY(i)) / span;
    points.setXYZ(
      i,
      points.getX(i) * Math.cos(staggerRad),
      points.getY(i) + hub + span / 2,
      z + points.getX(i) * Math.sin(staggerRad),
    );
  }
  shape.computeVertexNormals();
  return merged(around(count, () => shape.clone()));
}

const ring = (radius: number, girth: number, z: number, spanRad = 2 * Math.PI): BufferGeometry =>
  new TorusGeometry(radius, girth, 8, 36, spanRad).translate(0, 0, z);

export class JetModel extends Model {
  readonly framing: Framing;
  private readonly shape: JetShape;
  private readonly low: Group;
  private readonly high: Group;
  private readonly fanTrails: Copies;
  private readonly petals: Copies | undefined;
  private readonly plume = new Plume();
  private readonly flame = new PointLight('#FF8A3A', 0, 0, 1.3);
  private readonly burner = this.own(new MeshBasicMaterial());
  private readonly flameHolders = this.own(new MeshBasicMaterial());
  private readonly hinge = new Object3D();

  constructor(
    private readonly engine: TurbofanDef,
    look: EngineLook,
  ) {
    super(look);
    const mixed = engine.afterburnerK > 0;
    const shape = (this.shape = JET_SHAPES[mixed ? 'mixed' : 'separate']);
    const [[fanZ, hub, tip], ...otherRows] = shape.lowRows;
    const fan = blades([fanZ, hub, tip, engine.fanBlades]);
    const lipZ = Math.max(...shape.cowl.map(([, z]) => z));
    const inlet = {
      plenum: [ring(tip + 0.045, 0.045, lipZ - 0.02)],
      trumpets: [
        spun(
          [
            [tip + 0.03, lipZ - 0.05],
            [tip + 0.07, lipZ + 0.14],
            [tip + 0.24, lipZ + 0.26],
          ],
          36,
          { smooth: true },
        ),
      ],
      filter: [
        ring(tip + 0.04, 0.03, lipZ),
        ring(tip / 2, 0.012, lipZ),
        ...around(12, () => new BoxGeometry(0.014, tip, 0.03).translate(0, tip / 2, lipZ)),
      ],
    }[look.intake];
    this.assemble({
      cover: [spun(shape.cowl, 36, { ...CUT, smooth: true })],
      cast: [spun(shape.core, 30, CUT), slab(0.4, 0.2, 0.9).translate(0, -tip - 0.14, fanZ - 0.5)],
      header: [
        spun(shape.tail, 30, { ...(mixed && CUT), smooth: true }),
        ring(shape.tail[0][0], 0.02, shape.tail[0][1]),
      ],
      machined: inlet,
      brass: around(16, () =>
        new BoxGeometry(0.02, 0.12, 0.02).translate(0, shape.burner.radius + 0.07, shape.burner.z + 0.13),
      ),
    });
    this.low = this.assemble({
      machined: [fan],
      forged: [spun(shape.lowShaft, 24), ...otherRows.map(blades)],
    });
    this.assemble(spinner(hub, look.coverShape), this.low).position.z = fanZ + 0.1;
    this.high = this.assemble({ forged: [spun(shape.highDrum, 24)], machined: shape.highRows.map(blades) });
    this.fanTrails = this.copies(fan, this.finishes.bladeBlur, TRAILS);
    this.root.add(
      new Mesh(
        ring(shape.burner.radius, shape.burner.girth, 0).scale(1, 1, 1.8).translate(0, 0, shape.burner.z),
        this.burner,
      ),
    );
    if (mixed) {
      this.root.add(
        new Mesh(
          merged([0.16, 0.27, 0.38].map((radius) => ring(radius, 0.018, -0.8 - radius / 2))),
          this.flameHolders,
        ),
      );
      this.petals = this.copies(
        slab(0.2, 0.025, PETAL_M).translate(0, 0, -PETAL_M / 2),
        this.finishes.header,
        PETALS,
      );
    }
    this.plume.position.z = shape.exitZ;
    this.flame.position.set(0.9, 0.5, shape.exitZ - 0.6);
    this.own(this.plume.material);
    this.root.add(this.plume, this.flame);
    this.framing = mixed
      ? {
          centre: new Vector3(0, 0, -1.25),
          halfWidth: 3.6,
          halfHeight: 0.95,
          floorY: -0.95,
          polarRad: 1.3,
          azimuthRad: 2.05,
        }
      : {
          centre: new Vector3(0, 0, 0.15),
          halfWidth: 2.25,
          halfHeight: 1.35,
          floorY: -1.2,
          polarRad: 1.33,
          azimuthRad: 1.05,
        };
  }

  pose({ snapshot, aheadS, elapsedS }: Frame): number {
    const fanRadS = snapshot[TurbofanSnap.FanRadS];
    const fanRad = snapshot[TurbofanSnap.FanAngleRad] + fanRadS * aheadS;
    const stepRad = trailStepRad(fanRadS, elapsedS, (2 * Math.PI) / this.engine.fanBlades);
    this.low.rotation.z = fanRad;
    this.high.rotation.z = snapshot[TurbofanSnap.CoreAngleRad] + snapshot[TurbofanSnap.CoreRadS] * aheadS;
    this.fanTrails.visible = stepRad > 0;
    for (let i = 0; i < TRAILS; i++) this.fanTrails.put(i, fanRad - (i + 1) * stepRad, 0, 0, 0);

    const heat = snapshot[TurbofanSnap.AbHeat];
    const burnerC = snapshot[STATION_READINGS + 2 * Station.BurnerExit + 1] - 273;
    glow(this.burner.color, snapshot[TurbofanSnap.Lit] * (560 + burnerC / 3.4)).addScalar(0.03);
    glow(this.flameHolders.color, heat > 0.01 ? 800 + 200 * heat : 0).addScalar(0.06);
    glow(this.finishes.header.emissive, 500 + 22 * heat);
    this.flame.intensity = 9 * heat;
    this.plume.follow(snapshot, aheadS);
    this.openNozzle(snapshot[TurbofanSnap.NozzleDiameterM] / 2);
    return fanRad + this.high.rotation.z + snapshot[TurbofanSnap.NozzleOpen];
  }

  private openNozzle(throatM: number): void {
    const { hinge, petals } = this;
    if (!petals) return;
    for (let i = 0; i < PETALS; i++) {
      const roundRad = (2 * Math.PI * i) / PETALS;
      hinge.position.set(-HINGE_M * Math.sin(roundRad), HINGE_M * Math.cos(roundRad), this.shape.tail[0][1]);
      hinge.rotation.set(-Math.asin((HINGE_M - throatM - 0.03) / PETAL_M), 0, roundRad, 'ZXY');
      hinge.updateMatrix();
      petals.setMatrixAt(i, hinge.matrix);
    }
    petals.instanceMatrix.needsUpdate = true;
  }
}
