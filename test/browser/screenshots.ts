import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';
import pMap from 'p-map';
import { newBusiness, newClient } from '../support/people';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT } from './support/chromium';
import {
  getDemoContextOptions,
  listDemoScreens,
  openDemoScreen,
  seedDemoAtFixedTime,
} from './support/demo-screens';
import type { DemoScreen } from './support/demo-screens';
import { startWebServer } from './support/web-server';

const OUTPUT_DIRECTORY = 'screenshots';
const CONCURRENCY = 4;
const SCREEN_DATA_URL = /\/api\/(?!me$)/;
const UUID_PATTERN = /[0-9a-f]{8}-/;

interface Variant {
  viewport?: { width: number; height: number };
  colorScheme?: 'dark';
  prepareScreens?(screens: DemoScreen[]): Promise<DemoScreen[]>;
  open?(page: Page, screen: DemoScreen): Promise<unknown>;
}

const VARIANTS: Record<string, Variant> = {
  phone: {},
  narrow: { viewport: { width: 320, height: 640 } },
  wide: { viewport: { width: 1280, height: 800 } },
  dark: { colorScheme: 'dark' },
  empty: { prepareScreens: switchToEmptyAccounts },
  loading: { open: openWithPendingRequests },
  failed: { open: openWithFailedRequests },
  offline: { open: openThenDisconnect },
  'large-text': { open: openWithLargeText },
  // Last, because it modifies the seeded data.
  'long-names': { prepareScreens: lengthenNames },
};

async function switchToEmptyAccounts(screens: DemoScreen[]) {
  const [client, pro] = [await newClient(server), await newBusiness(server, { payouts: false })];
  const replacementTokens = new Map([
    [screens.find(({ name }) => name === 'bookings')?.token, client.token],
    [screens.find(({ name }) => name === 'clients')?.token, pro.token],
    [screens.find(({ name }) => name === 'forms')?.token, pro.token],
  ]);
  return screens
    .filter(
      ({ token, path, presses }) =>
        replacementTokens.has(token) && !UUID_PATTERN.test(path) && presses.length === 0,
    )
    .map((screen) => ({ ...screen, token: replacementTokens.get(screen.token) }));
}

async function lengthenNames(screens: DemoScreen[]) {
  await server.query(`
    update users set display_name = 'Maximiliana-' || display_name where display_name <> '';
    update clients set name = name || '-Featherstonehaugh de la Cruz Villanueva';
    update businesses set name = name || ' Neighborhood Wellness Collective';
    update services set name = name || ' with deep conditioning and finish';
    update bookings set service_name = service_name || ' with deep conditioning and finish'`);
  return screens;
}

async function openWithPendingRequests(page: Page, { path }: DemoScreen) {
  await page.route(SCREEN_DATA_URL, () => undefined);
  await page.goto(path);
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
}

async function openWithFailedRequests(page: Page, { path }: DemoScreen) {
  await page.route(SCREEN_DATA_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto(path);
  await page.locator('#root').getByRole('heading').first().waitFor();
}

async function openThenDisconnect(page: Page, screen: DemoScreen) {
  await openDemoScreen(page, screen);
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
}

/** Browsers have no system font scale, so this multiplies each element's computed font size. */
async function openWithLargeText(page: Page, screen: DemoScreen) {
  await openDemoScreen(page, screen);
  await page.waitForLoadState('networkidle');
  await page.locator('[dir=auto], input').evaluateAll((elements, scale) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, 1.3);
}

async function captureScreen(variantName: string, screen: DemoScreen) {
  const { viewport = PHONE_VIEWPORT, colorScheme, open = openDemoScreen } = VARIANTS[variantName];
  // Many pages load as the same user, faster than that user's rate limit allows.
  await server.query('delete from rate_limits');
  const page = await browser.newPage({
    viewport,
    colorScheme,
    ...getDemoContextOptions(server.origin, screen),
  });
  const path = `${OUTPUT_DIRECTORY}/${variantName}/${screen.name}.png`;
  const reportError = (error: Error) => {
    console.error(`${path}: ${error.message}`);
    process.exitCode = 1;
  };
  page.setDefaultTimeout(10_000);
  page.on('pageerror', reportError);
  await open(page, screen).catch(reportError);
  // Fonts, images and secondary queries load after the first paint.
  await page.waitForTimeout(700);
  await page.screenshot({ path });
  await page.close();
}

async function captureVariant(variantName: string, allScreens: DemoScreen[]) {
  const screens = (await VARIANTS[variantName].prepareScreens?.(allScreens)) ?? allScreens;
  const selectedScreens = screens.filter(({ name }) => new RegExp(flags.screens).test(name));
  await pMap(selectedScreens, (screen) => captureScreen(variantName, screen), {
    concurrency: CONCURRENCY,
  });
  console.log(`Wrote ${OUTPUT_DIRECTORY}/${variantName}/`);
}

const { values: flags } = parseArgs({
  options: { variants: { type: 'string', default: '' }, screens: { type: 'string', default: '' } },
});
const server = await startWebServer();
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  await seedDemoAtFixedTime(server);
  const screens = await listDemoScreens(server);
  for (const variantName of Object.keys(VARIANTS)) {
    if (new RegExp(flags.variants).test(variantName)) await captureVariant(variantName, screens);
  }
} finally {
  await browser.close();
  await server.close();
}
