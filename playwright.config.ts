import { defineConfig } from '@playwright/test';

import { APP_PORT, contextOptions, launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  // The engine runs on the real audio clock and WebGL is drawn in software, so tests take turns.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...contextOptions, launchOptions },
  webServer: [
    {
      command: `tsx e2e/support/serve.mts ${APP_PORT}`,
      port: APP_PORT,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: 'tsx scripts/dev/server.mts',
      port: 8791,
      env: { DATABASE_FILE: ':memory:', DATABASE_URL: '', PORT: '8791' },
      reuseExistingServer: !process.env.CI,
    },
  ],
});
