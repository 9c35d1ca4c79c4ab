import { rig } from '@test/rig';

import { along } from '@/core/curves';
import type { Rig } from '@/core/run/rig';
import { Control } from '@/core/sim/blocks/controls';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import { AirlinerInstruments } from './airliner';
import { drumPositions, FIGHTER_SCALES, FighterInstruments } from './fighter';
import { blinksOff, Gauge } from './gauge';
import { VintageInstruments } from './vintage';

type Panel = { update(snapshot: Float64Array): void };

const follow = (run: Rig, panel: Panel, seconds: number) =>
  run.advance(seconds, () => panel.update(run.snapshot));

/** Presses START, and returns the core's speed at the moment that each condition first held, in order. */
function firsts(run: Rig, panel: Panel, conditions: Record<string, () => boolean>) {
  const seen: Record<string, number> = {};
  run.press(Control.StartPresses).advance(65, () => {
    panel.update(run.snapshot);
    for (const [name, holds] of Object.entries(conditions))
      if (holds()) seen[name] ??= run.read(TurbofanSnap.N2Pct);
  });
  return seen;
}

/** Shows a panel an idling engine, with some readings held at other values. */
function holder(id: 'airliner' | 'fighter', panel: Panel) {
  const snapshot = rig(id).start().advance(5).snapshot.slice();
  return (readings: Record<number, number>, seconds = 60) => {
    Object.assign(snapshot, readings);
    for (let tenth = 0; tenth < 10 * seconds; tenth++)
      panel.update(Object.assign(snapshot, { [Snap.TimeS]: snapshot[Snap.TimeS] + 0.1 }));
  };
}

test("the airliner's start goes in order, and its shutdown blanks the readouts", () => {
  const [run, panel] = [rig('airliner'), new AirlinerInstruments()];
  const { gauges, alerts } = panel;
  panel.update(run.snapshot);
  expect([panel.powered, alerts.lowOilPressure.on]).toEqual([false, true]);
  const seen = firsts(run, panel, {
    valve: () => alerts.startValve.on && panel.powered,
    n2: () => gauges.n2.value > 2,
    n1: () => gauges.n1.value > 1,
    flow: () => panel.metering && gauges.fuelFlow.value > 0.03,
    egt: () => gauges.egt.value > 100,
    oil: () => !alerts.lowOilPressure.on,
    cutOut: () => gauges.n2.value > 30 && !alerts.startValve.on,
    idle: () => panel.running,
  });
  expect(Object.keys(seen)).toEqual(['valve', 'n2', 'n1', 'flow', 'egt', 'oil', 'cutOut', 'idle']);
  expect(seen.cutOut).toBeCloseTo(56, 0);

  follow(run.set(Control.Throttle, 1), panel, 1);
  expect(gauges.n1Command.value - gauges.n1.value).toBeGreaterThan(60);
  follow(run, panel, 15);
  expect([gauges.n1.digits, gauges.egt.level, gauges.egt.latched]).toEqual(['98.5', 'normal', false]);
  follow(run.set(Control.Throttle, 0), panel, 20);
  follow(run.press(Control.StartPresses), panel, 45);
  expect([panel.powered, alerts.lowOilPressure.on, alerts.engineFail.on]).toEqual([false, true, false]);
});

test("the fighter's lamps go out at their speeds, and its afterburner shows in nozzle and flow alone", () => {
  const [run, panel] = [rig('fighter'), new FighterInstruments()];
  const { lamps, gauges } = panel;
  const seen = firsts(run, panel, {
    jfs: () => lamps.jfs,
    sec: () => !lamps.sec,
    hydOil: () => !lamps.hydOil,
    jfsOff: () => gauges.rpm.value > 30 && !lamps.jfs,
    engine: () => !lamps.engine,
  });
  expect(Object.values(seen).map(Math.round)).toEqual([0, 20, 33, 50, 55]);
  follow(run.set(Control.Throttle, 1), panel, 15);
  const dry = { rpm: gauges.rpm.value, ftit: gauges.ftit.value, flow: gauges.fuelFlow.value };
  expect(gauges.nozzle.digits).toBe('10');
  follow(run.set(Control.Afterburner, 1), panel, 8);
  expect([gauges.rpm.value, gauges.ftit.value]).toEqual([
    expect.closeTo(dry.rpm, 0),
    expect.closeTo(dry.ftit, -1),
  ]);
  expect([gauges.nozzle.value > 70, gauges.fuelFlow.value > 4 * dry.flow]).toEqual([true, true]);
  expect(panel.timeS - panel.trend[0].timeS).toBeCloseTo(60, -0.2);
  follow(run.press(Control.StartPresses), panel, 100);
  expect(lamps).toEqual({ engine: true, hydOil: true, sec: true, jfs: false });
});

test("the radial's manifold reads ambient when stopped, falls as it starts, and rises in the run-up", () => {
  const [run, panel] = [rig('radial9'), new VintageInstruments()];
  const { manifold, rpm, oilPressure } = panel.gauges;
  panel.update(run.snapshot);
  expect([manifold.digits, panel.lowFuel, Math.abs(panel.trembleDeg(1))]).toEqual(['29.9', true, 0]);
  follow(run.press(Control.StartPresses), panel, 30);
  expect([manifold.value < 19, oilPressure.value > 40, panel.lowFuel]).toEqual([true, true, false]);
  follow(run.set(Control.Throttle, 1), panel, 15);
  expect([manifold.value, rpm.value]).toEqual([expect.closeTo(36, 0), expect.closeTo(2250, -1.5)]);
  follow(run.set(Control.Mixture, 0), panel, 30);
  expect([manifold.digits, rpm.digits]).toEqual(['29.9', '0']);
});

test.each([
  ['n1', TurbofanSnap.N1Pct, 104, 'normal', 'red'],
  ['n2', TurbofanSnap.N2Pct, 105, 'normal', 'red'],
  ['egt', Snap.EgtC, 925, 'normal', 'amber'],
  ['egt', Snap.EgtC, 950, 'amber', 'red'],
  ['oilTemperature', Snap.OilC, 140, 'normal', 'amber'],
  ['oilTemperature', Snap.OilC, 155, 'amber', 'red'],
  ['oilPressure', Snap.OilPressureKpa, 89.63, 'red', 'normal'],
  ['oilQuantity', TurbofanSnap.OilQuantityPct, 18, 'amber', 'normal'],
  ['vibration', TurbofanSnap.VibrationUnits, 4, 'normal', 'amber'],
] as const)("the airliner's %s (%i) changes at %d from %s to %s", (name, field, limit, under, over) => {
  const panel = new AirlinerInstruments();
  const hold = holder('airliner', panel);
  const levels = [-0.05, 0.05, -0.05].map(
    (offset) => (hold({ [field]: limit + offset }), panel.gauges[name].level),
  );
  expect(levels).toEqual([under, over, under]);
});

test('a red line is remembered after shutdown, until the next start, where the start limit applies', () => {
  const panel = new AirlinerInstruments();
  const hold = holder('airliner', panel);
  hold({ [Snap.EgtC]: 960 });
  hold({ [Snap.EgtC]: 400 });
  expect(panel.showsLatch('egt')).toBe(false);
  hold({ [Snap.Phase]: RunPhase.Stopped, [Snap.EngineOn]: 0 });
  expect([panel.showsLatch('egt'), panel.showsLatch('n1')]).toEqual([true, false]);
  hold({ [Snap.Phase]: RunPhase.Catching, [Snap.EngineOn]: 1, [Snap.EgtC]: 724 });
  expect([panel.gauges.egt.latched, panel.nearStartLimit, panel.gauges.egt.level]).toEqual([
    false,
    true,
    'normal',
  ]);
  hold({ [Snap.EgtC]: 726 });
  expect(panel.gauges.egt.level).toBe('red');
});

test("EGT's amber waits five minutes at take-off, and a new fault blinks for ten seconds", () => {
  const panel = new AirlinerInstruments();
  const hold = holder('airliner', panel);
  hold({}, 1);
  hold({ [TurbofanSnap.N1Pct]: 98, [Snap.EgtC]: 940 }, 298);
  expect(panel.gauges.egt.level).toBe('normal');
  hold({ [TurbofanSnap.N2Pct]: 49.9 }, 4);
  expect([panel.gauges.egt.level, panel.alerts.engineFail.on]).toEqual(['amber', true]);
  expect([0.1, 0.5, 9.3, 10.1, 10.9].map((nowS) => blinksOff(0, nowS))).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
});

test("the fighter's ENGINE lamp waits two seconds over 1,100, and HYD/OIL thirty under 10 psi", () => {
  const panel = new FighterInstruments();
  const hold = holder('fighter', panel);
  hold({}, 1);
  hold({ [Snap.EgtC]: 1099, [Snap.OilPressureKpa]: 70 });
  expect([panel.lamps.engine, panel.lamps.hydOil, panel.gauges.ftit.level]).toEqual([false, false, 'red']);
  hold({ [Snap.EgtC]: 1200, [Snap.OilPressureKpa]: 0 }, 1.8);
  expect(panel.lamps.engine).toBe(false);
  hold({}, 27);
  expect([panel.lamps.engine, panel.lamps.hydOil]).toEqual([true, false]);
  hold({}, 2);
  expect(panel.lamps.hydOil).toBe(true);
  hold({ [Snap.OilPressureKpa]: 137 });
  expect(panel.lamps.hydOil).toBe(true);
  hold({ [Snap.OilPressureKpa]: 139 });
  expect(panel.lamps.hydOil).toBe(false);
});

test('digits round, and do not flicker on a steady value', () => {
  const gauge = new Gauge({ read: ([value]) => value, step: 0.1 });
  const shown = new Set(
    Array.from(
      { length: 500 },
      (_, i) => (gauge.update(Float64Array.of(99.95 + 0.01 * Math.cos(i)), i / 100), gauge.digits),
    ),
  );
  expect([...shown]).toEqual(['100.0']);
});

test('needles stop at their pegs, and drums carry only from 9 to 0', () => {
  expect([15, 700, 5000].map((value) => along(FIGHTER_SCALES.ftit, value))).toEqual([140, 215, 435]);
  expect([12_850, 12_950, 19_950, 99_999].map(drumPositions)).toEqual([
    [1, 2, 8.5],
    [1, 2.5, 9.5],
    [1.5, 9.5, 9.5],
    [8, 0, 0],
  ]);
});

test('readings in a slam are the same at 30, 60 and 120 frames a second', () => {
  const [slowest, ...others] = [1600, 800, 400].map((blockFrames) => {
    const [run, panel] = [rig('airliner', { blockFrames }), new AirlinerInstruments()];
    follow(run.press(Control.StartPresses), panel, 60);
    follow(run.set(Control.Throttle, 1), panel, 4);
    return [panel.gauges.n1.value, panel.gauges.n2.value, panel.gauges.egt.value / 10];
  });
  for (const other of others) expect(other).toEqual(slowest.map((value) => expect.closeTo(value, 1.5)));
});
