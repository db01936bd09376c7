import { Logger, run, runOnce } from 'graphile-worker';
import type { Runner, RunnerOptions, Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Context } from './context';
import type { JobHandlers } from './jobs';
import { describeError } from './log';

const CONCURRENCY = 6;

// At 10:30 UTC the day has just begun across the US. `fill` makes up a run that downtime missed.
const CRONTAB = '30 10 * * * daily ?fill=23h&jobKey=daily';

const QUIET = new Logger(() => () => undefined);

function runnerOptions(ctx: Context, pgPool: Pool, handlers: JobHandlers): RunnerOptions {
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
    logger: QUIET,
    useNodeTime: true,
    noHandleSignals: true,
  };
}

export function startWorker(ctx: Context, pool: Pool, handlers: JobHandlers): Promise<Runner> {
  return run({
    ...runnerOptions(ctx, pool, handlers),
    concurrency: CONCURRENCY,
    pollInterval: 1000,
    crontab: CRONTAB,
  });
}

/** Runs every job that is due, and any that those queue, then returns. */
export function runDueJobs(ctx: Context, pool: Pool, handlers: JobHandlers): Promise<void> {
  return runOnce(runnerOptions(ctx, pool, handlers));
}
