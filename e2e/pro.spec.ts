import { expect, test } from './support/test';

test('acceptance 1: offline on a fresh install, five engines are unlocked and nine are locked', async ({
  app,
  page,
  context,
}) => {
  await app.open();
  await context.setOffline(true);
  await page.getByRole('button', { name: /Choose an engine/ }).click();
  await expect(page.getByTestId('lock')).toHaveCount(9);
  await expect(page.getByTestId(/^engine-(?!view)/).filter({ hasNot: page.getByTestId('lock') })).toHaveText([
    /Inline four/,
    /Inline six/,
    /Crossplane V8/,
    /Airliner/,
    /Radial/,
  ]);
});

test('acceptance 8: without Pro, the front position opens the Pro sheet, and stored choices stay locked', async ({
  app,
  page,
}) => {
  await app.open({ listenPos: 'front', selectedEngineId: 'v12' });
  await expect(page.getByRole('button', { name: /^Inline four/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Exhaust' })).toBeChecked();
  await page.getByRole('radio', { name: 'Front' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByRole('alert')).toContainText('no Pro purchase');
  for (const [behaviour, toast] of [
    ['Fail', 'could not complete'],
    ['Stall', 'slow to answer'],
  ]) {
    await page.getByRole('radio', { name: behaviour }).click();
    await page.getByRole('button', { name: 'Buy for $4.99' }).click();
    await expect(page.getByRole('alert')).toContainText(toast);
  }
  expect(await app.stored('entitlement')).toEqual([]);
});

test('acceptance 9: a purchase unlocks everything, also after a relaunch with the store out of reach', async ({
  app,
  page,
}) => {
  await app.open({}, { path: '/garage' });
  await page.getByTestId('engine-v12').click();
  await page.getByRole('button', { name: 'Buy for $4.99' }).click();
  await expect(page.getByRole('button', { name: /^V12\. Choose/ })).toBeVisible();
  await page.addInitScript(
    `Object.defineProperty(navigator, 'onLine', { value: false }); localStorage.removeItem('stand-in-store-account')`,
  );
  await app.relaunch();
  await page.getByRole('radio', { name: 'Front' }).click();
  await expect(page.getByRole('radio', { name: 'Front' })).toBeChecked();
  await page.getByRole('button', { name: /Choose an engine/ }).click();
  await expect(page.getByTestId(/^engine-(?!view)/)).toHaveCount(14);
  await expect(page.getByTestId('lock')).toHaveCount(0);
  expect(await app.stored('entitlement')).toMatchObject([{ pro: true, source: 'purchase' }]);
});

for (const [owned, source] of [
  ['purchased', 'restore'],
  ['family', 'family'],
]) {
  test(`on a clean install a ${owned} account gets Pro by ${source}, and loses it on a refund`, async ({
    app,
    page,
  }) => {
    await app.open({}, { path: '/settings' });
    await page.evaluate(`localStorage.setItem('stand-in-store-account', '{"data":"${owned}"}')`);
    await page.getByRole('button', { name: 'Restore purchases' }).click();
    await expect
      .poll(() => app.stored('entitlement'))
      .toEqual([{ pro: true, source, verifiedAt: expect.stringMatching(/^20\d\d-/) }]);
    await page.evaluate(`localStorage.removeItem('stand-in-store-account')`);
    await app.relaunch();
    await expect.poll(() => app.stored('entitlement')).toMatchObject([{ pro: false }]);
  });
}
