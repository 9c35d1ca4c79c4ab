import { type BufferGeometry, Shape, Vector3 } from 'three';

import type { EngineLook } from '@/core/catalog/looks';
import type { CarEngineDef } from '@/core/catalog/piston/schema';

import type { Parts } from '../model';
import { disc, pipe, plate, post, SHAFT_AXIS, slab, spun, times, turned } from '../solids';
import { blockLength, BORE_PITCH, deckHeight, type Linkage, type Station } from './linkage';

export interface Bank extends Station {
  span: number;
  members: Station[];
}

/** The cams lie this far above the deck. */
export const CAM_HEIGHT = 0.86;

export function banksOf(engine: CarEngineDef, { stations }: Linkage): Bank[] {
  return engine.banks.map((bank) => {
    const members = bank.map((cylinder) => stations[cylinder - 1]);
    return {
      ...members[0],
      members,
      z: (members[0].z + members[members.length - 1].z) / 2,
      span: bank.length * BORE_PITCH,
    };
  });
}

export const fit = (
  part: BufferGeometry,
  { axisRad, z }: Station,
  x: number,
  y: number,
  along = 0,
): BufferGeometry => part.translate(x, y, z + along).rotateZ(axisRad);

export const beside = ({ axisRad, z, outward }: Station, x: number, y: number, back = 0): Vector3 =>
  new Vector3(x * outward, y, z - back).applyAxisAngle(SHAFT_AXIS, axisRad);

function cover(bank: Bank, y: number, shape: EngineLook['coverShape']): Parts {
  const length = bank.span - 0.06;
  const plugs = bank.members.map((station) =>
    fit(post(0.09, 0.12), station, 0, y + (shape === 'twin' ? 0.1 : 0.22)),
  );
  if (shape === 'twin')
    return {
      cover: [
        fit(slab(1.24, 0.14, length), bank, 0, y - 0.04),
        ...[-0.36, 0.36].map((x) => fit(slab(0.46, 0.34, length - 0.1, 0.16), bank, x, y + 0.08)),
      ],
      rubber: plugs,
    };
  const ribs =
    shape === 'ribbed'
      ? [-0.42, -0.3, -0.18, 0.18, 0.3, 0.42].map((x) =>
          fit(slab(0.045, 0.07, length - 0.4), bank, x, y + 0.22),
        )
      : [];
  return {
    cover: [fit(slab(1.24, 0.34, length, shape === 'smooth' ? 0.16 : 0.08), bank, 0, y + 0.05)],
    machined: ribs,
    rubber: plugs,
  };
}

/**
 * The block is opened along one side of each bank, so that only its decks, bulkheads, sump and one wall are
 * left. `open` is 1 for the exhaust side, and −1 for the intake side.
 */
function block(banks: Bank[], linkage: Linkage, open: number): Parts {
  const { crankRadius, stations } = linkage;
  const [deck, length] = [deckHeight(linkage), blockLength(linkage)];
  const liner = 2 * crankRadius + 0.72;
  const floor = -crankRadius - 0.48;
  const saddle = new Shape()
    .moveTo(-0.95, floor)
    .lineTo(-0.36, 0)
    .absarc(0, 0, 0.36, Math.PI, 0, true)
    .lineTo(0.95, floor);
  const bulkheads = (bank: Bank): number[] =>
    times(bank.members.length + 1, (i) => i * BORE_PITCH - bank.span / 2);
  return {
    glazed: stations.map((station) =>
      fit(
        turned(
          [
            [0.53, -liner],
            [0.53, 0],
          ],
          20,
        ),
        station,
        0,
        deck,
      ),
    ),
    cast: [
      ...banks.flatMap((bank) => [
        fit(slab(1.34, 0.22, bank.span + 0.1), bank, 0, deck + 0.15),
        fit(slab(0.1, liner, bank.span + 0.1), bank, -0.62 * open * bank.outward, deck - liner / 2),
        ...bulkheads(bank).flatMap((z) => [
          fit(slab(1.16, 0.8, 0.09), bank, 0, deck + 0.62, z),
          fit(slab(0.2, deck - 0.3, 0.12), bank, -0.3 * open * bank.outward, deck / 2 + 0.15, z),
        ]),
      ]),
      slab(2, 0.14, length + 0.2).translate(0, floor, 0),
      slab(1.7, 0.42, length - 0.1, 0.16).translate(0, floor - 0.2, 0),
      ...[-1, 1].map((end) => plate(saddle, 0.14).translate(0, 0, (end * length) / 2)),
    ],
    machined: [
      ...stations.map((station) =>
        fit(
          turned(
            [
              [0.53, 0],
              [0.58, 0],
              [0.58, 0.07],
              [0.53, 0.07],
            ],
            20,
          ),
          station,
          0,
          deck - liner,
        ),
      ),
      ...banks.flatMap((bank) =>
        bulkheads(bank).map((z) =>
          fit(post(0.03, liner, 6), bank, 0.56 * open * bank.outward, deck - liner / 2, z),
        ),
      ),
    ],
  };
}

/** Primaries sweep back at the height of the head, where they hide none of the cylinders, and merge behind it. */
function headers(engine: CarEngineDef, linkage: Linkage): BufferGeometry[] {
  const [deck, length] = [deckHeight(linkage), blockLength(linkage)];
  const radius = engine.primaryBores / 3.2;
  return engine.collectors.flatMap((group, index) => {
    const members = group.map((cylinder) => linkage.stations[cylinder - 1]).sort((a, b) => a.z - b.z);
    const stacked = engine.banks.length === 1 ? index : 0;
    const merge = beside(members[0], 1.55 - 0.25 * stacked, deck - 0.75 + 0.62 * stacked).setZ(
      -length / 2 - 1,
    );
    const primaries = members.map((station, i) => {
      const round = (2 * Math.PI * i) / members.length;
      const bundle = new Vector3(Math.cos(round), Math.sin(round), 0).multiplyScalar(
        members.length > 1 ? radius * (0.9 + members.length / 9) : 0,
      );
      const lane = beside(station, 1.3 + 0.05 * i, deck + 0.24 - 0.04 * i, 0.7);
      const entry = merge.clone().add(bundle);
      return pipe(
        [
          beside(station, 0.6, deck + 0.2),
          beside(station, 1, deck + 0.3, 0.08),
          lane,
          entry
            .clone()
            .lerp(lane, 0.12)
            .setZ(merge.z + 0.5),
          entry,
        ],
        radius,
        26,
      );
    });
    const mouth = radius * (2.05 + members.length / 9);
    return [
      ...primaries,
      spun(
        [
          [0.2, -1.1],
          [0.25, -1.1],
          [0.25, -1],
          [0.2, -1],
          [0.2, -0.55],
          [mouth, -0.05],
          [mouth, 0.1],
        ],
        16,
      ).translate(merge.x, merge.y, merge.z),
    ];
  });
}

function intake(banks: Bank[], linkage: Linkage, style: EngineLook['intake']): Parts {
  const { stations } = linkage;
  const [deck, length] = [deckHeight(linkage), blockLength(linkage)];
  const port = (station: Station): Vector3 => beside(station, -0.62, deck + 0.2);
  const inline = banks.length === 1;
  const top = Math.max(beside(banks[0], -0.62, deck + 1.1).y, 1.2) + 0.25;
  const centre = new Vector3(inline ? -1.45 : 0, top, 0);
  if (style === 'trumpets') {
    const foot = (station: Station): Vector3 => {
      const { x } = beside(station, -0.95, deck + 0.3);
      return new Vector3(
        inline ? -1.1 : Math.sign(station.outward) * Math.max(Math.abs(x) * 0.6, 0.26),
        top - 0.2,
        station.z,
      );
    };
    const bell: [number, number][] = [
      [0.15, 0],
      [0.16, 0.3],
      [0.19, 0.5],
      [0.27, 0.62],
      [0.28, 0.58],
    ];
    return {
      forged: stations.map((station) =>
        pipe(
          [port(station), beside(station, -0.92, deck + 0.28), foot(station).setY(top - 0.5), foot(station)],
          0.15,
          10,
        ),
      ),
      machined: stations.map((station) =>
        turned(bell, 16, { smooth: true }).translate(...foot(station).toArray()),
      ),
    };
  }
  const runners = stations.map((station) =>
    pipe(
      [
        port(station),
        beside(station, -0.95, deck + 0.26),
        centre.clone().setZ(station.z * (style === 'filter' ? 0.4 : 0.9)),
      ],
      0.15,
      12,
    ),
  );
  const at = (part: BufferGeometry, y = 0, z = 0): BufferGeometry =>
    part.translate(centre.x, centre.y + y, z);
  if (style === 'plenum')
    return {
      forged: runners,
      cover: [at(slab(0.9, 0.55, length - 0.3, 0.24), 0.1)],
      machined: [
        at(
          spun([
            [0.2, 0],
            [0.24, 0],
            [0.24, 0.4],
            [0.3, 0.5],
            [0.2, 0.45],
          ]),
          0.1,
          length / 2 - 0.2,
        ),
      ],
    };
  const radius = Math.min(length / 2.4, 1.15);
  return {
    forged: [...runners, at(slab(0.7, 0.4, 0.5 * length))],
    accent: [
      at(
        turned(
          times(2, (i) => [radius - 0.04, 0.3 + 0.24 * i]),
          32,
        ),
      ),
    ],
    machined: [
      at(
        turned(
          [
            [0, 0.24],
            [radius, 0.24],
            [radius, 0.3],
          ],
          32,
        ),
      ),
      at(
        turned(
          [
            [radius, 0.52],
            [radius - 0.05, 0.6],
            [0.5 * radius, 0.68],
            [0, 0.7],
          ],
          32,
          { smooth: true },
        ),
      ),
      at(disc(0.07, 0.3), 0.74),
    ],
  };
}

/** Every part of a car engine that stands still. */
export function carCastings(engine: CarEngineDef, linkage: Linkage, look: EngineLook): Parts {
  const banks = banksOf(engine, linkage);
  const all: Parts = { header: headers(engine, linkage) };
  for (const parts of [
    block(banks, linkage, engine.layout === 'flat' ? -1 : 1),
    intake(banks, linkage, look.intake),
    ...banks.map((bank) => cover(bank, deckHeight(linkage) + 1.16, look.coverShape)),
  ])
    for (const [name, pieces] of Object.entries(parts)) (all[name as keyof Parts] ??= []).push(...pieces);
  return all;
}
