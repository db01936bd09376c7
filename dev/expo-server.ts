import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

export const APP_PORT = 8081;

/** Starts Expo's dev server for dev/app. Each of the two processes exits with the other. */
export function startExpoServer({ apiUrl, isLan }: { apiUrl: string; isLan: boolean }): void {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const args = [cliPath, 'start', '--port', String(APP_PORT), isLan ? '--lan' : '--localhost'];
  const child = spawn(process.execPath, args, {
    cwd: `${import.meta.dirname}/app`,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_SERVER_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  child.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('exit', () => child.kill());
}
