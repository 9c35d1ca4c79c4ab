import { PassPhase, PassSnap } from '@/core/sim/blocks/snapshot/pass';

import { storedRun } from './support/runs';
import { enterStrip, makePass } from './support/strip';
import { expect, test } from './support/test';

test('acceptance 6: leaving before green is a foul, and the best time is unchanged', async ({
  app,
  page,
}) => {
  await app.open({}, { records: storedRun({ elapsedS: 19 }) });
  await enterStrip(app);
  expect(await makePass(app, { goAtS: -1.2 })).toMatch(
    /FOUL\. LOST ON A RED LIGHT.*1>2 \d+ 8900 (EARLY|GOOD|LATE)/,
  );
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as an image' }).click();
  expect((await download).suggestedFilename()).toMatch(/^time-slip-.*\.png$/);
  await page.getByRole('button', { name: 'Time Slips' }).click();
  await expect(page.getByTestId('run')).toHaveText([/FOUL/, /19\.000 s\s+PERSONAL BEST/]);
});

test('acceptance 7: of two valid runs the ghost is the faster, until that is deleted', async ({
  app,
  page,
}) => {
  const timeOf = (slip: string, lane: number) => /E\.T\. (\d+\.\d+) (\d+\.\d+|--)/.exec(slip)![lane];
  const again = async (shiftRpm: number) => {
    await page.getByRole('button', { name: 'Again' }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
    return makePass(app, { staged: true, shiftRpm });
  };
  await app.open({ opponent: 'ghost', dragEvent: '0-100' });
  await enterStrip(app);
  const [fast, slow] = [await makePass(app), await again(5000)].map((slip) => timeOf(slip, 1));
  expect(Number(fast)).toBeLessThan(Number(slow));
  expect(timeOf(await again(3500), 2)).toBe(fast);

  await page.getByRole('button', { name: 'Time Slips' }).click();
  await page
    .getByTestId('run')
    .filter({ hasText: fast })
    .getByRole('button', { name: 'Delete this run' })
    .click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByTestId('run').filter({ hasText: 'PERSONAL BEST' })).toContainText(slow);
  expect(await app.stored('ghost/')).toHaveLength(2);
});

test('a change of engine during a pass saves nothing', async ({ app, page }) => {
  await app.open();
  await enterStrip(app);
  await app.tap(page.getByTestId('launch'));
  await app.until(PassSnap.Phase, `=== ${PassPhase.Tree}`);
  await page.getByRole('button', { name: /Choose an engine/ }).click();
  await page.getByTestId('engine-inline6').click();
  await expect(page.getByTestId('launch')).toContainText('STAGE');
  expect([await app.read(PassSnap.Number), await app.stored('run/')]).toEqual([0, []]);
});

test('2,000 runs fit, a damaged one is set aside, and a failed write keeps the slip on screen', async ({
  app,
  page,
}) => {
  const records = Object.assign(
    { 'run/broken': { elapsedS: 'x' } },
    ...Array.from({ length: 2000 }, () => storedRun()),
  );
  await app.open({ dragEvent: '0-100' }, { records });
  expect([(await app.stored('run/')).length, await app.stored('damaged/')]).toEqual([
    2000,
    [{ elapsedS: 'x' }],
  ]);
  await enterStrip(app);
  await page.evaluate(
    `for (let size = 1 << 20, i = 0; size > 8; ) try { localStorage.setItem('filler' + i++, 'x'.repeat(size)); } catch { size >>= 1; }`,
  );
  expect(await makePass(app)).toContain('E.T.');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
});
