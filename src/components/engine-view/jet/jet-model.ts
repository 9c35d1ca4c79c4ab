import { type Group, Object3D } from 'three';

import type { Frame } from '@/components/frames/scheduler';
import type { TurbofanDef } from '@/core/catalog/aircraft/schema';
import type { EngineLook } from '@/core/catalog/looks';
import { Station, STATION_READINGS, TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import { ENGINE_LIGHT, FINISHES, forCopies, glow } from '../finishes';
import { type Framing, framingOf } from '../framing';
import { type Copies, Model, TRAILS, trailStepRad } from '../model';
import { joined, type Parts } from '../parts';
import { box, disc, merged, outline, plate, type Profile, profile, spun } from '../solids';
import { spinner } from '../spinner';
import { blades } from './blades';
import { jetCasings } from './casings';
import { Plume } from './plume';
import { JET_SHAPES, type JetShape, type Row } from './shapes';

const PETALS = 15;
const PETAL_M = 0.56;
const HINGE_M = 0.49;
/** This much of an afterburner's plume is kept in view. */
const SHOWN_PLUME_M = 1.9;

export class JetModel extends Model {
  readonly framing: Framing;
  private readonly shape: JetShape;
  private readonly low: Group;
  private readonly high: Group;
  private readonly fanTrails: Copies;
  private readonly petals: Copies | undefined;
  private readonly plume = new Plume();
  private readonly hinge = new Object3D();

  constructor(
    private readonly engine: TurbofanDef,
    look: EngineLook,
  ) {
    const mixed = engine.afterburnerK > 0;
    const shape = JET_SHAPES[mixed ? 'mixed' : 'separate'];
    super(look, jetCasings(shape, look, mixed));
    this.shape = shape;
    const [[fanZ, hub, tip], ...otherRows] = shape.lowRows;
    const fan = blades([fanZ, hub, tip, engine.fanBlades]);
    // Heat has coloured the turbines.
    const spool = (drum: Profile, rows: Row[]): Parts => ({
      cast: [spun(drum, 28)],
      machined: rows.filter(([z]) => z > shape.burner.z).map(blades),
      brass: rows.filter(([z]) => z < shape.burner.z).map(blades),
    });
    this.low = this.assemble(joined(spool(shape.lowShaft, otherRows), { machined: [fan] }));
    this.high = this.assemble(spool(shape.highDrum, shape.highRows));
    this.assemble(spinner(hub, look.coverShape), this.low).position.z = fanZ + 0.1;
    this.fanTrails = this.copies(fan, FINISHES.bladeBlur, TRAILS);
    if (mixed) {
      const petal = plate(
        outline(profile(`-0.1,0 -0.075,${-PETAL_M} 0.075,${-PETAL_M} 0.1,0`)),
        0.024,
      ).rotateX(Math.PI / 2);
      this.petals = this.copies(
        merged([petal, box(0.025, 0.03, 0.34).translate(0, 0.02, -0.17)]),
        FINISHES.outlet,
        PETALS,
      );
    }
    this.plume.position.z = shape.exitZ;
    this.root.add(this.plume);
    const flameTip = disc(0.3, 0).translate(0, 0, shape.exitZ - SHOWN_PLUME_M);
    this.framing = mixed
      ? framingOf([...this.castings, flameTip], this.bounds, 1.3, 2.1)
      : framingOf(this.castings, this.bounds, 1.4, 0.98);
  }

  protected move({ snapshot, aheadS, elapsedS }: Frame): number {
    const fanRadS = snapshot[TurbofanSnap.FanRadS];
    const fanRad = snapshot[TurbofanSnap.FanAngleRad] + fanRadS * aheadS;
    const stepRad = trailStepRad(fanRadS, elapsedS, (2 * Math.PI) / this.engine.fanBlades);
    this.low.rotation.z = fanRad;
    this.high.rotation.z = snapshot[TurbofanSnap.CoreAngleRad] + snapshot[TurbofanSnap.CoreRadS] * aheadS;
    this.fanTrails.visible = stepRad > 0;
    for (let i = 0; i < TRAILS; i++) this.fanTrails.put(i, fanRad - (i + 1) * stepRad, 0, 0, 0);

    const heat = snapshot[TurbofanSnap.AbHeat];
    const burnerC = snapshot[STATION_READINGS + 2 * Station.BurnerExit + 1] - 273;
    glow(FINISHES.burner.emissive, snapshot[TurbofanSnap.Lit] * (680 + burnerC / 3.4));
    glow(FINISHES.flameHolder.emissive, heat > 0.01 ? 900 + 250 * heat : 0);
    glow(FINISHES.header.emissive, 500 + 440 * heat);
    ENGINE_LIGHT.fire.set(0.3, 0.2, this.shape.exitZ - 0.5, 7 * heat);
    this.plume.follow(snapshot, aheadS);
    this.openNozzle(snapshot[TurbofanSnap.NozzleDiameterM] / 2);
    return fanRad + this.high.rotation.z + snapshot[TurbofanSnap.NozzleOpen];
  }

  private openNozzle(throatM: number): void {
    const { hinge, petals } = this;
    if (!petals) return;
    forCopies(FINISHES.outlet).color.copy(this.alloy).multiplyScalar(0.45);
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
