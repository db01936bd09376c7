import { MINUTE, SECOND } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { Logger, run, runOnce } from 'graphile-worker';
import type { Runner, RunnerOptions, Task } from 'graphile-worker';
import type { Pool } from 'pg';
import { at } from '../db/columns';
import type { Context } from './context';
import type { JobHandlers } from './jobs';
import { describeError } from './log';

const CONCURRENCY = 6;
const JOB_LOCK_TIMEOUT_MS = 5 * MINUTE;
const UNLOCK_INTERVAL_MS = 10 * SECOND;

// At 10:30 UTC the day has just begun across the US. `fill` makes up a run that downtime missed.
const CRONTAB = '30 10 * * * daily ?fill=23h&jobKey=daily';

const SILENT_LOGGER = new Logger(() => () => undefined);

function buildRunnerOptions(ctx: Context, pgPool: Pool, handlers: JobHandlers): RunnerOptions {
  const tasks = Object.entries(handlers).map(([job, handler]): [string, Task] => [
    job,
    async (payload) => {
      try {
        await handler(ctx, payload as never);
      } catch (err) {
        ctx.log.error({ err, job }, 'job failed and will be retried');
        // The queue stores this message, so it must be as clean as a log line.
        throw new Error(describeError(err).message);
      }
    },
  ]);
  return {
    pgPool,
    taskList: Object.fromEntries(tasks),
    logger: SILENT_LOGGER,
    useNodeTime: true,
    noHandleSignals: true,
  };
}

/** Releases the jobs of crashed workers, which graphile-worker would keep locked for four hours. */
export async function unlockStaleJobs(ctx: Context): Promise<void> {
  await ctx.db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs where locked_at < ${at(ctx.now() - JOB_LOCK_TIMEOUT_MS)}
    having count(*) > 0`);
}

export async function startWorker(
  ctx: Context,
  pool: Pool,
  handlers: JobHandlers,
): Promise<Runner> {
  const runner = await run({
    ...buildRunnerOptions(ctx, pool, handlers),
    concurrency: CONCURRENCY,
    pollInterval: 1000,
    crontab: CRONTAB,
  });
  const unlockTimer = setInterval(() => {
    unlockStaleJobs(ctx).catch((err: unknown) => ctx.log.error({ err }, 'unlockStaleJobs failed'));
  }, UNLOCK_INTERVAL_MS);

  // graphile-worker does not await the query that records a job's result, so a lost connection
  // there is an unhandled rejection. That job stays locked until `unlockStaleJobs` releases it.
  const logRejection = (err: unknown): void => ctx.log.error({ err }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);

  runner.events.once('stop', () => {
    clearInterval(unlockTimer);
    process.off('unhandledRejection', logRejection);
  });
  return runner;
}

/** Runs every job that is due, and any that those queue, then returns. */
export function runDueJobs(ctx: Context, pool: Pool, handlers: JobHandlers): Promise<void> {
  return runOnce(buildRunnerOptions(ctx, pool, handlers));
}
