import { Snap } from '@/core/sim/blocks/snapshot/common';

import { expect, test } from './support/test';

test('STROBE freezes the picture while the engine runs on, and leaving Focus lets the engine go', async ({
  app,
  page,
}) => {
  await app.open();
  await app.startEngine();
  await page.getByRole('button', { name: 'Focus' }).click();
  await app.tap(page.getByRole('slider', { name: 'Hold speed' }));
  await app.until(Snap.Rpm, '> 4700');
  await page.getByRole('radio', { name: 'STROBE' }).click();
  await page.getByRole('switch', { name: 'Freeze' }).click();
  await app.tap(page.getByRole('slider', { name: 'Phase' }));
  await app.wait(4);
  const picture = await page.getByTestId('focus-view').screenshot();
  await app.wait(0.3);
  expect((await page.getByTestId('focus-view').screenshot()).equals(picture)).toBe(true);
  expect(await app.levelDb()).toBeGreaterThan(-45);
  await page.getByRole('button', { name: 'Back' }).click();
  await app.until(Snap.Rpm, '< 1200');
});

for (const selectedEngineId of ['inline6', 'airliner'] as const) {
  test(`each look option changes the ${selectedEngineId}, and is saved`, async ({ app, page }) => {
    await app.open({ selectedEngineId }, { path: '/look' });
    for (const name of ['Green', 'Sculpted', 'Filter', 'Titanium']) {
      await page.waitForTimeout(500);
      const before = await page.getByTestId('look-view').screenshot();
      await page.getByRole('radio', { name }).click();
      await expect
        .poll(async () => (await page.getByTestId('look-view').screenshot()).equals(before))
        .toBe(false);
    }
    expect(await app.stored('look/')).toEqual([
      {
        engineId: selectedEngineId,
        coverColor: 'green',
        coverShape: 'twin',
        intake: 'filter',
        headerAlloy: 'titanium',
      },
    ]);
  });
}
