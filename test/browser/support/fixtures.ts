import { test as base, expect } from '@playwright/test';
import type { BrowserContextOptions } from '@playwright/test';
import { THE_WEEK_BEFORE } from '../../support/people';
import { AppPage } from './app-page';
import { buildStorageState } from './chromium';
import { startWebServer } from './web-server';
import type { WebServer } from './web-server';

interface TestFixtures {
  /** A server with its own empty database, a running worker and a frozen clock. */
  world: WebServer;
  /** Opens `path` in a new browser context, signed in as `user`, or as a guest for null. */
  openApp(
    user: { token: string } | null,
    path: string,
    options?: BrowserContextOptions,
  ): Promise<AppPage>;
}

export const test = base.extend<TestFixtures>({
  async world({}, use) {
    const world = await startWebServer();
    world.setClock(THE_WEEK_BEFORE);
    await world.server.startWorker();
    await use(world);
    await world.close();
  },

  async openApp({ browser, world }, use) {
    const apps: AppPage[] = [];
    const pageErrors: Error[] = [];
    await use(async (user, path, options) => {
      const storageState = buildStorageState(world.origin, user?.token);
      const context = await browser.newContext({ baseURL: world.origin, storageState, ...options });
      const app = new AppPage(await context.newPage());
      apps.push(app);
      app.page.on('pageerror', (error) => pageErrors.push(error));
      await app.page.goto(path);
      return app;
    });
    for (const { page } of apps) await page.context().close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
