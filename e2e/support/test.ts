import { test as base, expect } from '@playwright/test';

import { App } from './app';

export { expect };

/** Every test also fails on an uncaught error or a request to another host. */
export const test = base.extend<{ app: App }>({
  app: async ({ page }, run) => {
    const app = new App(page);
    await run(app);
    expect(app.problems).toEqual([]);
  },
});
