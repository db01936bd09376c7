import { randomUUID } from 'node:crypto';
import type { Email } from '@fullchair/server/interfaces/mail';
import type { WebhookEvent } from '@fullchair/server/interfaces/payments';
import { accountFor } from '@fullchair/server/modules/accounts/codes';
import { startSession } from '@fullchair/server/modules/accounts/sessions';
import { storedPlans } from '@fullchair/server/modules/plans/stored-plans';
import { createLog } from '@fullchair/server/platform/log';
import { serverSettings } from '@fullchair/server/platform/settings';
import { createServer } from '@fullchair/server/server';
import type { ServerParts } from '@fullchair/server/server';
import { Pool } from 'pg';
import timekeeper from 'timekeeper';
import { dropDatabase, ensureDatabase, siblingDatabase } from '../../dev/support/databases';
import { directApi } from '../../dev/support/direct-api';
import { FakeGateway } from '../fake-gateway';

function testSettings(databaseUrl: string, port = 0) {
  return serverSettings.parse({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: `http://localhost:${port || 4000}`,
    PORT: port,
    SECRET: 'a secret that only the tests ever use',
    MAIL_FROM: 'bookings@fullchair.test',
  });
}

interface WorldOptions extends Partial<ServerParts> {
  port?: number;
  gateway?: FakeGateway;
  /** Runs on the empty database, before the server migrates it. */
  prepareDatabase?(pool: Pool): Promise<void>;
}

/** The real server on a database of its own, with the fake gateway, a mailbox and a clock to set. */
export async function createWorld({
  port = 0,
  gateway = new FakeGateway(),
  prepareDatabase,
  ...overrides
}: WorldOptions = {}) {
  const databaseUrl = siblingDatabase(`fullchair_test_${randomUUID().slice(0, 8)}`);
  await ensureDatabase(databaseUrl);
  // PostgreSQL renders a timestamp as JSON in the session's zone.
  const pool = new Pool({ connectionString: databaseUrl, max: 2, options: '-c timezone=UTC' }).on(
    'error',
    () => undefined,
  );
  await prepareDatabase?.(pool);

  const logLines: string[] = [];
  const mailbox = {
    sent: [] as Email[],
    isDown: false,
    async send(email: Email) {
      if (mailbox.isDown) throw new Error(`450 ${email.to} is not taking mail`);
      mailbox.sent.push(email);
    },
    to: ({ email }: { email: string }) => mailbox.sent.filter(({ to }) => to === email),
  };
  const parts: ServerParts = {
    settings: testSettings(databaseUrl, port),
    mail: mailbox,
    payments: gateway.payments,
    plans: storedPlans,
    log: createLog('info', { write: (line) => logLines.push(line) }),
    ...overrides,
  };
  const server = await createServer(parts);

  return {
    server,
    parts,
    gateway,
    mailbox,
    logLines,
    guest: directApi(server.app),
    runJobs: server.runDueJobs,
    query: async (text: string, values: unknown[] = []) => (await pool.query(text, values)).rows,

    setClock: (time: string | number) => timekeeper.freeze(new Date(time)),

    /** Sets the clock and lets the worker catch up. */
    async passTo(time: string | number) {
      timekeeper.freeze(new Date(time));
      await server.runDueJobs();
    },

    async signIn(email: string) {
      const { token, user } = await startSession(server.ctx, await accountFor(server.ctx, email));
      return { id: user.id, email, token, api: directApi(server.app, token) };
    },

    deliverWebhook(event: WebhookEvent) {
      const { headers, rawBody } = gateway.webhook(event);
      return server.app.inject({
        method: 'POST',
        url: '/webhooks/stripe',
        headers: { ...headers, 'content-type': 'application/json' },
        payload: rawBody,
      });
    },

    /** Forgets what the last test left queued or switched. */
    async reset() {
      await pool.query('delete from graphile_worker._private_jobs; delete from rate_limits');
      Object.assign(gateway.switches, new FakeGateway().switches);
      mailbox.isDown = false;
      logLines.length = 0;
    },

    async close() {
      timekeeper.reset();
      await Promise.all([server.close(), pool.end()]);
      await dropDatabase(databaseUrl);
    },
  };
}

export type World = Awaited<ReturnType<typeof createWorld>>;
