import { Snap } from '@/core/sim/blocks/snapshot/common';
import { EventKind } from '@/core/sim/blocks/snapshot/events';

import { followFinger, knobOf, slotOf } from './gate';
import { HapticTimer } from './haptics';
import { AFTERBURNER_GATE, clicks, leverAfter, LEVERS } from './levers';

test('the afterburner gate takes a deliberate push, and has no catch coming back', () => {
  expect(leverAfter(LEVERS.fighter, 0, AFTERBURNER_GATE + 0.15)).toBe(AFTERBURNER_GATE);
  expect(leverAfter(LEVERS.fighter, AFTERBURNER_GATE, 0.25)).toBeGreaterThan(AFTERBURNER_GATE);
  expect(leverAfter(LEVERS.fighter, 0.9, -0.3)).toBeCloseTo(0.6);
  expect([clicks(LEVERS.fighter, 0.6, AFTERBURNER_GATE), clicks(LEVERS.fighter, 0.3, 0.4)]).toEqual([
    true,
    false,
  ]);
});

test('a thrust lever drops into a detent that it comes near', () => {
  expect([0.02, 0.5, 0.86, 1.4].map((push) => leverAfter(LEVERS.airliner, 0, push))).toEqual([
    0, 0.5, 0.88, 1,
  ]);
});

test('the gear lever keeps to its gate', () => {
  for (let slot = 0; slot <= 6; slot++) expect(slotOf(followFinger(knobOf(slot), 6))).toBe(slot);
  expect(followFinger({ column: 0.4, row: -3 }, 6)).toEqual({ column: 0, row: -1 });
  expect(slotOf(followFinger(knobOf(6), 5))).toBe(0);
});

test('a pulse comes within 8 ms of its sound, and a run of limiter cuts is thinned', () => {
  const timer = new HapticTimer();
  timer.add({ kind: EventKind.Grind, timeS: 0.1, strength: 1 });
  for (let i = 0; i < 50; i++) timer.add({ kind: EventKind.Limiter, timeS: 0.5 + i / 100, strength: 1 });
  const played = Array.from(
    { length: 200 },
    (_, i) => [i * 0.008, timer.due(i * 0.008, new Float64Array(32))] as const,
  ).filter(([, pulse]) => pulse);
  expect(played[0]).toEqual([expect.closeTo(0.1, 2), 'rasp']);
  expect(played.length).toBeGreaterThan(6);
  expect(played.length).toBeLessThan(11);
});

test("a running engine's shake is felt on whole cycles", () => {
  const snapshot = Object.assign(new Float64Array(32), {
    [Snap.EngineOn]: 1,
    [Snap.Rpm]: 600,
    [Snap.Vibration]: 0.5,
  });
  const timer = new HapticTimer();
  expect(
    Array.from({ length: 1000 }, (_, ms) => timer.due(ms / 1000, snapshot)).filter(Boolean),
  ).toHaveLength(5);
});
