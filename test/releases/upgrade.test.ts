import { readdirSync, readFileSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { directApi } from '../../dev/support/direct-api';
import { FakeGateway } from '../fake-gateway';
import { cancelAsClient, chargedCents } from '../support/bookings';
import { at } from '../support/people';
import { createWorld } from '../support/world';
import type { World } from '../support/world';
import { dumpDatabase, listMigrationHashes, restoreDatabase } from './database-snapshot';

const DATA_DIRECTORY = `${import.meta.dirname}/data`;

describe.each(readdirSync(DATA_DIRECTORY))('after upgrading from %s', (fileName) => {
  const release = JSON.parse(readFileSync(`${DATA_DIRECTORY}/${fileName}`, 'utf8'));
  let world: World;

  beforeEach(async () => {
    world = await createWorld({
      prepareDatabase: (pool) => restoreDatabase(pool, release.database),
      gateway: new FakeGateway(structuredClone(release.gatewayRecords)),
    });
    world.setClock(release.capturedAt);
  });

  afterEach(() => world.close());

  test('its migrations are unedited', () => {
    const { migrationHashes } = release.database;

    expect(listMigrationHashes().slice(0, migrationHashes.length)).toEqual(migrationHashes);
  });

  test('every row keeps its values', async () => {
    const { rowsByTable } = await dumpDatabase(world);

    for (const [table, rows] of Object.entries<object[]>(release.database.rowsByTable)) {
      for (const row of rows)
        expect(rowsByTable[table], table).toContainEqual(expect.objectContaining(row));
    }
  });

  test("the pro's session reads the same totals", async () => {
    const api = directApi(world.server.app, release.proToken);

    expect((await api.getMoney({ period: 'year' })).figures).toMatchObject({
      takings: 115_00,
      tips: 10_00,
    });
  });

  test('an emailed booking link cancels its booking and refunds the deposit', async () => {
    const { id } = await cancelAsClient({ api: world.guest }, release.openBookingToken);
    expect(await chargedCents(world, id)).toBe(20_00);

    await world.runJobs();

    expect(await chargedCents(world, id)).toBe(0);
  });

  test('its queued jobs run, including the reminder', async () => {
    await world.passTo(at('10:00', '2027-02-01'));

    const subjects = world.mailbox.to({ email: release.clientEmail }).map(({ subject }) => subject);
    expect(subjects).toContainEqual(expect.stringMatching(/^Reminder/));
    expect(world.logLines.join('')).not.toContain('job failed');
  });
});
