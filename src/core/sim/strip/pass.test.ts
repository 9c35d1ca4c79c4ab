import { EVERY_CAR } from '@test/driving';
import { rig } from '@test/rig';

import { CARS } from '@/core/catalog/cars/cars';
import { ENGINES } from '@/core/catalog/engines';
import { factoryPassOf } from '@/core/figures';
import type { Rig } from '@/core/run/rig';

import { Control, DragEvent } from '../blocks/controls';
import { Snap, SNAPSHOT_LENGTH } from '../blocks/snapshot/common';
import { DriveSnap } from '../blocks/snapshot/drive';
import { PassAbort, PassPhase, PassSnap } from '../blocks/snapshot/pass';
import { Beams } from './beams';

const stage = (run: Rig) =>
  run.set(Control.DragEvent, DragEvent.Quarter).press(Control.StagePresses).advance(0.01);
const until = (run: Rig, phase: PassPhase) => run.advanceUntil(() => run.read(PassSnap.Phase) >= phase, 70);

/** One thumb on the throttle; the other on LAUNCH, and then on the shift. */
function twoThumbs(run: Rig, id: keyof typeof CARS, reactionS: number) {
  stage(run).set(Control.LaunchRpm, CARS[id].launchRpm).set(Control.Throttle, 1).set(Control.LaunchHeld, 1);
  run.advanceUntil(() => run.read(PassSnap.SinceGreenS) >= reactionS, 30);
  const feather = () => run.set(Control.Throttle, run.read(DriveSnap.WheelSlip) > 0.25 ? 0.65 : 1);
  run.set(Control.LaunchHeld, 0).advance(1, feather);
  const finished = () => run.read(PassSnap.Phase) > PassPhase.Run;
  while (!finished()) {
    run.advanceUntil(() => finished() || run.read(Snap.Rpm) > ENGINES[id].redlineRpm, 60, feather);
    run.press(Control.ShiftUpPresses).advance(0.7);
  }
  return run;
}

test.each([DragEvent.Quarter, DragEvent.ZeroToHundred])(
  'constant acceleration matches its closed form in event %i',
  (event) => {
    const record = new Float64Array(SNAPSHOT_LENGTH);
    const beams = new Beams(record);
    const timeTo = (metres: number) => Math.sqrt(metres / 2.35);
    for (let t = 0.0005; !beams.watch(event, t, 2.35 * t * t, 3.6 * 4.7 * t, 0); t += 0.001);
    expect(record[PassSnap.ElapsedS]).toBeCloseTo(
      event === DragEvent.Quarter ? timeTo(402.34) : 100 / 3.6 / 4.7,
      5,
    );
    if (event !== DragEvent.Quarter) return;
    expect(record[PassSnap.SixtyFtS]).toBeCloseTo(timeTo(18.288), 5);
    expect(record[PassSnap.TrapSpeedKmh]).toBeCloseTo((3.6 * 20.117) / (timeTo(402.34) - timeTo(382.223)), 3);
  },
);

test.each(EVERY_CAR)('two thumbs beat the factory driver in %s with %s', (id, gearbox) => {
  const run = twoThumbs(rig(id, { gearbox }), id, 0.05);
  const { times } = factoryPassOf({ engineId: id, gearboxId: gearbox, event: 'quarter' })!;
  expect(run.read(PassSnap.Phase)).toBe(PassPhase.Finished);
  expect(run.read(PassSnap.ReactionS) + run.read(PassSnap.ElapsedS)).toBeLessThan(
    times.reactionS + times.elapsedS,
  );
});

test('the same timed controls give the same time at any block size', () => {
  const [first, ...others] = [48, 37, 128, 4096].map((blockFrames) => {
    const run = stage(rig('v8cross', { blockFrames }))
      .set(Control.LaunchRpm, 3500)
      .set(Control.LaunchHeld, 1)
      .advance(7);
    run.set(Control.Throttle, 1).set(Control.LaunchHeld, 0);
    for (const seconds of [3.5, 2.5, 3.5]) run.advance(seconds).press(Control.ShiftUpPresses);
    return [run.advance(8).read(PassSnap.Phase), run.read(PassSnap.ElapsedS)];
  });
  expect(first[0]).toBe(PassPhase.Finished);
  for (const other of others) expect(other).toEqual(first);
});

test('the ambers come half a second apart, while launch control holds its speed and the car does not move', () => {
  const run = stage(rig('inline4', { blockFrames: 48 }))
    .set(Control.LaunchRpm, 5000)
    .set(Control.LaunchHeld, 1);
  run.advanceUntil(() => run.read(PassSnap.Amber) === 1, 10);
  const gapsS = [2, 3, 0].map((amber) => run.advanceUntil(() => run.read(PassSnap.Amber) === amber, 1));
  expect(gapsS).toEqual([0.5, 0.5, 0.5]);
  expect(run.read(PassSnap.Green)).toBe(1);
  expect(Math.abs(run.mean(Snap.Rpm, 2) / 5000 - 1)).toBeLessThan(0.05);
  expect(run.read(DriveSnap.DistanceM)).toBe(0);
});

test('leaving before green is a foul that still finishes, and the next pass starts clean', () => {
  const run = twoThumbs(rig('inline4'), 'inline4', -0.3);
  expect([run.read(PassSnap.Phase), run.read(PassSnap.Foul)]).toEqual([PassPhase.Finished, 1]);
  expect(run.read(PassSnap.ReactionS)).toBeCloseTo(-0.29, 1);
  const elapsedS = run.read(PassSnap.ElapsedS);
  twoThumbs(run, 'inline4', 0.1);
  expect([run.read(PassSnap.Foul), run.read(PassSnap.Number)]).toEqual([0, 2]);
  expect(Math.abs(run.read(PassSnap.ElapsedS) - elapsedS)).toBeLessThan(0.15);
});

test.each([
  ['a long wait', PassAbort.TimedOut, (run: Rig) => run],
  ['an abort', PassAbort.Asked, (run: Rig) => run.press(Control.AbortPresses)],
  ['going to the background', PassAbort.Paused, (run: Rig) => run.set(Control.Paused, 1)],
  ['STOP', PassAbort.EngineStopped, (run: Rig) => run.press(Control.StartPresses)],
  ['a stall', PassAbort.Stalled, (run: Rig) => run.set(Control.Clutch, 1).advance(1).set(Control.Clutch, 0)],
])('%s ends the pass with no time', (_name, cause, spoil) => {
  const run = stage(rig('inline4', { clutchMode: 'OFF' }));
  until(run, PassPhase.Launch);
  until(spoil(run), PassPhase.Finished);
  expect([run.read(PassSnap.Phase), run.read(PassSnap.Abort)]).toEqual([PassPhase.Aborted, cause]);
});
