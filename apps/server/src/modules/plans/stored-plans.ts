import { DAY, isCapturing, startOfDay } from '@fullchair/domain';
import type { BillingPeriod, Plan } from '@fullchair/domain';
import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { subscriptions } from '../../db/tables/plans';
import type { Plans, PlanStatus } from '../../interfaces/plans';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import type { JobPayloads } from '../../platform/jobs';
import { saveBusiness } from '../businesses/business';
import { withBusinessLock } from '../businesses/lock';
import {
  chargeInvoice,
  findSubscription,
  issueInvoice,
  listUnsettledPlanPayments,
  loadInvoice,
  recordFailure,
  saveSubscription,
  voidUnpaidInvoice,
} from './invoices';
import { reconcilePlan } from './payment-target';
import { periodOf } from './period';

const NOTICE_DAYS = 3;

async function scheduleRenewal(
  tx: Context,
  { id, timezone }: BusinessRow,
  period: BillingPeriod,
): Promise<void> {
  await enqueueJob(tx, 'renewPlan', { businessId: id }, startOfDay(period.end, timezone));
}

/** Starts the period that has come, if nobody has yet, and charges for it once. */
export async function renewPlan(
  ctx: Context,
  { businessId }: JobPayloads['renewPlan'],
): Promise<void> {
  await withBusinessLock(ctx, businessId, async (tx, business) => {
    const subscription = await findSubscription(tx, businessId);
    const period = periodOf(business, tx.now());
    if (!subscription) return;
    await scheduleRenewal(tx, business, period);
    if (period.start < subscription.renewsOn) return;

    await saveSubscription(tx, businessId, { renewsOn: period.end });
    await voidUnpaidInvoice(tx, businessId);
    if (subscription.nextPlan === 'foundation')
      await saveBusiness(tx, businessId, { plan: 'foundation' });
    else await chargeInvoice(tx, await issueInvoice(tx, businessId, subscription.nextPlan, period));
  });
  await reconcilePlan(ctx, businessId);
}

export async function retryInvoice(
  ctx: Context,
  { invoiceId }: JobPayloads['retryInvoice'],
): Promise<void> {
  const { businessId } = await loadInvoice(ctx, invoiceId);
  await withBusinessLock(ctx, businessId, async (tx, business) => {
    const invoice = await loadInvoice(tx, invoiceId);
    const isCurrent = invoice.periodStart === periodOf(business, tx.now()).start;
    if (!isCurrent || (invoice.nextTryAt ?? Infinity) > tx.now()) return;
    const isBeingPaid = isCapturing({ payments: await listUnsettledPlanPayments(tx, businessId) });
    await (isBeingPaid
      ? enqueueJob(tx, 'retryInvoice', { invoiceId }, tx.now() + DAY)
      : chargeInvoice(tx, invoice));
  });
}

async function readPlan(ctx: Context, businessId: string): Promise<PlanStatus> {
  const { business, subscription } = await ctx.db
    .select({ business: businesses, subscription: subscriptions })
    .from(businesses)
    .leftJoin(subscriptions, eq(subscriptions.businessId, businesses.id))
    .where(eq(businesses.id, businessId))
    .then(only);
  const { isFirst, ...period } = periodOf(business, ctx.now());
  // New rates apply from the period's first moment, whether or not the worker has got there.
  if (subscription && subscription.renewsOn <= period.start) {
    await renewPlan(ctx, { businessId });
    return readPlan(ctx, businessId);
  }
  return {
    plan: business.plan,
    nextPlan: subscription?.nextPlan ?? business.plan,
    period,
    isFirstChoice: isFirst && !subscription,
  };
}

async function writePlan(ctx: Context, businessId: string, nextPlan: Plan): Promise<void> {
  await readPlan(ctx, businessId);
  await withBusinessLock(ctx, businessId, async (tx, business) => {
    const period = periodOf(business, tx.now());
    const isFirstChoice = period.isFirst && !(await findSubscription(tx, businessId));
    await tx.db
      .insert(subscriptions)
      .values({ businessId, nextPlan, renewsOn: period.end })
      .onConflictDoUpdate({ target: subscriptions.businessId, set: { nextPlan } });

    // Nobody is charged after cancelling, and a first invoice waits for a card to be given.
    if (nextPlan === 'foundation') await voidUnpaidInvoice(tx, businessId);
    else if (isFirstChoice)
      await recordFailure(tx, await issueInvoice(tx, businessId, nextPlan, period));

    await scheduleRenewal(tx, business, period);
    await enqueueJob(
      tx,
      'sendPlanNotice',
      { businessId },
      startOfDay(period.end, business.timezone) - NOTICE_DAYS * DAY,
    );
    tx.live.publish([business.ownerId], 'business');
  });
}

/** Plans kept in PostgreSQL and charged through the payment interface. */
export function storedPlans(context: () => Context): Plans {
  return {
    getPlan: (businessId) => readPlan(context(), businessId),
    changePlan: (businessId, plan) => writePlan(context(), businessId, plan),
    cancelPlan: (businessId) => writePlan(context(), businessId, 'foundation'),
  };
}
