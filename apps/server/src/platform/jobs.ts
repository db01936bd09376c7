import type { Role } from '@fullchair/domain';
import { writeJobChanges } from '../db/job-queue';
import type { JobChange } from '../db/job-queue';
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
    to: Role;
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
  sendDeletionNotice: { userId: string };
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

function getJobKey<Name extends JobName>(name: Name, payload: JobPayloads[Name]): string {
  return [name, ...Object.values(payload)].join(':');
}

async function changeJobs(ctx: Context, changes: JobChange[]): Promise<void> {
  if (!ctx.pendingJobs) return writeJobChanges(ctx.db, changes);
  for (const change of changes) ctx.pendingJobs.push(change);
}

/** Queues `jobs` in the caller's transaction, replacing waiting jobs with the same name and payload. */
export function enqueueJobs<Name extends JobName>(
  ctx: Context,
  name: Name,
  jobs: readonly PlannedJob<Name>[],
): Promise<void> {
  const changes = jobs.map(({ payload, runAt = ctx.now() }) => ({
    key: getJobKey(name, payload),
    name,
    payload,
    runAt: new Date(runAt),
  }));
  return changeJobs(ctx, changes);
}

export function enqueueJob<Name extends JobName>(
  ctx: Context,
  name: Name,
  payload: JobPayloads[Name],
  runAt?: number,
): Promise<void> {
  return enqueueJobs(ctx, name, [{ payload, runAt }]);
}

export async function dequeueJob<Name extends JobName>(
  ctx: Context,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await changeJobs(ctx, [{ key: getJobKey(name, payload) }]);
}
