import { RunPhase, Snap } from '@/core/sim/blocks/snapshot/common';

import { PRO } from './support/app';
import { expect, test } from './support/test';

test('acceptance 2: START cranks the inline four, which idles, revs and then stops', async ({
  app,
  page,
}) => {
  await app.open();
  await expect.poll(() => page.evaluate('probe.context.state')).toBe('suspended');
  await app.tap(page.getByTestId('start'));
  await app.until(Snap.Phase, `=== ${RunPhase.Running}`);
  await app.wait(3);
  expect(Math.abs((await app.read(Snap.Rpm)) - 800)).toBeLessThan(80);
  expect(await app.levelDb()).toBeGreaterThan(-45);

  const commits = await page.evaluate('probe.commits');
  const picture = await page.getByTestId('engine-view').screenshot();
  await app.wait(1);
  expect((await page.getByTestId('engine-view').screenshot()).equals(picture)).toBe(false);
  expect(await page.evaluate('probe.commits')).toBe(commits);

  await app.touch(0, await app.pointOf(page.getByTestId('throttle'), 0.5, 0.1));
  await app.until(Snap.Rpm, '> 8000');
  await expect(page.getByTestId('cluster')).toHaveText(/^[89]\d{3} rpm/);
  await app.cancelTouches();
  await app.until(Snap.Throttle, '=== 0');

  await app.tap(page.getByTestId('start'));
  await app.until(Snap.Phase, `=== ${RunPhase.Stopped}`);
  await expect.poll(() => page.evaluate('probe.context.state')).toBe('suspended');
});

test('the engine and the language are remembered, and the keyboard drives', async ({ app, page }) => {
  await app.open({}, { records: PRO });
  await page.getByRole('button', { name: /Choose an engine/ }).click();
  await page.getByTestId('engine-v16').click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '한국어' }).click();
  await app.relaunch();
  await expect(page.getByRole('button', { name: 'V16. 엔진 선택' })).toBeVisible();
  await page.keyboard.press('s');
  await app.until(Snap.Phase, `=== ${RunPhase.Running}`);
  await page.keyboard.down('ArrowUp');
  await app.until(Snap.Rpm, '> 8500');
});

test('when the kernel cannot be fetched, the app says so, and trying again recovers', async ({
  app,
  page,
}) => {
  await app.open();
  await page.route('**/kernel.wasm', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await expect(page.getByRole('dialog')).toContainText('Sound could not start');
  await page.unroute('**/kernel.wasm');
  await page.getByRole('button', { name: 'Try again' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await app.startEngine();
  expect(await app.levelDb()).toBeGreaterThan(-45);
});
