import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { migrate } from '@fullchair/server/db/migrate';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Pool } from 'pg';
import type { World } from '../support/world';

const MIGRATIONS_DIRECTORY = 'apps/server/migrations';

export function listMigrationHashes() {
  return readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ hash }) => hash);
}

export async function dumpDatabase({ query }: World) {
  const tables = await query(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const rowsByTable: Record<string, object[]> = {};
  for (const { tablename } of tables) {
    const rows = await query(`select to_json(${tablename}.*) as json from ${tablename}`);
    rowsByTable[tablename] = rows.map(({ json }) => json);
  }

  return {
    migrationHashes: listMigrationHashes(),
    rowsByTable,
    sequences: await query(
      "select sequencename, last_value from pg_sequences where schemaname = 'public' and last_value > 0",
    ),
    jobs: await query(
      `select task_identifier, payload, jobs.run_at, jobs.key
       from graphile_worker.jobs join graphile_worker._private_jobs using (id)`,
    ),
  };
}

type DatabaseSnapshot = Awaited<ReturnType<typeof dumpDatabase>>;

async function applyFirstMigrations(pool: Pool, migrationCount: number) {
  const directory = await mkdtemp(`${tmpdir()}/fullchair-migrations-`);
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = `${directory}/meta/_journal.json`;
  const { entries } = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(pool, directory);
  await rm(directory, { recursive: true });
}

/** Recreates the schema, rows and queued jobs of `snapshot` in an empty database. */
export async function restoreDatabase(pool: Pool, snapshot: DatabaseSnapshot) {
  await applyFirstMigrations(pool, snapshot.migrationHashes.length);

  // One statement, so that foreign keys are checked after every table is filled.
  const inserts = Object.keys(snapshot.rowsByTable).map(
    (table) => `insert_${table} as (
      insert into ${table} overriding system value
      select * from json_populate_recordset(null::${table}, $1::json -> '${table}'))`,
  );
  await pool.query(`with ${inserts.join()} select`, [snapshot.rowsByTable]);

  for (const { sequencename, last_value } of snapshot.sequences) {
    await pool.query('select setval($1, $2)', [sequencename, last_value]);
  }
  for (const { task_identifier, payload, run_at, key } of snapshot.jobs) {
    await pool.query('select graphile_worker.add_job($1, $2, run_at => $3, job_key => $4)', [
      task_identifier,
      payload,
      run_at,
      key,
    ]);
  }
}
