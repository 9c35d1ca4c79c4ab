import { MANUALS } from '@test/driving';
import { createRig } from '@test/rig';

import { ENGINES } from '@/core/catalog/engines';
import type { CarEngineId } from '@/core/catalog/ids';
import { factoryPassOf, FIGURES } from '@/core/figures';
import { factoryPass } from '@/core/run/factory-pass';

import { gradeShift, optimalShiftRpms } from './grades';
import { QUARTER_MILES, TIMES_TO_100 } from './reference';
import { packTrace, progressAt, timeAt, unpackTrace } from './trace';

const factory = (id: string, event: 'quarter' | '0-100') =>
  factoryPassOf({
    engineId: id as CarEngineId,
    gearboxId: ENGINES[id as CarEngineId].defaultGearboxId,
    event,
  })!;

test.each(Object.entries(QUARTER_MILES))("the %s's quarter mile is within 5%% of %j", (id, reference) => {
  const { times } = factory(id, 'quarter');
  expect(Math.abs(times.elapsedS / reference.elapsedS - 1)).toBeLessThan(0.05);
  expect(Math.abs(times.trapSpeedKmh! / reference.trapSpeedKmh - 1)).toBeLessThan(0.05);
});

test.each(Object.entries(TIMES_TO_100))('the %s reaches 100 km/h within %j s', (id, [least, most]) => {
  const { elapsedS, trapSpeedKmh, sixtyFtS } = factory(id, '0-100').times;
  expect([elapsedS > least, elapsedS < most, trapSpeedKmh, sixtyFtS]).toEqual([true, true, null, null]);
});

test.each([
  [5819, 'early'],
  [5820, 'good'],
  [6180, 'good'],
  [6181, 'late'],
])('a shift at %i against an optimum of 6,000 is %s', (rpm, grade) =>
  expect(gradeShift(rpm, 6000)).toBe(grade),
);

test('the optimum is where the wheel forces cross, or else the redline', () => {
  // With T = 1000 − n/10, T(n) = T(n/2) / 2 at n = 6,667.
  expect(
    optimalShiftRpms(
      [
        [0, 1000],
        [9000, 100],
      ],
      [2, 1],
    )[0],
  ).toBeCloseTo(6667, -1.4);
  expect(
    optimalShiftRpms(
      [
        [0, 300],
        [9000, 300],
      ],
      [2, 1],
    ),
  ).toEqual([9000]);
});

test.each(MANUALS)(
  '%s with %s can earn all three grades, and good shifts are the quickest',
  (id, gearbox) => {
    const runs = [0.8, 0.9, 0.96, 1, 1.028, 1.04].map(
      (share) =>
        factoryPass(createRig, {
          engine: ENGINES[id],
          gearbox,
          event: 'quarter',
          torque: FIGURES[id].torque,
          shiftAt: (rpm) => share * rpm,
        })!.run,
    );
    const good = runs.filter(({ shifts }) => shifts.every(({ grade }) => grade === 'good'));
    expect(new Set(runs.flatMap(({ shifts }) => shifts.map(({ grade }) => grade))).size).toBe(3);
    expect(
      Math.min(...good.map((run) => run.elapsedS)) - Math.min(...runs.map((run) => run.elapsedS)),
    ).toBeLessThanOrEqual(0.02 + 1e-9);
  },
);

test('a trace is stored to the centimetre in under 4 characters a sample, and reaches the line on time', () => {
  const { run, trace } = factoryPass(createRig, {
    engine: ENGINES.inline4,
    event: 'quarter',
    torque: FIGURES.inline4.torque,
  })!;
  const packed = packTrace(trace);
  const ghost = unpackTrace(packed);
  expect(packed.length / trace.length).toBeLessThan(4);
  ghost.forEach(({ t, distM }, i) =>
    expect([t, distM]).toEqual([i / 20, expect.closeTo(trace[i].distM, 1.99)]),
  );
  expect(timeAt(ghost, 'distM', 402.34)).toBeCloseTo(run.elapsedS, 2);
  expect(progressAt(ghost, 'distM', run.sixtyFtS!)).toBeCloseTo(18.288, 1);
  expect(() => unpackTrace(packed.slice(0, -5))).toThrow();
});

test('asked for a speed that it cannot reach, the factory driver shifts at the limiter', () => {
  const { shifts } = factoryPass(createRig, {
    engine: ENGINES.inline4,
    event: 'quarter',
    torque: FIGURES.inline4.torque,
    shiftAt: () => 20_000,
  })!.run;
  expect(shifts.map(({ grade }) => grade)).toEqual(['late', 'late', 'late']);
});
