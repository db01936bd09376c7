import type { Logger as QueryLogger } from 'drizzle-orm';
import type { Runner } from 'graphile-worker';
import { createDb, openPool } from './db/connect';
import { migrate } from './db/migrate';
import { buildApp } from './http/app';
import { authenticateSockets, createLive, createSockets } from './http/live';
import { createLiveAdapter } from './http/live-adapter';
import type { Mail } from './interfaces/mail';
import type { Payments } from './interfaces/payments';
import type { Plans } from './interfaces/plans';
import { jobHandlers } from './job-handlers';
import type { Context } from './platform/context';
import { createLog } from './platform/log';
import type { Logger } from './platform/log';
import type { App } from './platform/pages';
import type { Settings } from './platform/settings';
import { runDueJobs, startWorker } from './platform/worker';

// The bundle in dist/ is as deep as this file, so one path serves both.
const MIGRATIONS = `${import.meta.dirname}/../migrations`;

export interface ServerParts {
  settings: Settings;
  mail: Mail;
  payments: Payments;
  /** Handed the context late, since the context holds the result. */
  plans(context: () => Context): Plans;
  /** The app's web build, if this server is to serve it. */
  webRoot?: string;
  log?: Logger;
  /** Receives every query that a request runs. */
  queryLogger?: QueryLogger;
}

export interface Server {
  ctx: Context;
  app: App;
  listen(): Promise<string>;
  startWorker(): Promise<void>;
  runDueJobs(): Promise<void>;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  close(): Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<Server> {
  const { settings, mail, payments, webRoot, log = createLog(settings.LOG_LEVEL) } = parts;
  const onError = (err: Error): void => log.warn({ err }, 'database connection lost');
  // Jobs use a separate pool, so that a job backlog cannot starve requests of connections.
  const [apiPool, jobPool] = [
    openPool(settings.DATABASE_URL, 12, onError),
    openPool(settings.DATABASE_URL, 8, onError),
  ];
  await migrate(jobPool, MIGRATIONS);

  const liveAdapter = createLiveAdapter(apiPool, log);
  const sockets = createSockets(liveAdapter);
  await liveAdapter.waitForListener();

  const plans = parts.plans(() => ctx);
  const ctx: Context = {
    db: createDb(apiPool, parts.queryLogger),
    settings,
    mail,
    payments,
    plans,
    log,
    live: createLive(sockets),
    now: () => Date.now(),
  };
  const jobCtx = { ...ctx, db: createDb(jobPool) };
  const app = await buildApp(ctx, webRoot);
  authenticateSockets(sockets.attach(app.server), ctx);
  app.addHook('preClose', async () => void sockets.engine.close());

  let worker: Runner | undefined;
  return {
    ctx,
    app,
    listen: () => app.listen({ host: settings.HOST, port: settings.PORT }),
    runDueJobs: () => runDueJobs(jobCtx, jobPool, jobHandlers),
    async startWorker() {
      worker = await startWorker(jobCtx, jobPool, jobHandlers);
    },
    async close() {
      await Promise.all([app.close(), worker?.stop()]);
      await liveAdapter.waitForListener();
      await sockets.sockets.adapter.close();
      await Promise.all([apiPool.end(), jobPool.end()]);
    },
  };
}
