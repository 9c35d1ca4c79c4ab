import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';

import type { App } from './app';

export async function enterStrip({ page }: App) {
  await page.getByRole('button', { name: /^(Drag Strip|드래그 스트립)$/ }).click();
  await page.getByRole('button', { name: /To the strip|스트립으로/ }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** A whole pass with two thumbs. `at` is called on the tree, and after each shift. */
export async function makePass(
  app: App,
  { goAtS = 0, shiftRpm = 8400, staged = false, at = async (_moment: string) => {} } = {},
) {
  const button = await app.pointOf(app.page.getByTestId('launch'));
  const throttle = await app.pointOf(app.page.getByTestId('throttle'), 0.5, 0.1);
  const tap = () => app.touch(1, button).then(() => app.lift(1));
  if (!staged) await tap();
  await app.page.getByRole('button', { name: /^(LAUNCH|런치)$/ }).waitFor();
  await app.touch(1, button);
  await app.touch(0, throttle);
  await app.until(PassSnap.Amber, '> 0');
  await at('tree');
  await app.until(PassSnap.SinceGreenS, `> ${goAtS}`);
  await app.lift(1);
  await app.wait(1);
  const finished = `probe.snapshot[${PassSnap.Phase}] > ${PassPhase.Run}`;
  for (;;) {
    await app.until(Snap.Rpm, `> ${shiftRpm} || ${finished}`);
    if (await app.page.evaluate(finished)) break;
    await tap();
    await app.wait(0.5);
    await at('shift');
  }
  await app.lift(0);
  return (await app.page.getByTestId('slip').getAttribute('aria-label'))!;
}
