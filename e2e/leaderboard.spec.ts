import { storedRun } from './support/runs';
import { expect, test } from './support/test';

test('acceptance 12: a run posted offline is pending, through a relaunch, and posted on reconnecting', async ({
  app,
  page,
  context,
}) => {
  await app.open({}, { path: '/slips', records: storedRun({ elapsedS: 14.321 }) });
  await page.getByText('14.321 s').click();
  await expect(page.getByTestId('post')).toBeDisabled();
  const opening = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const provider = await opening;
  await provider.getByLabel('Any name').fill('driver');
  await provider.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByTestId('post')).toBeEnabled();

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Post when online' }).click();
  await expect(page.getByTestId('post')).toHaveText('Pending');
  // The app's own files have to be fetched again, so for the relaunch only the server stays out of reach.
  await context.route('**/runs', (route) => route.abort());
  await context.setOffline(false);
  await app.relaunch('/slips');
  await context.setOffline(true);
  await context.unroute('**/runs');
  await expect(page.getByTestId('run')).toContainText('Pending');

  await context.setOffline(false);
  await expect(page.getByTestId('run')).toContainText('Posted');
  await page.getByText('14.321 s').click();
  await page.getByRole('button', { name: 'Leaderboard' }).click();
  await expect(page.getByTestId('entry')).toHaveText([/\(you\)6-speed manual.*14\.321/]);
});
