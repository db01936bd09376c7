import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as migrateTables } from 'drizzle-orm/node-postgres/migrator';
import { Logger, runMigrations as migrateQueue } from 'graphile-worker';
import type { Pool } from 'pg';

/** Brings the tables and the job queue up to date. Processes that start together take turns. */
export async function migrate(pool: Pool, migrationsFolder: string): Promise<void> {
  const turn = await pool.connect();
  try {
    await turn.query("select pg_advisory_lock(hashtext('fullchair migrations'))");
    await migrateTables(drizzle(turn), { migrationsFolder });
    await migrateQueue({ pgPool: pool, logger: new Logger(() => () => undefined) });
  } finally {
    // Closing the connection frees its lock, however the migration ended.
    turn.release(true);
  }
}
