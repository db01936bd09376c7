import { execFileSync } from 'node:child_process';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH || execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
};

/** Returns the Playwright `storageState` of a browser that is signed in with `token`. */
export function buildStorageState(origin: string, token: string | undefined) {
  const session = JSON.stringify({ state: { token: token ?? null }, version: 0 });
  return {
    cookies: [],
    origins: [{ origin, localStorage: [{ name: 'session', value: session }] }],
  };
}
