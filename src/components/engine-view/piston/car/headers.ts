import { Vector3 } from 'three';

import { joined, type Parts } from '../../parts';
import { pipe, post, profile, spun } from '../../solids';
import type { Station } from '../linkage';
import { atEach, beside } from '../placing';
import { PORT } from './heads';
import type { Plan } from './plan';

/** One collector and its primaries. They sweep back beside the head, where they hide none of the bores, and merge behind it. */
function header({ engine, deck, length }: Plan, members: Station[], tier: number): Parts {
  const radius = engine.primaryBores / 3.1;
  // A bank that leans has its ports underneath, so its pipes climb.
  const climb = engine.layout === 'flat' ? -0.5 : 0.15 + Math.abs(members[0].axisRad);
  const spread = members.length > 1 ? radius / Math.sin(Math.PI / members.length) : 0;
  const run = beside(members[0], 1.3 + spread + 0.6 * tier, deck + PORT.y + climb + 0.22 * tier);
  const merge = run
    .clone()
    .add(new Vector3(0, -0.55, 0))
    .setZ(-length / 2 - 0.9);
  const primaries = members.map((station, i) => {
    const slotRad = Math.PI + (2 * Math.PI * (i % 2 ? -Math.ceil(i / 2) : i / 2)) / members.length;
    const slot = beside(station, spread * Math.cos(slotRad), spread * Math.sin(slotRad)).setZ(0);
    const lane = (z: number): Vector3 => run.clone().add(slot).setZ(z);
    const entry = merge.clone().add(slot);
    const joinZ = station.z - 0.95;
    const leaveZ = 0.25 - length / 2;
    return pipe(
      [
        beside(station, 0.55, deck + PORT.y),
        beside(station, 0.9, deck + PORT.y, 0.02),
        beside(station, 1.25, deck + PORT.y, 0.35).lerp(lane(station.z - 0.35), 0.55),
        ...(joinZ > leaveZ + 0.3 ? [lane(joinZ), lane(leaveZ)] : []),
        entry.clone().setZ(merge.z + 0.25),
        entry,
      ],
      radius,
      Math.round(14 + 4 * (station.z - merge.z)),
    );
  });
  const mouth = spread + 1.1 * radius;
  const collector = spun(
    profile(`0.17,-0.6 0.17,-1 0.28,-1 0.28,-0.92 0.21,-0.92 0.21,-0.6 ${mouth},-0.05 ${mouth},0.1 0,0.1`),
  );
  return { header: primaries, outlet: [collector.translate(merge.x, merge.y, merge.z)] };
}

export function headers(plan: Plan): Parts {
  const { engine, stations, deck } = plan;
  const flanges = [-1, 1].map((side) =>
    post(0.18, 0.07)
      .scale(1, 1, 1.8)
      .rotateZ(Math.PI / 2)
      .translate(side * (PORT.x + 0.03), deck + PORT.y, 0),
  );
  return joined(
    plan.airCooled ? {} : atEach(stations, { machined: flanges }),
    ...engine.collectors.map((group, i) =>
      header(
        plan,
        group
          .map((cylinder) => stations[cylinder - 1])
          .map((station) => ({ ...station, z: station.z - (plan.airCooled ? 0.25 : 0) }))
          .sort((a, b) => a.z - b.z),
        engine.banks.length === 1 ? engine.collectors.length - 1 - i : 0,
      ),
    ),
  );
}
