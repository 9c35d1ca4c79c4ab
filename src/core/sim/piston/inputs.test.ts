import { ENGINES } from '@/core/catalog/engines';
import { encodePiston } from '@/core/catalog/piston/encode';
import type { PistonDef } from '@/core/catalog/piston/schema';
import { TYPICAL_PISTON } from '@/core/catalog/piston/typical';

import { Magnetos } from '../blocks/controls';
import { DEFINITION_LENGTH } from '../blocks/definition/common';
import { RunPhase, Snap, SNAPSHOT_LENGTH, StartFailure } from '../blocks/snapshot/common';
import { PistonSnap } from '../blocks/snapshot/piston';
import { Context } from '../context';
import { Load, type Shaft } from '../shaft';
import { AirSupply } from './air-supply';
import { PistonEngine } from './engine';
import type { EngineInputs } from './inputs';

const CARBURETTED_RADIAL: PistonDef = {
  ...ENGINES.radial9,
  ...TYPICAL_PISTON,
  fuelling: 'carburettor',
  fixedSparkDeg: 25,
  sparkPlugs: 2,
  burnDeg: 52,
  linkPinStrokes: 0.45,
  flywheelKgM2PerL: 0.25,
  accessoryWPerL: 30,
  starterFreeRpm: 130,
  idleAir: 0.17,
  primaryStrokes: 2,
  finWKPerL: 30,
  coldStart: true,
};

/** A fixed-pitch fan, which takes torque as the square of its speed. */
class Fan extends Load {
  nmPerRadS2 = 0;

  couple(shaft: Shaft) {
    shaft.loadTorqueNm = this.nmPerRadS2 * shaft.speedRadS * Math.abs(shaft.speedRadS);
  }
}

/** The engine alone, as JavaScript, so that a test can set what only a machine otherwise does. */
function bench(definition: PistonDef, nmPerRadS2: number) {
  const block = new Float64Array(DEFINITION_LENGTH);
  encodePiston(definition, block);
  const context = new Context(block, new Float64Array(SNAPSHOT_LENGTH));
  const engine = new PistonEngine(context);
  const fan = Object.assign(new Fan(), { nmPerRadS2 });
  engine.start();
  const run = (seconds: number, inputs: Partial<EngineInputs> = {}) => {
    Object.assign(engine.inputs, inputs);
    for (let tick = 0; tick < seconds * 1000; tick++) {
      engine.tick(fan);
      context.field.discard();
    }
    engine.publish(context.snapshot);
    return context.snapshot.slice();
  };
  return { engine, run };
}

function radialAtPower() {
  const radial = bench(CARBURETTED_RADIAL, 0.034);
  radial.run(5, { equivalenceRatio: 1.2 });
  return { ...radial, rpm: radial.run(5, { throttle: 1, coolingAirMS: 40 })[Snap.Rpm] };
}

test('a carburetted radial starts from cold and idles on its throttle stop', () => {
  const readings = bench(CARBURETTED_RADIAL, 0.034).run(10, { equivalenceRatio: 1.2 });
  expect(readings[Snap.Phase]).toBe(RunPhase.Running);
  expect(readings[Snap.Rpm]).toBeGreaterThan(400);
  expect(readings[Snap.Rpm]).toBeLessThan(700);
  expect(readings[PistonSnap.CoolantC]).toBeLessThan(30);
});

test('one magneto alone costs a little speed', () => {
  const { run, rpm } = radialAtPower();
  const drop = rpm - run(3, { magnetos: Magnetos.Left })[Snap.Rpm];
  expect(drop).toBeGreaterThan(20);
  expect(drop).toBeLessThan(100);
});

test('leaning the mixture loses power, and past the lean limit the fire goes out', () => {
  const { run, rpm } = radialAtPower();
  const lean = run(3, { equivalenceRatio: 0.8 });
  expect(lean[PistonSnap.AirFuelRatio]).toBeCloseTo(14.6 / 0.8, 1);
  expect(lean[Snap.Rpm]).toBeLessThan(0.95 * rpm);
  expect(lean[Snap.Rpm]).toBeGreaterThan(0.75 * rpm);
  expect(run(1, { equivalenceRatio: 0.55 })[PistonSnap.TorqueNm]).toBeLessThan(0);
});

test('a supply that raises the pressure by a quarter adds about as much charge, and can take shaft power', () => {
  const { engine, run, rpm } = radialAtPower();
  const airPerTurn = (readings: Float64Array) => readings[PistonSnap.AirKgS] / readings[Snap.Rpm];
  const unboosted = airPerTurn(run(0));
  engine.airSupply = Object.assign(new AirSupply(), { pressureRatio: 1.25 });
  const boosted = run(3);
  expect(boosted[PistonSnap.ManifoldKpa]).toBeGreaterThan(120);
  expect(Math.abs(airPerTurn(boosted) / unboosted / 1.25 - 1)).toBeLessThan(0.08);
  expect(boosted[Snap.Rpm]).toBeGreaterThan(1.1 * rpm);
  engine.airSupply.shaftTorqueNm = 200;
  expect(boosted[PistonSnap.TorqueNm] - run(0.01)[PistonSnap.TorqueNm]).toBeGreaterThan(170);
});

test.each([
  [{ magnetos: Magnetos.Off }, StartFailure.MagnetosOff],
  [{ equivalenceRatio: 0 }, StartFailure.MixtureCutOff],
])('a start with %j gives up and says why', (inputs, failure) => {
  const readings = bench(CARBURETTED_RADIAL, 0.034).run(11, inputs);
  expect([readings[Snap.EngineOn], readings[Snap.StartFailure]]).toEqual([0, failure]);
});

test('launch control holds its speed at full throttle', () => {
  const { run } = bench(ENGINES.inline4, 0);
  run(2);
  run(1.5, { throttle: 1, launchRpm: 4500 });
  for (let look = 0; look < 20; look++) expect(Math.abs(run(0.03)[Snap.Rpm] - 4500)).toBeLessThan(300);
});

test('a torque cut sheds about the share asked for', () => {
  const { run } = bench(ENGINES.inline4, 0.0009);
  run(2);
  const fullNm = run(3, { throttle: 1 })[PistonSnap.TorqueNm];
  const share = run(0.07, { torqueCut: 0.5 })[PistonSnap.TorqueNm] / fullNm;
  expect(Math.abs(share - 0.5)).toBeLessThan(0.12);
  expect(run(0.07, { torqueCut: 1 })[PistonSnap.TorqueNm]).toBeLessThan(0);
});
