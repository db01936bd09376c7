import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as migrateTables } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as migrateQueue } from 'graphile-worker';
import type { Pool } from 'pg';

/** Migrates the tables and the job queue. An advisory lock serializes concurrent starts. */
export async function migrate(pool: Pool, migrationsFolder: string): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('fullchair migrations'))");
    await migrateTables(drizzle(client), { migrationsFolder });
    await migrateQueue({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection frees its lock, however the migration ended.
    client.release(true);
  }
}
