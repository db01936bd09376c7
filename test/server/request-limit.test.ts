import { REQUEST_LIMIT } from '@fullchair/server/platform/rate-limit';
import { createServer } from '@fullchair/server/server';
import type { Server } from '@fullchair/server/server';
import { expect, onTestFinished, test } from 'vitest';
import { newClient } from '../support/people';
import { world } from './world';

const PROXY_ADDRESS = '192.0.2.1';

interface RequestSource {
  remoteAddress: string;
  headers?: Record<string, string>;
}

async function createProxiedServer() {
  const server = await createServer({
    ...world.parts,
    settings: { ...world.parts.settings, TRUSTED_PROXIES: PROXY_ADDRESS },
  });
  onTestFinished(server.close);
  return server;
}

async function getStatus({ app }: Server, source: RequestSource) {
  return (await app.inject({ url: '/api/cities?search=', ...source })).statusCode;
}

async function exhaustLimit(server: Server, source: RequestSource) {
  for (let index = 0; index < REQUEST_LIMIT.max; index++)
    expect(await getStatus(server, source)).toBe(200);
}

function buildForwardedSource(remoteAddress: string, clientAddress: string) {
  return { remoteAddress, headers: { 'x-forwarded-for': clientAddress } };
}

test('the limit is shared between servers', async () => {
  const source = { remoteAddress: '192.0.2.10' };
  await exhaustLimit(world.server, source);

  expect(await getStatus(await createProxiedServer(), source)).toBe(429);
});

test('the limit resets after its window', async () => {
  const source = { remoteAddress: '192.0.2.11' };
  await exhaustLimit(world.server, source);
  expect(await getStatus(world.server, source)).toBe(429);
  world.setClock(Date.now() + REQUEST_LIMIT.windowMs);

  expect(await getStatus(world.server, source)).toBe(200);
});

test('a signed-in user is limited by account, not by IP address', async () => {
  const source = { remoteAddress: '192.0.2.12' };
  await exhaustLimit(world.server, source);
  const headers = { authorization: `Bearer ${(await newClient(world)).token}` };

  expect(await getStatus(world.server, { ...source, headers })).toBe(200);
});

test('clients behind a trusted proxy have separate limits', async () => {
  const server = await createProxiedServer();
  await exhaustLimit(server, buildForwardedSource(PROXY_ADDRESS, '198.51.100.1'));

  expect(await getStatus(server, buildForwardedSource(PROXY_ADDRESS, '198.51.100.1'))).toBe(429);
  expect(await getStatus(server, buildForwardedSource(PROXY_ADDRESS, '198.51.100.2'))).toBe(200);
});

test('X-Forwarded-For from an untrusted address is ignored', async () => {
  const server = await createProxiedServer();
  await exhaustLimit(server, buildForwardedSource('192.0.2.13', '198.51.100.3'));

  expect(await getStatus(server, buildForwardedSource('192.0.2.13', '198.51.100.4'))).toBe(429);
});
