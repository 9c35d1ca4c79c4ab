import { inFirst, inSecond } from '@test/driving';
import { rig } from '@test/rig';
import { listen } from '@test/spectrum';

import { CAR_ENGINE_IDS, type CarEngineId } from '@/core/catalog/ids';
import type { Rig } from '@/core/run/rig';

import { Control } from '../blocks/controls';
import { Snap } from '../blocks/snapshot/common';
import { TurbofanSnap } from '../blocks/snapshot/turbofan';
import { LevelMeter } from './level-meter';

const loaded = (run: Rig) => listen(run.set(Control.Throttle, 1).set(Control.HoldRpm, 4000).advance(2));

function expectBetween(value: number, least: number, most: number) {
  expect(value).toBeGreaterThan(least);
  expect(value).toBeLessThan(most);
}

/** Each half order's level at 4,000 rpm, in dB below the strongest. */
function orders(id: CarEngineId) {
  const { line } = loaded(rig(id).start());
  const levels = Array.from({ length: 48 }, (_, i) => line(((i + 1) / 2) * (4000 / 60)));
  const most = Math.max(...levels);
  return { strongest: (levels.indexOf(most) + 1) / 2, of: (order: number) => levels[2 * order - 1] - most };
}

test.each(CAR_ENGINE_IDS)('%s has the level and balance of a real exhaust', (id) => {
  const run = rig(id).start().advance(3);
  const idle = listen(run);
  const load = loaded(run);
  expectBetween(load.level, -20, -10);
  expectBetween(load.level - idle.level, 10, 22);
  expect(idle.band(400, 24000)).toBeGreaterThan(-50);
  expect(load.band(0, 1)).toBeLessThan(-60);
  expectBetween(load.centroidHz, 200, 1300);
  expectBetween(load.band(1414, 2828) - load.level, -26, -10);
  expectBetween(load.band(2828, 5657) - load.level, -38, -16);
});

test.each([
  ['inline3', 1.5],
  ['inline4', 2],
  ['inline5', 2.5],
  ['inline6', 1.5],
] as const)("%s's strongest order is a multiple of %d", (id, firing) =>
  expect(orders(id).strongest % firing).toBe(0),
);

test('uneven banks burble, and the flatplane V8 does not', () => {
  const [twin, cross, flat] = (['vtwin45', 'v8cross', 'v8flat'] as const).map(orders);
  for (const uneven of [twin, cross]) expect(Math.max(uneven.of(1.5), uneven.of(2.5))).toBeGreaterThan(-15);
  expect(flat.of(2)).toBeGreaterThan(-12);
  for (const order of [1.5, 2.5]) expect(cross.of(order) - flat.of(order)).toBeGreaterThan(6);
});

test('a grind is heard', () => {
  const [ground, quiet] = [3, 0].map((slot) => {
    const run = inSecond(inFirst('inline4', { clutchMode: 'OFF' }))
      .set(Control.Throttle, 0)
      .selectGear(slot);
    let [last, roughness] = [0, 0];
    run.advance(0.3, (left) =>
      left.forEach((sample) => ([last, roughness] = [sample, roughness + (sample - last) ** 2])),
    );
    return roughness;
  });
  expect(ground / quiet).toBeGreaterThan(4);
});

test.each([
  [0.3, false],
  [0.55, false],
  [0.9, true],
])(
  "with the airliner's lever at %d the fan's tone is at blade passing, and buzz-saw is %s",
  (lever, buzzes) => {
    const run = rig('airliner', { listenPos: 'front' }).start().set(Control.Throttle, lever).advance(25);
    const shaftHz = run.read(Snap.Rpm) / 60;
    const { line } = listen(run);
    const standsOut = (order: number) => line(order * shaftHz) - line((order + 0.5) * shaftHz);
    const others = [15, 16, 17, 18, 19, 20, 21, 22, 26, 27, 28, 29].map(standsOut);
    expect(standsOut(24)).toBeGreaterThan(12);
    expect(others.reduce((sum, level) => sum + level) / others.length > 5).toBe(buzzes);
  },
);

test('jet noise rises as the eighth power of its two streams’ velocities', () => {
  const run = rig('airliner', { listenPos: 'mic' }).start();
  const [slow, fast] = [0.8, 1].map((lever) => ({
    level: listen(run.set(Control.Throttle, lever).advance(12)).band(40, 400),
    core: run.read(TurbofanSnap.JetVelocityMS),
    fan: run.read(TurbofanSnap.FanJetVelocityMS),
  }));
  expectBetween(
    fast.level - slow.level,
    80 * Math.log10(fast.fan / slow.fan),
    80 * Math.log10(fast.core / slow.core),
  );
});

test("the radial's order 4.5 stands beside its propeller's order 2", () => {
  const { line } = listen(rig('radial9').start().set(Control.Throttle, 1).advance(10));
  expect(Math.abs(line(75) - line(168.75))).toBeLessThan(15);
  expect(line(168.75) - line(187.5)).toBeGreaterThan(10);
});

test.each([
  [100, 74.9],
  [1000, 94],
  [4000, 95],
])('the meter reads 1 Pa at %i Hz as %d dB(A)', (hz, decibels) => {
  const meter = new LevelMeter();
  for (let tick = 0; tick < 2000; tick++)
    meter.listen(
      Float64Array.from(
        { length: 24 },
        (_, i) => Math.SQRT2 * Math.sin((2 * Math.PI * hz * (24 * tick + i)) / 24000),
      ),
    );
  expect(Math.abs(meter.decibels() - decibels)).toBeLessThan(1);
});
