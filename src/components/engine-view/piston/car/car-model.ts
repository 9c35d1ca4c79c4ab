import type { EngineLook } from '@/core/catalog/looks';
import type { CarEngineDef } from '@/core/catalog/piston/schema';

import { type Framing, framingOf } from '../../framing';
import { joined } from '../../parts';
import { PistonModel } from '../piston-model';
import { alternatorOf, ancillaries, CRANK_PULLEY, crankEnds } from './ancillaries';
import { block } from './block';
import { headers } from './headers';
import { heads } from './heads';
import { intake } from './intake';
import { planOf } from './plan';
import { addValveGear, crankSprockets, type Drive, timingBelts } from './valve-gear';
import { pulley } from './wheels';

/** The angles, from overhead and from the front, that look into each layout's cut. */
const VIEWS = {
  inline: [1.46, 1.05],
  vee: [1.5, 0.66],
  flat: [1.12, 0.3],
  radial: [0, 0],
  airCooled: [1.45, 0.35],
} as const;

export class CarModel extends PistonModel {
  readonly framing: Framing;
  private readonly drives: Drive[];

  constructor(engine: CarEngineDef, look: EngineLook) {
    const plan = planOf(engine);
    super(
      engine,
      plan,
      look,
      joined(
        block(plan),
        heads(plan, look),
        headers(plan),
        intake(plan, look.intake),
        timingBelts(plan),
        plan.airCooled ? {} : ancillaries(plan),
      ),
    );
    const [polarRad, azimuthRad] = VIEWS[plan.airCooled ? 'airCooled' : engine.layout];
    this.framing = framingOf(this.castings, this.bounds, polarRad, azimuthRad);
    this.assemble(joined(crankEnds(plan), { machined: crankSprockets(plan) }), this.crank);
    this.drives = [addValveGear(this, plan)];
    if (plan.airCooled) return;
    const alternator = alternatorOf(plan);
    const wheel = this.assemble({ machined: [pulley(alternator.radius)] });
    wheel.position.copy(alternator);
    this.drives.push((crankRad) => (wheel.rotation.z = (crankRad * CRANK_PULLEY) / alternator.radius));
  }

  protected drive(crankRad: number, snapshot: Float64Array): void {
    for (const drive of this.drives) drive(crankRad, snapshot);
  }
}
