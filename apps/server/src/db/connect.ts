import type { Logger } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool } from 'pg';
import type { PoolClient } from 'pg';

/** The connection pool, or one connection inside a transaction. */
export interface Db extends NodePgDatabase {
  /** Inside a transaction, `work` joins that transaction. */
  runTransaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
}

export function openPool(
  connectionString: string,
  max: number,
  onError: (error: Error) => void,
): Pool {
  const pool = new Pool({
    connectionString,
    max,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
  });
  // A dropped connection emits `error`, idle or not, and an unhandled `error` exits the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

export function createDb(pool: Pool, logger?: Logger): Db {
  const config = { casing: 'snake_case', logger } as const;
  // Drizzle's `transaction` creates a new instance each time, which would discard prepared queries.
  const dbByClient = new WeakMap<PoolClient, Db>();

  function getClientDb(client: PoolClient): Db {
    const joinTransaction: Db['runTransaction'] = (work) => work(db);
    const db =
      dbByClient.get(client) ??
      Object.assign(drizzle(client, config), { runTransaction: joinTransaction });
    dbByClient.set(client, db);
    return db;
  }

  async function runTransaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    let rollbackError: Error | undefined;
    try {
      await client.query('begin');
      const result = await work(getClientDb(client));
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch((cause: Error) => (rollbackError = cause));
      throw error;
    } finally {
      client.release(rollbackError);
    }
  }

  return Object.assign(drizzle(pool, config), { runTransaction });
}
