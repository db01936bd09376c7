import { Refusal, SECOND } from '@fullchair/domain';
import type { OnlineMethod, Surface } from '@fullchair/domain';
import { eq, sql } from 'drizzle-orm';
import { defineQuery, defineRowWriter } from '../../db/prepared';
import { only } from '../../db/rows';
import { payments } from '../../db/tables/payments';
import type { PaymentRow } from '../../db/tables/payments';
import type { Context } from '../../platform/context';
import { enqueueJob } from '../../platform/jobs';
import { sign } from '../../platform/signing';
import { findCustomerRef } from './cards';
import { getNextCheckAt } from './progress';
import { getPaymentProvider, listPaymentMethods, refuseOnOutage } from './providers';

// A payment is recorded, with the job that follows it up, before any provider hears of it.

/** A page that isn't open by now has failed, and a provider may replay that failure under its key. */
const OPEN_PAGE_TIMEOUT_MS = 5 * SECOND;

export type Charge = Pick<
  PaymentRow,
  'businessId' | 'bookingId' | 'kind' | 'amountCents' | 'description'
> & { invoiceId?: string; addedTipCents?: number };

export interface Payer {
  method: OnlineMethod;
  surface: Surface;
  payerId: string | null;
  returnTo?: PaymentRow['returnTo'];
}

const paymentWriter = defineRowWriter(payments);
const selectPayment = defineQuery((db) =>
  db
    .select()
    .from(payments)
    .where(eq(payments.id, sql.placeholder('id'))),
);

export function loadPayment(ctx: Context, id: string): Promise<PaymentRow> {
  return selectPayment(ctx.db).execute({ id }).then(only);
}

export function savePayment(
  ctx: Context,
  id: string,
  changes: Partial<PaymentRow>,
): Promise<PaymentRow> {
  return paymentWriter.update(ctx.db, id, changes);
}

export async function scheduleNextCheck(
  ctx: Context,
  payment: PaymentRow,
  runAt = getNextCheckAt(payment, ctx.now()),
): Promise<PaymentRow> {
  if (runAt !== null) await enqueueJob(ctx, 'applyPayment', { paymentId: payment.id }, runAt);
  return payment;
}

function insertPayment(
  tx: Context,
  values: Charge & Partial<PaymentRow> & Pick<PaymentRow, 'method' | 'stage'>,
): Promise<PaymentRow> {
  return paymentWriter.insert(tx.db, { ...values, createdAt: tx.now() });
}

export function recordCash(tx: Context, charge: Charge): Promise<PaymentRow> {
  return insertPayment(tx, {
    ...charge,
    method: 'cash',
    stage: 'settled',
    status: 'succeeded',
    paidAt: tx.now(),
  });
}

export async function intendCardCharge(
  tx: Context,
  charge: Charge,
  chargedCardId: string | null,
): Promise<PaymentRow> {
  const payment = await insertPayment(tx, {
    ...charge,
    method: 'card',
    stage: 'capturing',
    chargedCardId,
  });
  return scheduleNextCheck(tx, payment, tx.now());
}

export async function intendToClose(tx: Context, paymentId: string): Promise<PaymentRow> {
  return scheduleNextCheck(tx, await savePayment(tx, paymentId, { stage: 'closing' }), tx.now());
}

/**
 * A payment for someone to approve on the provider's page. One that is open for the same thing is
 * used again, and any other is closed. Returns the payment first, then those that it closed.
 */
export async function intendApproval(
  tx: Context,
  charge: Charge,
  payer: Payer,
  earlier: readonly PaymentRow[],
): Promise<[PaymentRow, ...PaymentRow[]]> {
  if (!listPaymentMethods(tx, charge.amountCents).includes(payer.method)) {
    throw Refusal.ofField('method', 'Pay by card for this one.');
  }
  const expected = { ...charge, ...payer };
  const open = earlier.filter(({ stage }) => stage === 'open');
  const same = open.find(
    (payment) =>
      payment.status === 'pending' &&
      (payment.payUrl !== null || tx.now() < payment.createdAt + OPEN_PAGE_TIMEOUT_MS) &&
      Object.entries(expected).every(
        ([name, value]) => payment[name as keyof typeof expected] === value,
      ),
  );
  const closed: PaymentRow[] = [];
  for (const { id } of open.filter((payment) => payment !== same))
    closed.push(await intendToClose(tx, id));
  return [
    same ?? (await scheduleNextCheck(tx, await insertPayment(tx, { ...expected, stage: 'open' }))),
    ...closed,
  ];
}

/** Asks the provider for the page on which a payment is approved. */
export async function openPayPage(
  ctx: Context,
  payment: PaymentRow,
  page: { cardTerms: string | null; payerEmail: string | null },
): Promise<string> {
  if (payment.payUrl) return payment.payUrl;
  const { id, method, amountCents, description, payerId } = payment;
  const request = {
    ...page,
    key: id,
    amountCents,
    description,
    customerRef: payerId && method === 'card' ? await findCustomerRef(ctx, payerId) : null,
    returnUrl: `${ctx.settings.PUBLIC_URL}/return/payment/${sign(ctx.settings, 'payment', id)}`,
  };
  const { ref, url } = await refuseOnOutage(ctx, getPaymentProvider(ctx, method).open(request));
  await savePayment(ctx, id, { providerRef: ref, payUrl: url });
  return url;
}
