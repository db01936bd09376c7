import { sql } from 'drizzle-orm';
import { defineQuery } from '../db/prepared';
import type { Context } from './context';

type Nothing = Record<string, never>;

/** Every job and its payload. Payloads hold ids, never a person's details. */
export interface JobPayloads {
  applyPayment: { paymentId: string };
  applyRefund: { refundId: string };
  forgetCard: { cardRef: string };
  syncPayoutAccount: { accountRef: string };
  transferBalance: { businessId: string };
  endHold: { bookingId: string };
  chaseOutcome: { bookingId: string };
  sendReminder: { reminderId: string };
  sendNotice: {
    eventId: number;
    to: 'client' | 'pro';
    start: number;
    end: number;
    sequence: number;
  };
  applyImport: { importId: string };
  renewPlan: { businessId: string };
  retryInvoice: { invoiceId: string };
  sendInvoice: { invoiceId: string };
  sendPlanNotice: { businessId: string };
  sendDesignNotice: { designId: string };
  emailMessage: { messageId: string };
  reviewBusiness: { businessId: string };
  closeAccount: { userId: string };
  daily: Nothing;
}

export type JobName = keyof JobPayloads;

export type JobHandlers = {
  [Name in JobName]: (ctx: Context, payload: JobPayloads[Name]) => Promise<unknown>;
};

interface PlannedJob<Name extends JobName> {
  payload: JobPayloads[Name];
  runAt?: number;
}

function jobKey<Name extends JobName>(name: Name, payload: JobPayloads[Name]): string {
  return [name, ...Object.values(payload)].join(':');
}

const addJobs = defineQuery((db) =>
  db
    .select({
      count: sql`count(graphile_worker.add_job(${sql.placeholder('name')}, payload, run_at => run_at, job_key => key))`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('jobs')}) as job(payload json, run_at timestamptz, key text)`,
    ),
);

/**
 * Queues jobs in the caller's transaction, so they exist exactly when what they follow from does.
 * A waiting job with the same name and payload is replaced.
 */
export async function enqueueAll<Name extends JobName>(
  ctx: Context,
  name: Name,
  jobs: readonly PlannedJob<Name>[],
): Promise<void> {
  if (jobs.length === 0) return;
  const rows = jobs.map(({ payload, runAt = ctx.now() }) => ({
    payload,
    run_at: new Date(runAt),
    key: jobKey(name, payload),
  }));
  await addJobs(ctx.db).execute({ name, jobs: JSON.stringify(rows) });
}

export function enqueue<Name extends JobName>(
  ctx: Context,
  name: Name,
  payload: JobPayloads[Name],
  runAt?: number,
): Promise<void> {
  return enqueueAll(ctx, name, [{ payload, runAt }]);
}

export async function dequeue<Name extends JobName>(
  ctx: Context,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await ctx.db.execute(sql`select 1 from graphile_worker.remove_job(${jobKey(name, payload)})`);
}
