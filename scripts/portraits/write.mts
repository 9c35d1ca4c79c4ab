// Photographs each engine's 3D model for the Garage.
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';
import { build } from 'esbuild';

import { loadRigFactory } from '@/api/engine/node';
import { ENGINES } from '@/core/catalog/engines';
import { ENGINE_IDS } from '@/core/catalog/ids';

import { launchOptions } from '../../e2e/support/browser';

declare const studio: typeof import('./page');

const createRig = loadRigFactory('build/kernel.wasm');
const { outputFiles } = await build({
  entryPoints: ['scripts/portraits/page.ts'],
  globalName: 'studio',
  bundle: true,
  write: false,
});
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();
await page.addScriptTag({ content: outputFiles[0].text });
for (const id of ENGINE_IDS) {
  const snapshot = createRig({ engine: ENGINES[id] }).advance(0.1).snapshot.slice();
  const url = await page.evaluate((sitter) => studio.portrait(sitter.id, sitter.snapshot), { id, snapshot });
  await writeFile(`assets/portraits/${id}.webp`, await (await fetch(url)).bytes());
}
await browser.close();
