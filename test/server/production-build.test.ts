import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { dropDatabase, ensureDatabase, siblingDatabase } from '../../dev/support/databases';
import { findFreePort } from '../support/ports';

// These tests run the output of `npm run build`.
const BUILD_DIRECTORY = 'apps/server/dist';

const ENV = {
  DATABASE_URL: siblingDatabase(`fullchair_test_${randomUUID().slice(0, 8)}`),
  PUBLIC_URL: 'https://fullchair.test',
  SECRET: 'test-only-secret-test-only-secret',
  MAIL_FROM: 'bookings@fullchair.test',
  SMTP_URL: 'smtp://smtp.invalid',
  STRIPE_SECRET_KEY: 'sk_test_unused',
  STRIPE_WEBHOOK_SECRETS: 'whsec_unused',
};

beforeEach(() => ensureDatabase(ENV.DATABASE_URL));
afterEach(() => dropDatabase(ENV.DATABASE_URL));

async function startProductionServer() {
  const port = await findFreePort();
  const child = spawn(process.execPath, [`${BUILD_DIRECTORY}/main.js`], {
    env: { ...ENV, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const origin = `http://127.0.0.1:${port}`;
  await vi.waitFor(() => fetch(`${origin}/health`), { timeout: 90_000, interval: 200 });
  return { child, origin };
}

test('startup names every missing setting', () => {
  const env = { ...ENV, SECRET: '', SMTP_URL: '' };
  const { status, stderr } = spawnSync(process.execPath, [`${BUILD_DIRECTORY}/main.js`], {
    env,
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toBe('Check these settings:\n  SECRET is missing\n  SMTP_URL is missing\n');
});

test('two processes that start together on an empty database both become ready', async () => {
  const servers = await Promise.all([startProductionServer(), startProductionServer()]);

  for (const { origin } of servers) expect((await fetch(`${origin}/ready`)).status).toBe(200);
});

test('a page URL is served the compressed web app', async () => {
  const { origin } = await startProductionServer();
  const response = await fetch(`${origin}/discover`, {
    headers: { accept: 'text/html', 'accept-encoding': 'br' },
  });

  expect(response.headers.get('content-encoding')).toBe('br');
  expect(await response.text()).toContain('<title>Fullchair</title>');
});

test('without its database the server stays alive and reports that it is not ready', async () => {
  const { origin } = await startProductionServer();
  await dropDatabase(ENV.DATABASE_URL);

  expect((await fetch(`${origin}/ready`)).status).toBe(503);
  expect((await fetch(`${origin}/health`)).status).toBe(200);
});

test('SIGTERM shuts the server down with exit code 0', async () => {
  const { child } = await startProductionServer();
  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('the operator command runs and exits', () => {
  const { status, stdout } = spawnSync(
    process.execPath,
    [`${BUILD_DIRECTORY}/operator.js`, 'list'],
    { env: ENV, encoding: 'utf8', timeout: 90_000 },
  );

  expect({ status, stdout }).toEqual({
    status: 0,
    stdout: 'No payment, refund or transfer needs attention.\n',
  });
});

test('the server bundle contains only server and domain sources', () => {
  const { sources } = JSON.parse(readFileSync(`${BUILD_DIRECTORY}/main.js.map`, 'utf8'));
  const otherSources = sources.filter(
    (path) => !path.startsWith('../src/') && !path.includes('packages/domain/'),
  );

  expect(otherSources).toEqual([]);
});
