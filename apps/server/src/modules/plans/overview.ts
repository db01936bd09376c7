import { addDays, HOUR, isCapturing, localDate, Refusal } from '@fullchair/domain';
import type { Output, PlanOverview, Request } from '@fullchair/domain';
import { and, desc, eq, gt, isNotNull, isNull } from 'drizzle-orm';
import { first, only } from '../../db/rows';
import { savedCards } from '../../db/tables/cards';
import { ledgerEntries } from '../../db/tables/ledger';
import { payments } from '../../db/tables/payments';
import { invoices, subscriptions } from '../../db/tables/plans';
import type { ProContext } from '../../platform/handlers';
import { withBusinessLock } from '../businesses/lock';
import { getToday } from '../businesses/today';
import { isPostedBetween, positionTotals } from '../ledger/entries';
import { intendApproval, openPayPage } from '../payments/intents';
import type { Charge } from '../payments/intents';
import {
  buildInvoiceCharge,
  findUnpaidInvoice,
  listUnsettledPlanPayments,
  UNPAID_STATUSES,
} from './invoices';
import { reconcilePlan } from './payment-target';

const BILLING_TERMS =
  "Fullchair will charge this card your plan's monthly price at the start of each billing period, and try " +
  'again up to three times if that fails. You can change or cancel the plan in the app at any time, for free.';

async function findRecentFailure({
  db,
  business,
  now,
}: ProContext): Promise<PlanOverview['paymentFailure']> {
  const latest = await db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.businessId, business.id),
        isNull(payments.bookingId),
        isNotNull(payments.payerId),
        gt(payments.createdAt, now() - HOUR),
      ),
    )
    .orderBy(desc(payments.position))
    .then(first);
  return latest?.paidAt === null ? latest.failure : null;
}

export async function getPlanOverview(ctx: ProContext): Promise<PlanOverview> {
  const { id, timezone } = ctx.business;
  const today = getToday(ctx);
  const status = await ctx.plans.getPlan(id);
  const [card, rows, sales] = await Promise.all([
    ctx.db
      .select({ brand: savedCards.brand, last4: savedCards.last4 })
      .from(subscriptions)
      .innerJoin(savedCards, eq(savedCards.id, subscriptions.cardId))
      .where(eq(subscriptions.businessId, id))
      .then(first),
    ctx.db
      .select()
      .from(invoices)
      .where(eq(invoices.businessId, id))
      .orderBy(desc(invoices.periodStart)),
    ctx.db
      .select(positionTotals)
      .from(ledgerEntries)
      .where(isPostedBetween(id, addDays(today, -29), today))
      .then(only),
  ]);
  const all = rows.map((row) => ({
    ...row,
    nextTryOn: row.nextTryAt ? localDate(row.nextTryAt, timezone) : null,
  }));
  return {
    ...status,
    card: card ?? null,
    paymentFailure: await findRecentFailure(ctx),
    invoices: all,
    unpaid: all.find((invoice) => UNPAID_STATUSES.includes(invoice.status)) ?? null,
    last30Days: {
      serviceCents: Math.max(0, sales.serviceCents),
      processingFeeCents: Math.max(0, sales.processingFeeCents),
    },
  };
}

export function choosePlan(
  { plans, business }: ProContext,
  { plan }: Request<'choosePlan'>,
): Promise<void> {
  return plan === 'foundation'
    ? plans.cancelPlan(business.id)
    : plans.changePlan(business.id, plan);
}

export async function payForPlan(
  ctx: ProContext,
  request: Request<'payForPlan'>,
): Promise<Output<'payForPlan'>> {
  const businessId = ctx.business.id;
  await ctx.plans.getPlan(businessId);
  const [payment] = await withBusinessLock(ctx, businessId, async (tx) => {
    const invoice = await findUnpaidInvoice(tx, businessId);
    const unsettled = await listUnsettledPlanPayments(tx, businessId);
    if (isCapturing({ payments: unsettled }))
      throw new Refusal('conflict', 'A payment for your plan is going through now.');
    const cardAlone: Charge = {
      businessId,
      bookingId: null,
      kind: 'card',
      amountCents: 0,
      description: 'Billing card for Fullchair',
    };
    return intendApproval(
      tx,
      invoice ? buildInvoiceCharge(invoice) : cardAlone,
      { ...request, method: 'card', payerId: tx.user.id },
      unsettled,
    );
  });
  return {
    payUrl: await openPayPage(ctx, payment, {
      cardTerms: BILLING_TERMS,
      payerEmail: ctx.user.email,
    }),
  };
}

export function syncPlan(ctx: ProContext): Promise<void> {
  return reconcilePlan(ctx, ctx.business.id);
}
