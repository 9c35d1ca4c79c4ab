import { inFirst, inSecond, MANUALS, pullAway } from '@test/driving';

import { eventsSince } from '@/core/run/events';

import { Control } from '../blocks/controls';
import { RunPhase, Snap } from '../blocks/snapshot/common';
import { DriveSnap } from '../blocks/snapshot/drive';
import { EventKind } from '../blocks/snapshot/events';

const MODES = [
  ['OFF', { stalls: true, grinds: true }],
  ['LAUNCH', { stalls: false, grinds: true }],
  ['SHIFT', { stalls: true, grinds: false }],
  ['GUARD', { stalls: false, grinds: false }],
] as const;

describe.each(MANUALS)('%s with %s', (id, gearbox) => {
  test.each(MODES)('acceptance 4 and 5: a dumped clutch in %s: %j', (clutchMode, { stalls }) => {
    const run = inFirst(id, { gearbox, clutchMode }).set(Control.Clutch, 0).advance(3);
    expect(run.read(Snap.Stalled)).toBe(Number(stalls));
    expect(run.read(Snap.EngineOn)).toBe(Number(!stalls));
  });

  test.each(MODES)('acceptance 3: a clutchless shift in %s: %j', (clutchMode, { grinds }) => {
    const run = inSecond(inFirst(id, { gearbox, clutchMode }));
    expect(run.read(DriveSnap.Gear)).toBe(2);
    run.selectGear(3).advance(0.5);
    expect(run.read(DriveSnap.Gear)).toBe(grinds ? 0 : 3);
    expect(run.read(DriveSnap.Grinds)).toBe(Number(grinds));
    expect(eventsSince(run.snapshot, 0).some(({ kind }) => kind === EventKind.Grind)).toBe(grinds);
  });

  test('a careful driver pulls away, and the clutch then neither slips nor heats', () => {
    const run = pullAway(inFirst(id, { gearbox, clutchMode: 'OFF' })).advance(0.5);
    const heatJ = run.read(DriveSnap.ClutchHeatJ);
    run.set(Control.Throttle, 0.5).advance(1, () => expect(run.read(DriveSnap.ClutchSlipRpm)).toBe(0));
    expect(run.read(DriveSnap.SpeedKmh)).toBeGreaterThan(8);
    expect(run.read(DriveSnap.ClutchHeatJ)).toBe(heatJ);
  });

  test('START restarts a stall in gear', () => {
    const run = inFirst(id, { gearbox, clutchMode: 'OFF' }).set(Control.Clutch, 0).advance(3);
    expect(run.start().advance(4).read(Snap.Phase)).toBe(RunPhase.Running);
  });

  test('GUARD lets the car be braked to rest in gear, where it does not creep', () => {
    const run = inSecond(inFirst(id, { gearbox })).set(Control.Throttle, 0).set(Control.Brake, 1).advance(4);
    const distanceM = run.read(DriveSnap.DistanceM);
    expect(run.advance(2).read(DriveSnap.DistanceM)).toBe(distanceM);
    expect(run.read(Snap.Phase)).toBe(RunPhase.Running);
  });
});

test.each([
  ['GUARD', 3],
  ['SHIFT', 1],
] as const)('asked for first at 110 km/h, %s ends in gear %i', (clutchMode, gear) => {
  const run = inSecond(inFirst('inline4', { clutchMode })).set(Control.Throttle, 1);
  run.advanceUntil(() => run.read(Snap.Rpm) > 8000, 20);
  run.selectGear(3).advanceUntil(() => run.read(DriveSnap.SpeedKmh) > 110, 20);
  expect(run.selectGear(1).advance(0.5).read(DriveSnap.Gear)).toBe(gear);
});

test('a stalled car comes to rest, so that the sound can sleep', () => {
  expect(inFirst('inline4', { clutchMode: 'OFF' }).set(Control.Clutch, 0).advance(10).read(Snap.AtRest)).toBe(
    1,
  );
});
