import { DAY, formatDate, PLAN_NAMES, PLAN_RATES, subscriptionEntry } from '@fullchair/domain';
import type { BillingPeriod, Plan } from '@fullchair/domain';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { first, only } from '../../db/rows';
import { payments } from '../../db/tables/payments';
import type { PaymentRow } from '../../db/tables/payments';
import { invoices, subscriptions } from '../../db/tables/plans';
import type { InvoiceRow, SubscriptionRow } from '../../db/tables/plans';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import { saveBusiness } from '../businesses/business';
import { postEntries } from '../ledger/entries';
import { intendCardCharge } from '../payments/intents';
import type { Charge } from '../payments/intents';

// Every write here runs under the business's lock.

const RETRY_AFTER_DAYS = [1, 3, 7];

export const UNPAID_STATUSES: InvoiceRow['status'][] = ['open', 'lapsed'];

export function findSubscription(
  ctx: Context,
  businessId: string,
): Promise<SubscriptionRow | undefined> {
  return ctx.db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.businessId, businessId))
    .then(first);
}

export async function saveSubscription(
  tx: Context,
  businessId: string,
  changes: Partial<SubscriptionRow>,
): Promise<void> {
  await tx.db.update(subscriptions).set(changes).where(eq(subscriptions.businessId, businessId));
}

export function loadInvoice(ctx: Context, id: string): Promise<InvoiceRow> {
  return ctx.db.select().from(invoices).where(eq(invoices.id, id)).then(only);
}

async function saveInvoice(tx: Context, id: string, changes: Partial<InvoiceRow>): Promise<void> {
  await tx.db.update(invoices).set(changes).where(eq(invoices.id, id));
}

function isUnpaid(businessId: string): SQL | undefined {
  return and(eq(invoices.businessId, businessId), inArray(invoices.status, UNPAID_STATUSES));
}

export function findUnpaidInvoice(
  ctx: Context,
  businessId: string,
): Promise<InvoiceRow | undefined> {
  return ctx.db.select().from(invoices).where(isUnpaid(businessId)).then(first);
}

/** A period that nobody paid for is on Foundation. */
export async function voidUnpaidInvoice(tx: Context, businessId: string): Promise<void> {
  const voided = await tx.db
    .update(invoices)
    .set({ status: 'void', nextTryAt: null })
    .where(isUnpaid(businessId))
    .returning();
  if (voided.length > 0) await saveBusiness(tx, businessId, { plan: 'foundation' });
}

export function listUnsettledPlanPayments(ctx: Context, businessId: string): Promise<PaymentRow[]> {
  return ctx.db
    .select()
    .from(payments)
    .where(
      and(
        eq(payments.businessId, businessId),
        isNull(payments.bookingId),
        inArray(payments.stage, ['open', 'capturing']),
      ),
    );
}

export function buildInvoiceCharge({
  id,
  businessId,
  plan,
  amountCents,
  periodStart,
}: InvoiceRow): Charge {
  const description = `Fullchair ${PLAN_NAMES[plan]} from ${formatDate(periodStart, 'full')}`;
  return { businessId, bookingId: null, invoiceId: id, kind: 'plan', amountCents, description };
}

export async function recordFailure(tx: Context, invoice: InvoiceRow): Promise<void> {
  const { id: invoiceId, businessId, createdAt, failures } = invoice;
  const days = RETRY_AFTER_DAYS[failures];
  if (days === undefined) {
    await saveInvoice(tx, invoiceId, { failures: failures + 1, nextTryAt: null, status: 'lapsed' });
    await saveSubscription(tx, businessId, { nextPlan: 'foundation' });
    await saveBusiness(tx, businessId, { plan: 'foundation' });
  } else {
    await saveInvoice(tx, invoiceId, { failures: failures + 1, nextTryAt: createdAt + days * DAY });
    await enqueueJob(tx, 'retryInvoice', { invoiceId }, createdAt + days * DAY);
  }
}

export async function reportFailure(tx: Context, invoice: InvoiceRow): Promise<void> {
  await recordFailure(tx, invoice);
  await enqueueJob(tx, 'sendInvoice', { invoiceId: invoice.id });
}

export async function chargeInvoice(tx: Context, invoice: InvoiceRow): Promise<void> {
  const cardId = (await findSubscription(tx, invoice.businessId))?.cardId;
  if (!cardId) return reportFailure(tx, invoice);
  await saveInvoice(tx, invoice.id, { nextTryAt: null });
  await intendCardCharge(tx, buildInvoiceCharge(invoice), cardId);
}

export function issueInvoice(
  tx: Context,
  businessId: string,
  plan: Plan,
  { start, end }: BillingPeriod,
): Promise<InvoiceRow> {
  const amountCents = PLAN_RATES[plan].monthlyCents;
  return tx.db
    .insert(invoices)
    .values({
      businessId,
      plan,
      amountCents,
      periodStart: start,
      periodEnd: end,
      createdAt: tx.now(),
    })
    .returning()
    .then(only);
}

/** The plan starts from this moment. */
export async function recordPaid(
  tx: Context,
  { id, businessId, plan, status, amountCents }: InvoiceRow,
): Promise<void> {
  await saveInvoice(tx, id, { status: 'paid', nextTryAt: null });
  // A lapse reset `nextPlan` to Foundation. Any other value is a later choice, which stands.
  if (status === 'lapsed' && (await findSubscription(tx, businessId))?.nextPlan === 'foundation')
    await saveSubscription(tx, businessId, { nextPlan: plan });
  const business = await saveBusiness(tx, businessId, { plan });
  await postEntries(tx, business, { plan }, [subscriptionEntry(amountCents)]);
  await enqueueJob(tx, 'sendInvoice', { invoiceId: id });
}
