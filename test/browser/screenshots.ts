import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import type { Page } from '@playwright/test';
import pMap from 'p-map';
import { newBusiness, newClient } from '../support/people';
import { LAUNCH_OPTIONS, PHONE_VIEWPORT, setOffline } from './support/chromium';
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

/** One load of each screen. Its variants are applied to the same page and captured in order. */
interface Pass {
  prepareScreens?(screens: DemoScreen[]): DemoScreen[] | Promise<DemoScreen[]>;
  open?(page: Page, screen: DemoScreen): Promise<unknown>;
  variants: Record<string, Variant>;
}

interface Variant {
  viewport?: { width: number; height: number };
  colorScheme?: 'dark';
  isOffline?: boolean;
  textScale?: number;
}

const PASSES: Pass[] = [
  {
    variants: {
      phone: {},
      dark: { colorScheme: 'dark' },
      narrow: { viewport: { width: 320, height: 640 } },
      wide: { viewport: { width: 1280, height: 800 } },
      offline: { isOffline: true },
      // Last, because scaling is not undone.
      'large-text': { textScale: 1.3 },
    },
  },
  { prepareScreens: switchToEmptyAccounts, variants: { empty: {} } },
  { prepareScreens: omitSheets, open: openWithPendingRequests, variants: { loading: {} } },
  { prepareScreens: omitSheets, open: openWithFailedRequests, variants: { failed: {} } },
  // Last, because it modifies the seeded data.
  { prepareScreens: lengthenNames, variants: { 'long-names': {} } },
];

/** Keeps the screens that a path alone opens. */
function omitSheets(screens: DemoScreen[]) {
  return screens.filter(({ presses }) => presses.length === 0);
}

async function switchToEmptyAccounts(screens: DemoScreen[]) {
  const [client, pro] = [await newClient(server), await newBusiness(server, { payouts: false })];
  const replacementTokens = new Map([
    [screens.find(({ name }) => name === 'bookings')?.token, client.token],
    [screens.find(({ name }) => name === 'clients')?.token, pro.token],
    [screens.find(({ name }) => name === 'forms')?.token, pro.token],
  ]);
  return omitSheets(screens)
    .filter(({ token, path }) => replacementTokens.has(token) && !UUID_PATTERN.test(path))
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
  await page.locator('[role=button], [role=tab], [role=progressbar]').first().waitFor();
}

async function openWithFailedRequests(page: Page, { path }: DemoScreen) {
  await page.route(SCREEN_DATA_URL, (route) => route.fulfill({ status: 500, json: {} }));
  await page.goto(path);
  await page.locator('#root').getByRole('heading').first().waitFor();
}

/** Browsers have no system font scale, so this multiplies each element's computed font size. */
function scaleText(page: Page, textScale: number) {
  return page.locator('[dir=auto], input, textarea').evaluateAll((elements, scale) => {
    for (const element of elements) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }, textScale);
}

async function captureVariant(page: Page, variant: Variant, path: string) {
  await page.setViewportSize(variant.viewport ?? PHONE_VIEWPORT);
  await page.emulateMedia({ colorScheme: variant.colorScheme ?? 'light' });
  await setOffline(page, variant.isOffline ?? false);
  // Fonts, images and secondary queries load after the first paint.
  await page.waitForTimeout(700);
  if (variant.textScale) await scaleText(page, variant.textScale);
  await page.screenshot({ path });
}

function selectVariants({ variants }: Pass) {
  return Object.entries(variants).filter(([name]) => new RegExp(flags.variants).test(name));
}

async function captureScreen(pass: Pass, screen: DemoScreen) {
  // Many pages load as the same user, faster than that user's rate limit allows.
  await server.query('delete from rate_limits');
  const page = await browser.newPage({
    viewport: PHONE_VIEWPORT,
    ...getDemoContextOptions(server.origin, screen),
  });
  const reportError = (error: Error) => {
    console.error(`${screen.name}: ${error.message}`);
    process.exitCode = 1;
  };
  page.on('pageerror', reportError);
  await (pass.open ?? openDemoScreen)(page, screen).catch(reportError);
  for (const [name, variant] of selectVariants(pass)) {
    const path = `${OUTPUT_DIRECTORY}/${name}/${screen.name}.png`;
    await captureVariant(page, variant, path).catch(reportError);
  }
  await page.close();
}

async function runPass(pass: Pass, allScreens: DemoScreen[]) {
  const screens = (await pass.prepareScreens?.(allScreens)) ?? allScreens;
  const selectedScreens = screens.filter(({ name }) => new RegExp(flags.screens).test(name));
  await pMap(selectedScreens, (screen) => captureScreen(pass, screen), {
    concurrency: CONCURRENCY,
  });
  for (const [name] of selectVariants(pass)) console.log(`Wrote ${OUTPUT_DIRECTORY}/${name}/`);
}

const { values: flags } = parseArgs({
  options: { variants: { type: 'string', default: '' }, screens: { type: 'string', default: '' } },
});
const server = await startWebServer();
const browser = await chromium.launch(LAUNCH_OPTIONS);
try {
  await seedDemoAtFixedTime(server);
  const screens = await listDemoScreens(server);
  for (const pass of PASSES) {
    if (selectVariants(pass).length > 0) await runPass(pass, screens);
  }
} finally {
  await browser.close();
  await server.close();
}
