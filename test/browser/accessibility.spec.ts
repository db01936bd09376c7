import { AxeBuilder } from '@axe-core/playwright';
import { DARK_COLORS } from '@fullchair/domain';
import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import pMap from 'p-map';
import {
  getDemoContextOptions,
  listDemoScreens,
  openDemoScreen,
  seedDemoAtFixedTime,
} from './support/demo-screens';
import type { DemoScreen } from './support/demo-screens';
import { startWebServer } from './support/web-server';

const CONCURRENCY = 3;

async function findSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function createAxe(page: Page) {
  return new AxeBuilder({ page }).options({ reporter: 'no-passes', selectors: false });
}

async function switchToDarkTheme(page: Page) {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.locator(`[style*="${DARK_COLORS.page}"]`).first().waitFor({ state: 'attached' });
}

test.use({ screenshot: 'off' });

test('axe finds no serious or critical violation on any screen, in either theme', async ({
  browser,
}) => {
  test.setTimeout(900_000);
  const server = await startWebServer();

  async function auditScreen(screen: DemoScreen) {
    await server.query('delete from rate_limits');
    const page = await browser.newPage(getDemoContextOptions(server.origin, screen));
    await openDemoScreen(page, screen);
    expect.soft(await findSeriousViolations(createAxe(page)), screen.name).toEqual([]);

    await switchToDarkTheme(page);
    const darkViolations = await findSeriousViolations(createAxe(page).withRules('color-contrast'));
    expect.soft(darkViolations, `${screen.name}, dark theme`).toEqual([]);
    await page.close();
  }

  try {
    await seedDemoAtFixedTime(server);
    await pMap(await listDemoScreens(server), auditScreen, { concurrency: CONCURRENCY });
  } finally {
    await server.close();
  }
});
