import { Vector3 } from 'three';

import type { EngineLook } from '@/core/catalog/looks';

import { joined, type Parts, placed } from '../../parts';
import { around, box, pipe, post, profile, slab, spun, turned } from '../../solids';
import type { Station } from '../linkage';
import { beside } from '../placing';
import { PORT } from './heads';
import type { Plan } from './plan';

const trumpet = (): Parts => ({
  machined: [turned(profile('0.15,0 0.16,0.3 0.19,0.5 0.24,0.6 0.28,0.62 0.3,0.58'), 16, { smooth: true })],
  iron: [post(0.19, 0.2)],
});

const plenum = (length: number): Parts => ({
  cover: [slab(0.9, 0.6, length - 0.4, 0.26).translate(0, 0.1, 0)],
  machined: [
    spun(profile('0.25,0 0.25,0.4 0.31,0.5 0.22,0.46 0.22,0.25')).translate(0, 0.1, length / 2 - 0.3),
    ...[-0.14, 0, 0.14].map((x) => box(0.04, 0.05, length - 1).translate(x, 0.41, 0)),
  ],
  brass: [spun(profile('0.22,0.25 0,0.25')).translate(0, 0.1, length / 2 - 0.3)],
});

const filter = (radius: number): Parts => ({
  cast: [slab(0.7, 0.5, 2 * radius)],
  section: [
    post(radius - 0.12, 0.26, 24).translate(0, 0.42, 0),
    around(Math.round(56 * radius), box(0.04, 0.12, 0.26).translate(0, radius - 0.1, -0.42)).rotateX(
      Math.PI / 2,
    ),
  ],
  machined: [
    turned(profile(`0,0.24 ${radius},0.24 ${radius},0.3`), 40),
    turned(
      profile(`${radius},0.52 ${radius - 0.05},0.6 ${0.6 * radius},0.7 ${0.3 * radius},0.7 0,0.64`),
      40,
      { smooth: true },
    ),
    post(0.07, 0.2, 6).translate(0, 0.7, 0),
  ],
});

export function intake(
  { banks, stations, deck, length, airCooled }: Plan,
  style: EngineLook['intake'],
): Parts {
  const inline = banks.length === 1;
  const back = airCooled ? 0.4 : 0;
  const centre = new Vector3(
    inline ? -1.45 : 0,
    Math.max(beside(banks[0], -0.7, deck + 1.2).y, 1.6) + 0.25,
    -back,
  );
  const runner = (station: Station, end: Vector3): Parts => {
    const bend = beside(station, -0.95, deck + PORT.y + 0.08, back);
    const riser = end
      .clone()
      .lerp(bend, 0.2)
      .setY(end.y - 0.35);
    return { cast: [pipe([beside(station, -0.55, deck + PORT.y, back), bend, riser, end], 0.15, 14)] };
  };
  const at = (parts: Parts, { x, y, z }: Vector3): Parts =>
    placed(parts, (solid) => solid.translate(x, y, z));
  if (style === 'trumpets') {
    const bell = trumpet();
    return joined(
      ...stations.flatMap((station) => {
        const x = inline
          ? -1.15
          : station.outward * Math.max(0.6 * Math.abs(beside(station, -0.95, deck).x), 0.28);
        const foot = new Vector3(x, centre.y - 0.2, station.z - back);
        return [runner(station, foot), at(bell, foot)];
      }),
    );
  }
  const reach = style === 'filter' ? 0.4 : 0.88;
  return joined(
    ...stations.map((station) => runner(station, centre.clone().setZ(reach * station.z - back))),
    at(style === 'filter' ? filter(Math.min(length / 2.4, 1.15)) : plenum(length), centre),
  );
}
