import { PNG } from 'pngjs';

import { Snap } from '@/core/sim/blocks/snapshot/common';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import { PRO } from './support/app';
import { expect, test } from './support/test';

test('acceptance 11: past the gate the afterburner lights, and the studio brightens', async ({
  app,
  page,
}) => {
  const brightness = async () => {
    const { data } = PNG.sync.read(await page.getByTestId('engine-view').screenshot());
    return data.reduce((sum, level, i) => sum + (i % 4 < 3 ? level : 0), 0) / data.length;
  };
  await app.open({ selectedEngineId: 'fighter' }, { records: PRO });
  await app.startEngine({ skip: true });
  await app.push('throttle', 0.49);
  await app.wait(7);
  expect([await app.read(Snap.Throttle), await app.read(TurbofanSnap.AbLit)]).toEqual([1, 0]);
  const dry = await brightness();
  await app.push('throttle', 0.4);
  await app.until(TurbofanSnap.AbHeat, '> 0.95');
  await expect.poll(brightness).toBeGreaterThan(1.5 * dry);

  const commits = await page.evaluate('probe.commits');
  await app.wait(2);
  expect(await page.evaluate('probe.commits')).toBe(commits);
});

test("the fighter's choice of panel is remembered, its keys work, and a tap explains an instrument", async ({
  app,
  page,
}) => {
  await app.open({ selectedEngineId: 'fighter' }, { records: PRO });
  await page.getByRole('button', { name: /FTIT, turbine temperature\s*15 °C/ }).click();
  await expect(page.getByText('The amber mark is the start limit')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Switch to the multifunction display' }).click();
  await app.relaunch();
  await page.waitForTimeout(1500);
  const data = await page.getByTestId('display').screenshot();
  await page.getByRole('button', { name: 'Trend page' }).click();
  await expect.poll(async () => (await page.getByTestId('display').screenshot()).equals(data)).toBe(false);
});

test('a radial that will not start names the control, and the strip says why it is not for aircraft', async ({
  app,
  page,
}) => {
  await app.open({ selectedEngineId: 'radial9' });
  await app.push('mixture', -0.7);
  await app.tap(page.getByTestId('start'));
  await page.getByTestId('skip').click();
  await expect(page.getByRole('alert')).toContainText('mixture lever is at cut-off');
  await page.getByRole('button', { name: 'Drag Strip' }).click();
  await expect(page.getByText('an aircraft engine has neither')).toBeVisible();
});
