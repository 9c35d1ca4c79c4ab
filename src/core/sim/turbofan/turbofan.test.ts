import { createRig, rig } from '@test/rig';
import * as fc from 'fast-check';

import { AIRCRAFT_CHECKS } from '@/core/run/aircraft-checks';

import { Control } from '../blocks/controls';
import { RunPhase, Snap } from '../blocks/snapshot/common';
import { TurbofanSnap } from '../blocks/snapshot/turbofan';
import { AIR_J_KG_K } from './gas';
import { Nozzle } from './nozzle';

test.each(Object.entries(AIRCRAFT_CHECKS))('%s meets every reference figure', (_id, measure) => {
  expect(
    measure(createRig).filter(({ simulated, least, most }) => !(simulated >= least && simulated <= most)),
  ).toEqual([]);
});

test('slammed from idle, the afterburner waits for full dry thrust, and then only the nozzle moves', () => {
  const dry = rig('fighter').start().set(Control.Throttle, 1).advance(20);
  const run = rig('fighter').start().advance(10).set(Control.Throttle, 1).set(Control.Afterburner, 1);
  expect(dry.read(TurbofanSnap.AbLit)).toBe(0);
  expect(run.advanceUntil(() => run.read(TurbofanSnap.AbLit) === 1, 15)).toBeGreaterThan(3);
  expect(run.read(Snap.ThrustN) / dry.read(Snap.ThrustN)).toBeGreaterThan(0.995);
  run.advance(5, () => {
    expect(Math.abs(run.read(TurbofanSnap.N2Pct) - dry.read(TurbofanSnap.N2Pct))).toBeLessThan(0.5);
    expect(Math.abs(run.read(Snap.EgtC) - dry.read(Snap.EgtC))).toBeLessThan(15);
  });
  expect(run.read(TurbofanSnap.NozzleOpen) - dry.read(TurbofanSnap.NozzleOpen)).toBeGreaterThan(0.6);
});

test('short of the gate the afterburner never lights', () => {
  const run = rig('fighter').start().set(Control.Throttle, 0.99).set(Control.Afterburner, 1);
  expect(run.advanceUntil(() => run.read(TurbofanSnap.AbLit) === 1, 20)).toBe(Infinity);
});

test("neither of the airliner's streams chokes, even in a slam", () => {
  const run = rig('airliner').start().set(Control.Throttle, 1);
  let most = 0;
  run.advance(
    15,
    () => (most = Math.max(most, run.read(TurbofanSnap.NozzlePR), run.read(TurbofanSnap.FanNozzlePR))),
  );
  expect(most).toBeLessThan(1.89);
});

test.each([
  [1.88, 0],
  [2.5, 0.92 * 1.019],
  [4, 1.562 * 1.104],
])("at a pressure ratio of %d, air's shock cells are %d throats long", (ratio, throats) => {
  const nozzle = new Nozzle(AIR_J_KG_K);
  nozzle.size(50, 500, ratio);
  nozzle.pass(50, 500);
  expect(nozzle.pressureRatio).toBeCloseTo(ratio, 6);
  expect(nozzle.shockCellM() / nozzle.diameterM()).toBeCloseTo(throats, 1.7);
});

test.each(['airliner', 'fighter', 'radial9'] as const)(
  'skipping to idle runs the same physics sooner on the %s',
  (id) => {
    const startS = rig(id).start().read(Snap.TimeS);
    const run = rig(id).press(Control.StartPresses).advance(0.1).press(Control.SkipPresses);
    expect(run.advanceUntil(() => run.read(Snap.Phase) === RunPhase.Running, 10)).toBeLessThan(startS / 10);
    expect(run.read(Snap.TimeS)).toBeCloseTo(startS, 1);
  },
);

test.each(['airliner', 'fighter'] as const)('the %s runs down, stays warm and then cools', (id) => {
  const run = rig(id)
    .start()
    .set(Control.Throttle, 1)
    .advance(30)
    .set(Control.Throttle, 0)
    .advance(20)
    .press(Control.StartPresses);
  expect(run.advanceUntil(() => run.read(Snap.AtRest) === 1, 120)).toBeLessThan(100);
  const warmC = run.read(Snap.EgtC);
  expect(warmC).toBeGreaterThan(80);
  expect(run.set(Control.SleptS, 900).advance(0.1).read(Snap.EgtC)).toBeLessThan(warmC / 2);
});

const travel = fc.constantFrom(0, 0.03, 0.5, 1, 1);
const move = fc.record({
  start: fc.constantFrom(true, false, false),
  levels: fc.record({
    [Control.Throttle]: travel,
    [Control.Afterburner]: travel,
    [Control.Prop]: travel,
    [Control.Mixture]: travel,
    [Control.Magnetos]: fc.nat(3),
  }),
  seconds: fc.constantFrom(0.01, 0.5, 3, 12),
});

test.each(['airliner', 'fighter', 'radial9'] as const)(
  'no sequence of controls blows the %s up, and it always restarts',
  (id) => {
    const property = fc.property(fc.array(move, { minLength: 5, maxLength: 10 }), (moves) => {
      const run = rig(id).start();
      for (const { start, levels, seconds } of moves) {
        if (start) run.press(Control.StartPresses);
        for (const [control, value] of Object.entries(levels)) run.set(Number(control), value);
        run.advance(seconds);
        expect(run.snapshot.every(Number.isFinite)).toBe(true);
        expect(run.read(TurbofanSnap.N1Pct)).toBeLessThan(104);
        expect(run.read(Snap.EgtC)).toBeLessThan({ airliner: 950, fighter: 1070, radial9: 1300 }[id]);
      }
      run.set(Control.Throttle, 0).set(Control.Mixture, 1).set(Control.Magnetos, 3).advance(2);
      if (run.read(Snap.EngineOn) === 1) run.press(Control.StartPresses);
      expect(run.advance(0.1).start().advance(3).read(Snap.Phase)).toBe(RunPhase.Running);
    });
    fc.assert(property, { seed: 4, numRuns: 8 });
  },
);
