import { createRig, rig } from '@test/rig';
import * as fc from 'fast-check';

import { CAR_ENGINE_IDS } from '@/core/catalog/ids';
import { CAR_ENGINES } from '@/core/catalog/piston/engines';
import { eventsSince } from '@/core/run/events';
import { heldAt } from '@/core/run/piston-checks';
import type { Rig } from '@/core/run/rig';

import { Control } from '../blocks/controls';
import { FOCUS_SECTION, RunPhase, Snap } from '../blocks/snapshot/common';
import { EventKind } from '../blocks/snapshot/events';
import {
  CYCLE_BINS,
  CYLINDER_READINGS,
  CylinderSnap,
  HEADER_BINS,
  HEADER_POINTS,
  PistonSnap,
  PistonTrace,
} from '../blocks/snapshot/piston';

const { inline4, v8cross } = CAR_ENGINES;

function samples(engine: Rig, field: number, seconds: number) {
  const values: number[] = [];
  engine.advance(seconds, () => values.push(engine.read(field)));
  return values;
}

function countEvents(engine: Rig, kind: EventKind, seconds: number) {
  let count = 0;
  let seen = engine.read(Snap.EventCount);
  engine.advance(seconds, () => {
    count += eventsSince(engine.snapshot, seen).filter((event) => event.kind === kind).length;
    seen = engine.read(Snap.EventCount);
  });
  return count;
}

test.each(CAR_ENGINE_IDS)('%s catches, holds its limiter, falls back to idle and stops', (id) => {
  const { idleRpm, redlineRpm } = CAR_ENGINES[id];
  const engine = rig(id).press(Control.StartPresses);
  expect(countEvents(engine, EventKind.Catch, 3)).toBe(1);

  engine.set(Control.Throttle, 1).advance(1.5);
  expect(countEvents(engine, EventKind.Limiter, 1)).toBeGreaterThan(2);
  const limited = samples(engine, Snap.Rpm, 1);
  expect(Math.min(...limited)).toBeGreaterThan(0.98 * redlineRpm);
  expect(Math.max(...limited)).toBeLessThan(1.08 * redlineRpm);

  const falling = samples(engine.set(Control.Throttle, 0), Snap.Rpm, 7);
  expect(Math.min(...falling)).toBeGreaterThan(0.85 * idleRpm);
  expect(Math.abs(falling.at(-1)! / idleRpm - 1)).toBeLessThan(0.05);

  engine.press(Control.StartPresses);
  expect(engine.advanceUntil(() => engine.read(Snap.AtRest) === 1, 6)).toBeLessThan(6);
  expect([Snap.Rpm, Snap.Stalled, Snap.FuelKgS].map((field) => engine.read(field))).toEqual([0, 0, 0]);
});

test('each compression slows the starter', () => {
  const speeds = samples(rig('inline4').press(Control.StartPresses).advance(0.25), PistonSnap.CrankRadS, 0.3);
  expect(Math.min(...speeds) / Math.max(...speeds)).toBeLessThan(0.85);
  expect(Math.min(...speeds)).toBeGreaterThan(10);
});

test('an engine dragged below 60% of idle stalls, and START clears that', () => {
  const engine = rig('inline4').start().advance(3);
  expect(countEvents(engine.set(Control.HoldRpm, 0.65 * inline4.idleRpm), EventKind.Stall, 1)).toBe(0);
  expect(countEvents(engine.set(Control.HoldRpm, 0.55 * inline4.idleRpm), EventKind.Stall, 1)).toBe(1);
  expect([engine.read(Snap.Stalled), engine.read(Snap.EngineOn)]).toEqual([1, 0]);
  expect(engine.set(Control.HoldRpm, 0).advance(2).start().read(Snap.Stalled)).toBe(0);
});

test('a lift pops in the hot pipes, and then the fuel is cut', () => {
  const engine = heldAt(createRig, v8cross, 5000);
  expect(countEvents(engine, EventKind.Pop, 3)).toBe(0);
  expect(countEvents(engine.set(Control.Throttle, 0), EventKind.Pop, 2)).toBeGreaterThan(1);
  expect(engine.read(Snap.FuelKgS)).toBe(0);
  expect(countEvents(engine, EventKind.Pop, 2)).toBe(0);
});

test('engine braking is close to what petrol engines measure', () => {
  // A fit to US EPA closed-throttle motoring tests gives 1.63 bar at a mean piston speed of 10 m/s.
  const engine = heldAt(createRig, inline4, (10 * 30_000) / inline4.strokeMm, 0).advance(1);
  const meanBar = (-engine.read(PistonSnap.TorqueNm) * 4 * Math.PI) / 1.997e-3 / 1e5;
  expect(Math.abs(meanBar / 1.63 - 1)).toBeLessThan(0.25);
});

test('the second cam profile opens the valves further', () => {
  const lift = (rpm: number) => {
    const engine = heldAt(createRig, inline4, rpm);
    return [
      engine.read(PistonSnap.HighCam),
      Math.max(...samples(engine, CYLINDER_READINGS + CylinderSnap.IntakeLift, 2)),
    ];
  };
  const [low, high] = [lift(5111), lift(6511)];
  expect([low[0], high[0]]).toEqual([0, 1]);
  expect(low[1]).toBeLessThan(0.85);
  expect(high[1]).toBeGreaterThan(0.98);
});

test('the traces follow cylinder 1, cost nothing when off, and do not change the run', () => {
  const [plain, traced] = [heldAt(createRig, v8cross, 4000), heldAt(createRig, v8cross, 4000)];
  plain.advance(0.2);
  traced.set(Control.Traces, 1).advance(0.2);
  expect(plain.read(Snap.Length)).toBe(FOCUS_SECTION);
  expect(traced.read(PistonSnap.PistonWorkJ)).toBe(plain.read(PistonSnap.PistonWorkJ));

  const trace = (first: number, length: number) => [...traced.snapshot.subarray(first, first + length)];
  const pressure = trace(PistonTrace.PressureBar, CYCLE_BINS);
  const peakDeg = (pressure.indexOf(Math.max(...pressure)) * 720) / CYCLE_BINS;
  expect(peakDeg).toBeGreaterThanOrEqual(8);
  expect(peakDeg).toBeLessThanOrEqual(20);
  const burnt = trace(PistonTrace.BurntFraction, CYCLE_BINS);
  expect(burnt[CYCLE_BINS / 6]).toBeGreaterThan(0.99);
  expect(burnt[(5 * CYCLE_BINS) / 6]).toBeLessThan(0.15);

  const header = trace(PistonTrace.HeaderKpa, HEADER_BINS * HEADER_POINTS);
  const atValve = header.filter((_, i) => i % HEADER_POINTS === 0);
  const blowdownDeg = (atValve.indexOf(Math.max(...atValve)) * 720) / HEADER_BINS;
  expect(blowdownDeg).toBeGreaterThan(130);
  expect(blowdownDeg).toBeLessThan(270);
});

test('a stopped engine cools through the time that the stream slept', () => {
  const engine = heldAt(createRig, inline4, 6000)
    .advance(20)
    .set(Control.HoldRpm, 0)
    .press(Control.StartPresses);
  expect(engine.read(CYLINDER_READINGS + CylinderSnap.HeaderWallC)).toBeGreaterThan(550);
  engine.advanceUntil(() => engine.read(Snap.AtRest) === 1, 10);
  engine.set(Control.SleptS, 86_400).advance(0.01);
  expect(engine.read(PistonSnap.CoolantC)).toBeCloseTo(15, 0);
  expect(engine.read(CYLINDER_READINGS + CylinderSnap.HeaderWallC)).toBeLessThan(20);
  expect(engine.set(Control.Throttle, 0).start().advance(6).read(Snap.Phase)).toBe(RunPhase.Running);
});

const move = fc.record({
  start: fc.boolean(),
  throttle: fc.oneof(fc.constantFrom(0, 1, NaN, -5), fc.double({ min: 0, max: 1 })),
  holdRpm: fc.oneof(fc.constantFrom(0, 0, 1, -300, 1e8), fc.integer({ min: 0, max: 12_000 })),
  seconds: fc.constantFrom(0.01, 0.1, 0.4, 1.2),
});

test.each(CAR_ENGINE_IDS)('no sequence of controls blows %s up, and it always restarts', (id) => {
  const property = fc.property(fc.array(move, { minLength: 4, maxLength: 10 }), (moves) => {
    const engine = rig(id);
    for (const { start, throttle, holdRpm, seconds } of moves) {
      if (start) engine.press(Control.StartPresses);
      engine.set(Control.Throttle, throttle).set(Control.HoldRpm, holdRpm).advance(seconds);
      expect(engine.snapshot.every(Number.isFinite)).toBe(true);
      expect(engine.read(Snap.Fault)).toBe(0);
      expect(engine.read(Snap.Rpm)).toBeLessThan(1.7 * CAR_ENGINES[id].redlineRpm);
      expect(engine.read(PistonSnap.PeakPressureBar)).toBeLessThan(200);
    }
    engine.set(Control.Throttle, 0).set(Control.HoldRpm, 0).advance(0.5);
    if (engine.read(Snap.EngineOn) === 1) engine.press(Control.StartPresses);
    expect(engine.advance(0.1).start().advance(4).read(Snap.Phase)).toBe(RunPhase.Running);
  });
  fc.assert(property, { seed: 2, numRuns: 10 });
});
