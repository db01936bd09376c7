import type { Topic } from '@fullchair/domain';
import type { Db } from '../db/connect';
import { writeJobChanges } from '../db/job-queue';
import type { JobChange } from '../db/job-queue';
import type { Mail } from '../interfaces/mail';
import type { Payments } from '../interfaces/payments';
import type { Plans } from '../interfaces/plans';
import type { Logger } from './log';
import type { Settings } from './settings';

export interface Live {
  /** Tells these users' open apps what to fetch again. */
  publish(userIds: readonly (string | null | undefined)[], topic: Topic): void;
  /** Drops the connections of one session, or of all a user's sessions. */
  disconnect(sessionOrUserId: string): void;
}

/** The dependencies of every use case. */
export interface Context {
  db: Db;
  settings: Settings;
  mail: Mail;
  payments: Payments;
  plans: Plans;
  live: Live;
  log: Logger;
  now(): number;
  /** Inside a transaction, the job changes to write just before it commits. */
  pendingJobs?: JobChange[];
}

/** Runs `work` in a transaction, or in the current one. Live updates are published after commit. */
export async function runInTransaction<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (tx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.pendingJobs) return work(ctx);

  const pendingJobs: JobChange[] = [];
  const updates: Parameters<Live['publish']>[] = [];
  const live: Live = { ...ctx.live, publish: (...update) => updates.push(update) };
  const result = await ctx.db.runTransaction(async (db) => {
    const workResult = await work({ ...ctx, db, live, pendingJobs });
    await writeJobChanges(db, pendingJobs);
    return workResult;
  });
  for (const update of updates) ctx.live.publish(...update);
  return result;
}
