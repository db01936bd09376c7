import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

/** The database, or a transaction in it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export function openPool(
  connectionString: string,
  max: number,
  onError: (error: Error) => void,
): Pool {
  const pool = new Pool({ connectionString, max, connectionTimeoutMillis: 10_000 });
  // A connection that drops emits an error, idle or not, and an unheard one ends the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export function createDb(pool: Pool, logger?: Logger): Db {
  return drizzle(pool, { casing: 'snake_case', logger });
}
