import { spawnSync } from 'node:child_process';
import type { Page } from '@playwright/test';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function findChromium() {
  // The headless shell is preferred because it opens a page with a fifth of the CPU time.
  const { stdout } = spawnSync('which', ['chromium-headless-shell', 'chromium'], {
    encoding: 'utf8',
  });
  const [path] = stdout.split('\n');
  if (!path) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return path;
}

export const LAUNCH_OPTIONS = { executablePath: process.env.CHROMIUM_PATH || findChromium() };

/** Returns the Playwright `storageState` of a browser that is signed in with `token`. */
export function buildStorageState(origin: string, token: string | undefined, progress = {}) {
  const stores = { session: { token: token ?? null }, progress };
  const localStorage = Object.entries(stores).map(([name, state]) => ({
    name,
    value: JSON.stringify({ state, version: 0 }),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export async function setOffline(page: Page, isOffline: boolean) {
  await page.context().setOffline(isOffline);
  // Chromium reports the change with this event, but its headless shell does not.
  await page.evaluate(`navigator.connection.dispatchEvent(new Event('change'))`);
}
