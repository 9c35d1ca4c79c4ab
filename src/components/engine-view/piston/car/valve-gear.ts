import { type BufferGeometry, type Group, Vector3 } from 'three';

import { RAD_PER_DEG } from '@/core/sim/math';

import { FINISHES } from '../../finishes';
import type { Model } from '../../model';
import type { Parts } from '../../parts';
import { copyOf, disc, merged, outline, plate, post, profile } from '../../solids';
import { liftOf, valvePlaces } from '../piston-model';
import { beside, putBy } from '../placing';
import { acrossStem, CANT_RAD, upStem, VALVE_LENGTH, VALVE_LIFT } from '../valves';
import type { Plan } from './plan';
import { belt, sprocket } from './wheels';

/** Sets the parts between the crank and the valves. */
export type Drive = (crankRad: number, snapshot: Float64Array) => void;

const CAM_WHEEL = 0.41;
const BELT_WIDTH = 0.13;
const BASE_CIRCLE = 0.1;
const CAM_ALONG = VALVE_LENGTH + BASE_CIRCLE;
/** Where a pushrod meets its rocker, from the bore's axis towards the vee. */
const PUSHROD_X = 0.72;

/** The camshafts that each belt drives, where their sprockets are. A bank's intake cam is first. */
function camPlaces({ pushrods, banks, deck, foot, length, airCooled }: Plan): Vector3[][] {
  const z = length / 2 + 0.14;
  // Finned cylinders are open at the front, so their drive is behind.
  if (pushrods)
    return [[new Vector3(0, Math.max(foot + 0.2, 0.66 / Math.sin(banks[1].axisRad)), airCooled ? -z : z)]];
  return banks.map((bank, i) =>
    [-1, 1].map((way) =>
      beside(bank, way * acrossStem(CAM_ALONG), deck + upStem(CAM_ALONG)).setZ(
        z + (banks.length - 1 - i) * BELT_WIDTH,
      ),
    ),
  );
}

export const timingBelts = (plan: Plan): Parts => ({
  rubber: camPlaces(plan).map((cams) => {
    const wheels = [...cams]
      .sort((a, b) => a.y * b.x - a.x * b.y)
      .map(({ x, y }) => ({ x, y, radius: CAM_WHEEL }));
    return belt([{ x: 0, y: 0, radius: CAM_WHEEL / 2 }, ...wheels], BELT_WIDTH - 0.02).translate(
      0,
      0,
      cams[0].z,
    );
  }),
});

export const crankSprockets = (plan: Plan): BufferGeometry[] =>
  camPlaces(plan).map(([{ z }]) => sprocket(CAM_WHEEL / 2, BELT_WIDTH).translate(0, 0, z));

/** How far a camshaft has turned when one side of a cylinder is at full lift. */
const fullLiftRad = ({ engine }: Plan, firingRad: number, side: number): number =>
  (firingRad + (360 + (side === 0 ? engine.intakeCentreDeg : -engine.exhaustCentreDeg)) * RAD_PER_DEG) / 2;

/** Each lobe's nose points `turnRad` from straight down. */
function camshaft(model: Model, place: Vector3, lobes: { z: number; turnRad: number }[]): Group {
  const lobe = disc(BASE_CIRCLE, 0.15, 10)
    .scale(1, 1 + VALVE_LIFT / (2 * BASE_CIRCLE), 1)
    .translate(0, -VALVE_LIFT / 2, 0);
  const ends = [place.z, ...lobes.map(({ z }) => z - 0.3 * Math.sign(place.z))];
  const [rear, front] = [Math.min(...ends), Math.max(...ends)];
  const shaft = model.assemble({
    machined: [
      disc(0.065, front - rear, 10).translate(0, 0, (front + rear) / 2),
      sprocket(CAM_WHEEL, BELT_WIDTH).translate(0, 0, place.z),
      ...lobes.map(({ z, turnRad }) => copyOf(lobe).translate(0, 0, z).rotateZ(turnRad)),
    ],
  });
  shaft.position.set(place.x, place.y, 0);
  return shaft;
}

function overheadCams(model: Model, plan: Plan): Drive {
  const shafts = camPlaces(plan).flatMap((cams, bank) =>
    cams.map((place, side) =>
      camshaft(
        model,
        place,
        plan.banks[bank].members.flatMap(({ z, axisRad, outward, firingRad }) =>
          valvePlaces(plan.engine).map((along) => ({
            z: z + along,
            turnRad: axisRad - (2 * side - 1) * outward * CANT_RAD - fullLiftRad(plan, firingRad, side),
          })),
        ),
      ),
    ),
  );
  return (crankRad) => {
    for (const shaft of shafts) shaft.rotation.z = crankRad / 2;
  };
}

function pushrodGear(model: Model, plan: Plan): Drive {
  const { stations, deck } = plan;
  const [[place]] = camPlaces(plan);
  const offset = (side: number): number => 0.16 * side - 0.08;
  const top = deck + upStem(VALVE_LENGTH) + 0.05;
  const tiltRad = Math.abs(stations[0].axisRad);
  const [across, up] = [place.y * Math.sin(tiltRad) - PUSHROD_X, top - place.y * Math.cos(tiltRad)];
  const [length, leanRad] = [Math.hypot(across, up) - BASE_CIRCLE, -Math.atan2(across, up)];
  const shaft = camshaft(
    model,
    place,
    stations.flatMap(({ z, axisRad, firingRad }) =>
      [0, 1].map((side) => ({
        z: z + offset(side),
        turnRad: Math.PI + axisRad - fullLiftRad(plan, firingRad, side),
      })),
    ),
  );
  const rods = model.copies(
    post(0.035, length, 8).translate(0, -length / 2, 0),
    FINISHES.machined,
    2 * stations.length,
  );
  const rockers = [-1, 1].map((way) => {
    const arm = (PUSHROD_X + way * acrossStem(VALVE_LENGTH)) / 2;
    const end = arm + 0.05;
    const lever = plate(outline(profile(`${-end},-0.03 ${end},-0.03 ${end},0.02 0,0.08 ${-end},0.02`)), 0.12);
    return {
      arm,
      copies: model.copies(merged([lever, disc(0.07, 0.16, 10)]), FINISHES.machined, stations.length),
    };
  });
  return (crankRad, snapshot) => {
    shaft.rotation.z = crankRad / 2;
    stations.forEach((station, i) =>
      rockers.forEach(({ arm, copies }, side) => {
        const [lift, way] = [VALVE_LIFT * liftOf(snapshot, i, side), station.outward];
        putBy(rods, 2 * i + side, station, way * leanRad, -way * PUSHROD_X, top + lift, offset(side));
        putBy(copies, i, station, -way * Math.atan2(lift, arm), way * (arm - PUSHROD_X), top, offset(side));
      }),
    );
  };
}

export const addValveGear = (model: Model, plan: Plan): Drive =>
  (plan.pushrods ? pushrodGear : overheadCams)(model, plan);
