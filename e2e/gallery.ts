// Writes a picture of every screen, engine, cluster and panel into gallery/. Name parts to make only those.
import { chromium } from '@playwright/test';

import { serveWebApp } from '@/api/server/web-app';
import { ENGINE_IDS } from '@/core/catalog/ids';
import { CLUSTER_IDS, LANGUAGES } from '@/core/settings/settings';
import { Snap } from '@/core/sim/blocks/snapshot/common';
import { PistonSnap } from '@/core/sim/blocks/snapshot/piston';
import { TurbofanSnap } from '@/core/sim/blocks/snapshot/turbofan';

import { App, PANELS, PRO } from './support/app';
import { contextOptions, launchOptions, SIZES } from './support/browser';
import { storedRun } from './support/runs';
import { enterStrip, makePass } from './support/strip';

/** A healthy engine never passes a limit, so these readings are forced on the panels. */
const PAST_LIMITS = {
  airliner: {
    [TurbofanSnap.N1Pct]: 106,
    [Snap.EgtC]: 975,
    [Snap.OilC]: 146,
    [TurbofanSnap.VibrationUnits]: 4.3,
  },
  fighter: { [TurbofanSnap.N2Pct]: 99, [Snap.EgtC]: 1150 },
  radial9: { [Snap.Rpm]: 2500, [PistonSnap.ManifoldKpa]: 135, [PistonSnap.CoolantC]: 290, [Snap.OilC]: 99 },
};

/** Software WebGL is slow, so a change needs frames, and not only time, to reach the screen. */
async function settle({ page }: App) {
  await page.waitForTimeout(300);
  for (let frame = 0; frame < 5; frame++) await page.evaluate('new Promise(requestAnimationFrame)');
}

async function shoot(app: App, name: string, lightings = ['day']) {
  const { page } = app;
  for (const [size, viewport] of Object.entries(SIZES)) {
    await page.setViewportSize(viewport);
    for (const lighting of lightings) {
      await page.emulateMedia({ colorScheme: lighting === 'day' ? 'light' : 'dark' });
      await settle(app);
      await page.screenshot({
        path: `gallery/${size}/${name}${lightings.length > 1 ? `-${lighting}` : ''}.png`,
      });
    }
  }
  await page.setViewportSize(SIZES.phone);
  await settle(app);
}

const inEachLanguage = <Item>(items: readonly Item[]) =>
  LANGUAGES.flatMap((language) => items.map((item, i) => [item, language, i] as const));

const PARTS: Record<string, (app: App) => Promise<void>> = {
  async engines(app) {
    for (const [id, language] of inEachLanguage(ENGINE_IDS)) {
      await app.open({ selectedEngineId: id, language }, { records: PRO });
      await shoot(app, `engine-${id}-${language}`);
    }
  },
  async clusters(app) {
    for (const [clusterId, language, i] of inEachLanguage(CLUSTER_IDS)) {
      await app.open({
        clusterId,
        level: i % 2 === 0 ? 'Driver' : 'Lab',
        language,
        driveSide: i === 2 ? 'RHD' : 'LHD',
      });
      await app.startEngine();
      await shoot(app, `cluster-${clusterId}-${language}`, ['day', 'night']);
    }
  },
  async panels(app) {
    for (const [id, fighterPanel] of PANELS) {
      const state = (name: string) => shoot(app, `panel-${fighterPanel ?? id}-${name}`, ['day', 'night']);
      await app.open({ selectedEngineId: id, fighterPanel }, { records: PRO });
      await state('1-stopped');
      await app.tap(app.page.getByTestId('start'));
      await app.wait(id === 'radial9' ? 4 : 18);
      await state('2-starting');
      await app.until(Snap.Phase, '=== 3', 90);
      await state('3-idle');
      await app.push('throttle', 0.9);
      await app.wait(9);
      if (fighterPanel === 'glass')
        await app.page.getByRole('button', { name: 'Engine graphic page' }).click();
      await state('4-full');
      await app.page.evaluate(`probe.forced = ${JSON.stringify(PAST_LIMITS[id])}`);
      await app.wait(7);
      if (fighterPanel === 'glass') await app.page.getByRole('button', { name: 'Trend page' }).click();
      await state('5-past-a-limit');
    }
  },
  async levels(app) {
    for (const [[id, instrument], language] of inEachLanguage([
      ['airliner', 'n1'],
      ['fighter', 'ftit'],
      ['radial9', 'engineGauge'],
    ] as const)) {
      const level = language === 'en' ? 'Lab' : 'Engineer';
      await app.open({ selectedEngineId: id, language, level }, { records: PRO });
      await app.tap(app.page.getByTestId('start'));
      await app.page.getByTestId('skip').click();
      await app.until(Snap.Phase, '=== 3');
      await app.push('throttle', 0.9);
      await app.wait(9);
      await shoot(app, `level-${id}-${language}`);
      await app.page.getByTestId(instrument).click();
      await shoot(app, `level-${id}-enlarged-${language}`);
    }
  },
  async screens(app) {
    const { page } = app;
    for (const language of LANGUAGES) {
      await app.open(
        { language, units: language === 'en' ? 'imperial' : 'metric' },
        { records: { ...storedRun(), ...storedRun({ foul: true, reactionS: -0.1 }) } },
      );
      await page.getByRole('radio').nth(2).click();
      await shoot(app, `screen-pro-${language}`);
      for (const path of ['garage', 'look', 'settings', 'leaderboard', 'slips']) {
        await app.relaunch(`/${path}`);
        await shoot(app, `screen-${path}-${language}`);
      }
    }
  },
  async focus(app) {
    for (const [id, language] of inEachLanguage(['v8cross', 'fighter'] as const)) {
      await app.open({ selectedEngineId: id, language }, { path: '/focus', records: PRO });
      await app.tap(app.page.getByTestId('start').last());
      if (id === 'fighter') await app.page.getByTestId('skip').last().click();
      await app.until(Snap.Phase, '=== 3');
      const sliders = app.page.getByRole('slider').filter({ visible: true });
      if (id !== 'fighter') await app.tap(sliders.last());
      await app.touch(0, await app.pointOf(sliders.first(), 0.98));
      await app.lift(0);
      await app.wait(id === 'fighter' ? 9 : 1);
      for (const tab of [0, 1, 2]) {
        await app.page.getByRole('radio').filter({ visible: true }).nth(tab).click();
        await shoot(app, `focus-${id}-${tab + 1}-${language}`);
      }
    }
  },
  async strip(app) {
    for (const [[size, viewport], language, i] of inEachLanguage(Object.entries(SIZES))) {
      const snap = async (name: string) =>
        void (await app.page.screenshot({ path: `gallery/${size}/strip-${name}-${language}.png` }));
      await app.page.setViewportSize(viewport);
      await app.open({ language, clusterId: CLUSTER_IDS[i], lighting: 'night' });
      await app.page.getByRole('button', { name: /^(Drag Strip|드래그 스트립)$/ }).click();
      await settle(app);
      await snap('1-set-up');
      await app.relaunch();
      await enterStrip(app);
      await makePass(app, { at: (moment) => snap(moment === 'tree' ? '2-tree' : '3-shift') });
      await settle(app);
      await snap('4-slip');
    }
  },
};

async function main() {
  const baseURL = await serveWebApp('build/web-test', 0);
  const browser = await chromium.launch(launchOptions);
  for (const name of process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PARTS)) {
    const context = await browser.newContext({ ...contextOptions, baseURL });
    const app = new App(await context.newPage());
    await PARTS[name](app);
    console.log(name, ...new Set(app.problems));
    await context.close();
  }
  await browser.close();
  process.exit();
}

void main();
