import { EVERY_CAR, inFirst, pullAway } from '@test/driving';
import { rig } from '@test/rig';
import * as fc from 'fast-check';

import { CARS } from '@/core/catalog/cars/cars';
import { carSchema } from '@/core/catalog/cars/schema';
import { ENGINES } from '@/core/catalog/engines';
import { DRIVE_MODES } from '@/core/choices';

import { Control } from '../blocks/controls';
import { RunPhase, Snap } from '../blocks/snapshot/common';
import { DriveSnap } from '../blocks/snapshot/drive';
import { PistonSnap } from '../blocks/snapshot/piston';

test.each(Object.values(CARS))('the $id car is valid', (car) => expect(carSchema.parse(car)).toEqual(car));

const AUTOMATICS = EVERY_CAR.filter(([, type]) => type === 'auto8').map(([id]) => id);

describe.each(AUTOMATICS)('the automatic behind the %s', (id) => {
  test.each(DRIVE_MODES.flatMap((mode) => [0.6, 1].map((pedal) => [mode, pedal] as const)))(
    'in %s at a pedal of %d shifts up at its speed, and never back',
    (driveMode, pedal) => {
      const upshiftRpm = { ECO: 2500, COMFORT: 3500, SPORT: 0.9 * ENGINES[id].redlineRpm }[driveMode];
      const run = inFirst(id, { gearbox: 'auto8', driveMode, blockFrames: 96 }).set(Control.Throttle, pedal);
      let gear = 1;
      run.advance(20, () => {
        if (run.read(DriveSnap.Gear) === gear) return;
        expect(run.read(DriveSnap.Gear)).toBe(++gear);
        expect(Math.abs(run.read(DriveSnap.InputRpm) / upshiftRpm - 1)).toBeLessThan(0.03);
      });
      expect(gear).toBeGreaterThan(2);
    },
  );

  test('a paddle holds it in manual until the car stops', () => {
    const run = inFirst(id, { gearbox: 'auto8' }).set(Control.Throttle, 0.3).advance(1);
    run.press(Control.ShiftUpPresses).advance(0.1).set(Control.Throttle, 1).advance(6);
    expect(run.read(DriveSnap.Gear)).toBe(2);
    expect(run.set(Control.Throttle, 0).set(Control.Brake, 1).advance(7).read(DriveSnap.ManualHold)).toBe(0);
  });
});

test.each(EVERY_CAR.filter(([, type]) => type === 'auto8' || type === 'dct7'))(
  '%s with %s is braked to rest without stalling, returns to first and does not creep',
  (id, gearbox) => {
    const run = inFirst(id, { gearbox, clutchMode: 'OFF' }).set(Control.Throttle, 0.7).advance(2);
    run.press(Control.ShiftUpPresses).advance(2).set(Control.Throttle, 0).set(Control.Brake, 1).advance(7);
    const distanceM = run.read(DriveSnap.DistanceM);
    expect(run.advance(2).read(DriveSnap.DistanceM)).toBe(distanceM);
    expect([run.read(DriveSnap.Gear), run.read(Snap.Phase)]).toEqual([1, RunPhase.Running]);
  },
);

test.each([
  ['dct7', true],
  ['manual6', false],
] as const)('whether %s keeps driving through a shift: %s', (gearbox, drives) => {
  const run = pullAway(inFirst('inline4', { gearbox })).set(Control.Throttle, 1);
  run.advanceUntil(() => run.read(Snap.Rpm) > 7500, 10);
  let speedKmh = run.read(DriveSnap.SpeedKmh);
  let leastGainKmh = Infinity;
  run.press(Control.ShiftUpPresses).advance(0.6, () => {
    leastGainKmh = Math.min(leastGainKmh, run.read(DriveSnap.SpeedKmh) - speedKmh);
    speedKmh = run.read(DriveSnap.SpeedKmh);
  });
  expect(run.read(DriveSnap.Gear)).toBe(2);
  expect(leastGainKmh > 0).toBe(drives);
});

test('the sequential shifts with no clutch once it is moving', () => {
  const run = pullAway(inFirst('v10', { clutchMode: 'OFF' }))
    .advance(1)
    .press(Control.ShiftUpPresses)
    .advance(0.2);
  expect([run.read(DriveSnap.Gear), run.read(DriveSnap.Grinds)]).toEqual([2, 0]);
});

test.each([
  ['ECO', 0.65],
  ['COMFORT', 0.8],
  ['SPORT', 1.2],
] as const)('%s gives %d of a small pedal, and all of a full one', (driveMode, share) => {
  const run = rig('inline4', { driveMode }).start();
  expect(run.set(Control.Throttle, 0.1).advance(0.2).read(PistonSnap.ThrottlePlate) / 0.1).toBeCloseTo(
    share,
    2,
  );
  expect(run.set(Control.Throttle, 1).advance(0.2).read(PistonSnap.ThrottlePlate)).toBe(1);
});

const pedal = fc.constantFrom(0, 0, 0.4, 1);
const move = fc.record({
  levels: fc.record({
    [Control.Throttle]: fc.constantFrom(0, 0.4, 1, 1),
    [Control.Brake]: fc.constantFrom(0, 0, 0, 1),
    [Control.Clutch]: pedal,
    [Control.Gear]: fc.nat(8),
    [Control.ClutchMode]: fc.nat(3),
    [Control.DriveMode]: fc.nat(2),
  }),
  press: fc.constantFrom(
    Control.GearPresses,
    Control.GearPresses,
    Control.ShiftUpPresses,
    Control.ShiftDownPresses,
    Control.StartPresses,
  ),
  seconds: fc.constantFrom(0.01, 0.2, 1.5),
});

test.each(EVERY_CAR)(
  'no driving of %s with %s blows up, clicks or makes energy from nowhere',
  (id, gearbox) => {
    const property = fc.property(fc.array(move, { minLength: 8, maxLength: 14 }), (moves) => {
      const run = rig(id, { gearbox }).start();
      let [last, steepest] = [NaN, 0];
      for (const { levels, press, seconds } of moves) {
        for (const [control, value] of Object.entries(levels)) run.set(Number(control), value);
        run.press(press).advance(seconds, (left) => {
          for (const sample of left)
            [last, steepest] = [sample, Math.max(steepest, Math.abs(sample - last) || 0)];
        });
        expect(run.snapshot.every(Number.isFinite)).toBe(true);
        expect(run.read(DriveSnap.KineticJ) + run.read(DriveSnap.ClutchHeatJ)).toBeLessThan(
          0.45 * run.read(PistonSnap.HeatReleasedJ),
        );
      }
      expect(steepest).toBeLessThan(0.75);
      run.set(Control.Throttle, 0).selectGear(0).advance(1);
      if (run.read(Snap.EngineOn) === 1) run.press(Control.StartPresses);
      expect(run.advance(0.1).start().advance(3).read(Snap.Phase)).toBe(RunPhase.Running);
    });
    fc.assert(property, { seed: 3, numRuns: 4 });
  },
);
