import { eventsSince } from '@/core/run/events';
import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';
import { DriveSnap } from '@/core/sim/blocks/snapshot/drive';
import { EventKind } from '@/core/sim/blocks/snapshot/events';

import type { App } from './support/app';
import { SIZES } from './support/browser';
import { expect, test } from './support/test';

const gate = (app: App, gear: number) =>
  app.pointOf(
    app.page.getByTestId('shifter'),
    0.23 + 0.27 * Math.floor((gear - 1) / 2),
    gear % 2 === 1 ? 0.22 : 0.78,
  );
const pedal = (app: App, name: string, travel: number) =>
  app.pointOf(app.page.getByTestId(name), 0.5, 0.99 - 0.72 * travel);

/** One thumb holds the clutch down while the other takes the lever into a gear. */
async function clutchInto(app: App, gear: number) {
  await app.touch(0, await pedal(app, 'clutch', 1.1));
  await app.touch(1, await app.pointOf(app.page.getByTestId('shifter')));
  await app.slide(1, await gate(app, gear));
  await app.until(DriveSnap.Gear, `=== ${gear}`);
  await app.lift(1);
}

async function pullAway(app: App) {
  await clutchInto(app, 1);
  await app.touch(1, await pedal(app, 'throttle', 0.4));
  for (let travel = 0.7; travel > 0.15; travel -= 0.05) {
    await app.touch(0, await pedal(app, 'clutch', travel));
    await app.wait(0.15);
  }
  await app.lift(0);
  await app.until(DriveSnap.SpeedKmh, '> 25');
  await app.lift(1);
}

test('acceptance 3: a clutchless shift from second to third grinds, stays in neutral and pulses', async ({
  app,
  page,
}) => {
  await app.open({ clutchMode: 'OFF' });
  await app.startEngine();
  await pullAway(app);
  await clutchInto(app, 2);
  await app.lift(0);
  await app.touch(1, await gate(app, 2));
  await app.slide(1, await gate(app, 3));
  await app.until(DriveSnap.Grinds, '=== 1');
  await app.lift(1);
  await expect(page.getByRole('alert')).toContainText('Hold the clutch');
  expect(await app.read(DriveSnap.Gear)).toBe(0);
  const grind = eventsSince(Float64Array.from(await page.evaluate<number[]>('[...probe.snapshot]')), 0).find(
    ({ kind }) => kind === EventKind.Grind,
  )!;
  const [pulse] = await page.evaluate<{ heardS: number }[]>(
    'probe.vibrations.filter(({ pattern }) => pattern.length > 1)',
  );
  expect(pulse.heardS).toBeGreaterThan(grind.timeS - 0.02);
});

test('acceptance 4: with auto clutch OFF, a dumped clutch stalls the engine', async ({ app, page }) => {
  await app.open({ clutchMode: 'OFF' });
  await app.startEngine();
  await app.wait(2);
  await clutchInto(app, 1);
  await app.lift(0);
  await app.until(Snap.Stalled, '=== 1');
  await expect(page.getByRole('alert')).toContainText('Stalled');
});

test('acceptance 5: with GUARD, the same does not stall', async ({ app }) => {
  await app.open({ clutchMode: 'GUARD', hapticsOn: false });
  await app.startEngine();
  await app.wait(2);
  await clutchInto(app, 1);
  await app.lift(0);
  await app.wait(3);
  expect([await app.read(Snap.Stalled), await app.read(Snap.Phase)]).toEqual([0, RunPhase.Running]);
  expect(await app.page.evaluate('probe.vibrations')).toEqual([]);
});

test('rotating does not interrupt the run, and two thumbs still pull away and shift', async ({
  app,
  page,
}) => {
  await app.open({ clutchMode: 'OFF', driveSide: 'RHD' });
  await app.startEngine();
  await page.setViewportSize(SIZES.phoneLandscape);
  await app.wait(1);
  await pullAway(app);
  await clutchInto(app, 2);
  expect(await app.read(DriveSnap.Grinds)).toBe(0);
});

test('the DCT takes drive from its button and gears from its paddles, with the throttle held', async ({
  app,
  page,
}) => {
  await app.open({ gearboxes: { inline4: 'dct7' } });
  await app.startEngine();
  await app.tap(page.getByTestId('drive'));
  await app.touch(0, await pedal(app, 'throttle', 0.7));
  await app.until(DriveSnap.SpeedKmh, '> 30');
  await app.tap(page.getByTestId('shift-up'));
  await app.until(DriveSnap.Gear, '=== 2');
  await app.tap(page.getByTestId('mode'));
  await expect(page.getByTestId('mode')).toHaveText('ECO');
  expect(await app.read(Snap.Throttle)).toBeGreaterThan(0.6);
});
