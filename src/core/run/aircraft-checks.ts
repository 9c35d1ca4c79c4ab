import { AIRLINER, FIGHTER, RADIAL } from '@/core/catalog/aircraft/engines';
import { interpolate } from '@/core/curves';
import { Control } from '@/core/sim/blocks/controls';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { INCH_OF_MERCURY_KPA } from '@/core/units';

import type { RigFactory } from './rig';
import { turbofanDyno } from './turbofan-dyno';

interface Check {
  name: string;
  simulated: number;
  least: number;
  most: number;
  /** Where the range comes from. */
  basis: string;
}

const within = (
  name: string,
  simulated: number,
  reference: number,
  share: number,
  source: string,
): Check => ({
  name,
  simulated,
  least: reference * (1 - share),
  most: reference * (1 + share),
  basis: `${reference} ±${100 * share}%, ${source}`,
});

const RATED_N = 116_990;
const ICAO = 'ICAO engine emissions databank, 8CM051';
/** Shares of rated thrust, with the fuel flow in kg/s and how near it must be. */
const ICAO_POINTS = [
  [1, 1.221, 0.05],
  [0.85, 0.999, 0.05],
  [0.3, 0.338, 0.1],
  [0.07, 0.113, 0.2],
];

function airliner(createRig: RigFactory): Check[] {
  const { points } = turbofanDyno(createRig, AIRLINER);
  const atThrust = (field: 'fuelKgS' | 'throttle', share: number): number =>
    interpolate(
      points,
      ({ thrustN }) => thrustN,
      (point) => point[field],
      share * RATED_N,
    );
  const rig = createRig({ engine: AIRLINER }).press(Control.StartPresses);
  const startS = createRig({ engine: AIRLINER }).start().read(Snap.TimeS);
  let peakC = 0;
  rig.advance(startS + 10, () => (peakC = Math.max(peakC, rig.read(Snap.EgtC))));
  const slamS = (): number =>
    rig.set(Control.Throttle, 1).advanceUntil(() => rig.read(Snap.ThrustN) > 0.95 * RATED_N, 20);
  const fromIdleS = slamS();
  rig.set(Control.Throttle, atThrust('throttle', 0.15)).advance(20);
  return [
    within('Rated thrust, kN', points[points.length - 1].thrustN / 1000, RATED_N / 1000, 0.03, ICAO),
    ...ICAO_POINTS.map(([share, fuelKgS, near]) =>
      within(
        `Fuel at ${Math.round(100 * share)}% thrust, kg/s`,
        atThrust('fuelKgS', share),
        fuelKgS,
        near,
        ICAO,
      ),
    ),
    within('Idle N1, %', points[0].n1, 20, 0.1, 'typical'),
    within('Idle N2, %', points[0].n2, 60, 0.03, 'typical'),
    { name: 'Start, s', simulated: startS, least: 35, most: 65, basis: 'typical' },
    { name: "Start's peak EGT, °C", simulated: peakC, least: 450, most: 725, basis: 'the start limit' },
    { name: 'Idle to 95% thrust, s', simulated: fromIdleS, least: 5, most: 9, basis: 'typical' },
    { name: '15% to 95% thrust, s', simulated: slamS(), least: 0, most: 5, basis: '14 CFR 33.73' },
  ];
}

function fighter(createRig: RigFactory): Check[] {
  const { points } = turbofanDyno(createRig, FIGHTER);
  const [dry, wet] = [points.filter(({ abLit }) => !abLit).at(-1)!, points.at(-1)!];
  const source = 'a flight simulator’s input, unconfirmed';
  return [
    within('Dry thrust, kN', dry.thrustN / 1000, 79.2, 0.05, source),
    within('Afterburning thrust, kN', wet.thrustN / 1000, 129, 0.05, source),
    within('Dry fuel, kg/s', dry.fuelKgS, 1.66, 0.12, source),
    within('Afterburning fuel, kg/s', wet.fuelKgS, 7.1, 0.12, source),
  ];
}

function radial(createRig: RigFactory): Check[] {
  const rig = createRig({ engine: RADIAL }).start().advance(20);
  const inHg = (): number => rig.mean(PistonSnap.ManifoldKpa, 1) / INCH_OF_MERCURY_KPA;
  const idleInHg = inHg();
  rig.set(Control.Throttle, 1).advance(60);
  return [
    { name: 'Idle manifold pressure, inHg', simulated: idleInHg, least: 15, most: 18, basis: 'typical' },
    within(
      'Take-off power after a minute, kW',
      rig.mean(PistonSnap.PowerKw, 1),
      447,
      0.05,
      'Canadian Museum of Flight',
    ),
    within('Take-off manifold pressure, inHg', inHg(), 36, 0.01, 'the handbook, second-hand'),
    within('Take-off speed, rpm', rig.mean(Snap.Rpm, 1), 2250, 0.01, 'the handbook, second-hand'),
  ];
}

/** Each aircraft engine's figures beside the ranges that they must fall in. */
export const AIRCRAFT_CHECKS = { airliner, fighter, radial9: radial };
