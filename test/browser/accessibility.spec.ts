import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import {
  getDemoContextOptions,
  listDemoScreens,
  openDemoScreen,
  seedDemoAtFixedTime,
} from './support/demo-screens';
import { startWebServer } from './support/web-server';

async function findSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

test('axe finds no serious or critical violation on any screen, in either theme', async ({
  browser,
}) => {
  test.setTimeout(600_000);
  const server = await startWebServer();
  try {
    await seedDemoAtFixedTime(server);
    for (const screen of await listDemoScreens(server)) {
      const context = await browser.newContext(getDemoContextOptions(server.origin, screen));
      const page = await context.newPage();
      await openDemoScreen(page, screen);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        expect
          .soft(await findSeriousViolations(page), `${screen.name}, ${colorScheme}`)
          .toEqual([]);
      }
      await context.close();
    }
  } finally {
    await server.close();
  }
});
