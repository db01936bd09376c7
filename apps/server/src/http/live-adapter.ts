import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from '../platform/log';

export interface LiveAdapter {
  factory: ReturnType<typeof createAdapter>;
  /** Resolves once the adapter's current attempt to listen has succeeded or failed. */
  waitForListener(): Promise<void>;
}

/**
 * Wraps socket.io's PostgreSQL adapter, which leaks its listening connection in two cases: when
 * that connection is lost, and when it is closed while connecting. A leak blocks `pool.end`.
 */
export function createLiveAdapter(pool: Pool, log: Logger): LiveAdapter {
  let listener: Promise<PoolClient> | undefined;

  async function connectListener(): Promise<PoolClient> {
    const client = await pool.connect();
    // On close the adapter removes every `end` handler and releases the client itself.
    client.once('end', () => client.release(true));
    return client;
  }

  const adapterPool = {
    query: pool.query.bind(pool),
    connect: () => (listener = connectListener()),
  };
  return {
    factory: createAdapter(adapterPool as Pool, {
      errorHandler: (err) => log.error({ err }, 'live update lost'),
    }),
    async waitForListener() {
      // This query is queued behind the adapter's LISTEN. The adapter retries after a failure.
      await listener
        ?.then((client) => client.query('select pg_listening_channels()'))
        .catch(() => undefined);
    },
  };
}
