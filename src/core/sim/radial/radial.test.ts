import { rig } from '@test/rig';

import type { Rig } from '@/core/run/rig';
import { INCH_OF_MERCURY_KPA } from '@/core/units';

import { Control, Magnetos } from '../blocks/controls';
import { Snap, StartFailure } from '../blocks/snapshot/common';
import { PistonSnap } from '../blocks/snapshot/piston';

const inHg = (run: Rig) => run.mean(PistonSnap.ManifoldKpa, 0.5) / INCH_OF_MERCURY_KPA;

/** Opens the throttle gently until something holds. */
function openUntil(run: Rig, done: () => boolean) {
  for (let throttle = run.read(Snap.Throttle); throttle < 1 && !done(); throttle += 0.005)
    run.set(Control.Throttle, throttle).advance(0.15);
  return run.advance(3);
}

function runUpTo(rpm: number) {
  const run = rig('radial9').start().set(Control.Throttle, 0.4).advance(3);
  return openUntil(run, () => run.read(Snap.Rpm) > rpm - 30);
}

test('it idles, gains a little as it is leaned, and stops at cut-off with ambient in its manifold', () => {
  const run = rig('radial9').start().advance(10);
  const idleRpm = run.mean(Snap.Rpm, 4);
  expect(Math.abs(idleRpm - 525)).toBeLessThan(75);
  expect(run.set(Control.Mixture, 0.65).advance(2).mean(Snap.Rpm, 4) - idleRpm).toBeGreaterThan(5);
  expect(run.set(Control.Mixture, 0).advance(15).read(Snap.Rpm)).toBe(0);
  expect(inHg(run)).toBeCloseTo(29.9, 1);
});

test.each([28, 34])('the governor holds 1,850 rpm at %i inHg', (manifold) => {
  const run = runUpTo(1500).set(Control.Prop, 450 / 850);
  openUntil(run, () => run.read(PistonSnap.ManifoldKpa) > manifold * INCH_OF_MERCURY_KPA);
  expect(Math.abs(inHg(run) - manifold)).toBeLessThan(0.8);
  expect(Math.abs(run.mean(Snap.Rpm, 1) - 1850)).toBeLessThan(15);
});

test('cycling the propeller at 1,700 rpm drops 200 to 400 and raises the manifold pressure', () => {
  const run = runUpTo(1700);
  const [rpm, manifold] = [run.mean(Snap.Rpm, 1), inHg(run)];
  expect(Math.abs(rpm - run.set(Control.Prop, 0).advance(6).mean(Snap.Rpm, 1) - 300)).toBeLessThan(100);
  expect(inHg(run)).toBeGreaterThan(manifold + 0.3);
});

test.each([Magnetos.Left, Magnetos.Right])('magneto %i alone drops 40 to 100 rpm from 2,000', (magnetos) => {
  const run = runUpTo(2000);
  const dropRpm = run.mean(Snap.Rpm, 1) - run.set(Control.Magnetos, magnetos).advance(3).mean(Snap.Rpm, 1);
  expect(Math.abs(dropRpm - 70)).toBeLessThan(30);
});

test.each([
  [Control.Mixture, StartFailure.MixtureCutOff],
  [Control.Magnetos, StartFailure.MagnetosOff],
])('a start with control %i off names it', (control, failure) => {
  const run = rig('radial9').set(control, 0).press(Control.StartPresses).advance(25);
  expect([run.read(Snap.EngineOn), run.read(Snap.StartFailure)]).toEqual([0, failure]);
});
