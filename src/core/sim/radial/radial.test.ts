import { rig } from '@test/rig';

import { Control, Magnetos } from '../blocks/controls';
import { Snap } from '../blocks/snapshot/common';

const started = () =>
  rig('radial9')
    .set(Control.Mixture, 1)
    .set(Control.Prop, 1)
    .set(Control.Magnetos, Magnetos.Both)
    .press(Control.StartPresses)
    .advance(10);

test('the radial starts, idles, and stops at idle cut-off', () => {
  const run = started();
  const idleRpm = run.mean(Snap.Rpm, 2);
  expect(idleRpm).toBeGreaterThan(450);
  expect(idleRpm).toBeLessThan(600);
  expect(run.set(Control.Mixture, 0).advance(15).read(Snap.Rpm)).toBeLessThan(1);
});

test('the governor holds 1,850 rpm as the throttle opens', () => {
  const run = started().set(Control.Prop, 450 / 850);
  for (const throttle of [0.7, 1]) {
    run.set(Control.Throttle, throttle).advance(8);
    expect(Math.abs(run.mean(Snap.Rpm, 1) - 1850)).toBeLessThan(15);
  }
});
