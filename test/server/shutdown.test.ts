import { randomUUID } from 'node:crypto';
import { createServer } from '@fullchair/server/server';
import { expect, test, vi } from 'vitest';
import { world } from './world';

const APPLICATION_NAME = randomUUID();
const POLL_OPTIONS = { timeout: 15_000 };

function createNamedServer() {
  const databaseUrl = new URL(world.parts.settings.DATABASE_URL);
  databaseUrl.searchParams.set('application_name', APPLICATION_NAME);
  return createServer({
    ...world.parts,
    settings: { ...world.parts.settings, DATABASE_URL: databaseUrl.href },
  });
}

function listConnections() {
  return world.query('select pid, query from pg_stat_activity where application_name = $1', [
    APPLICATION_NAME,
  ]);
}

async function findListenerPid(): Promise<number | undefined> {
  return (await listConnections()).find(({ query }) => /listen/i.test(query))?.pid;
}

test('a server is listening for live updates as soon as it is created', async () => {
  const server = await createNamedServer();

  const listenerPid = await findListenerPid();
  await server.close();

  expect(listenerPid).toBeDefined();
});

test('closing a server right after creating it closes every connection', async () => {
  const server = await createNamedServer();

  await server.close();

  await expect.poll(listConnections, POLL_OPTIONS).toEqual([]);
});

test('closing a server after its listener reconnected closes every connection', async () => {
  const server = await createNamedServer();
  const firstPid = await findListenerPid();
  await world.query('select pg_terminate_backend($1)', [firstPid]);
  await vi.waitUntil(
    async () => ((await findListenerPid()) ?? firstPid) !== firstPid,
    POLL_OPTIONS,
  );

  await server.close();

  await expect.poll(listConnections, POLL_OPTIONS).toEqual([]);
});
