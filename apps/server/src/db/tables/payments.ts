import type {
  DisputeStatus,
  PAYMENT_STATUSES,
  PaymentKind,
  PaymentMethod,
  PaymentStage,
  REFUND_STATUSES,
  Surface,
} from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns';
import { users } from './accounts';
import { bookings } from './bookings';
import { businesses } from './businesses';
import { savedCards } from './cards';
import { invoices } from './plans';

export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    businessId: uuid()
      .notNull()
      .references(() => businesses.id),
    bookingId: uuid().references(() => bookings.id),
    invoiceId: uuid().references(() => invoices.id),
    method: text().$type<PaymentMethod>().notNull(),
    kind: text().$type<PaymentKind>().notNull(),
    amountCents: integer().notNull(),
    addedTipCents: integer().notNull().default(0),
    /** Fixed at the start, since a provider refuses a repeated key with other details. */
    description: text().notNull(),
    status: text().$type<(typeof PAYMENT_STATUSES)[number]>().notNull().default('pending'),
    stage: text().$type<PaymentStage>().notNull(),
    failure: text().$type<'declined' | 'authentication_required'>(),
    providerRef: text(),
    createdAt: instant().notNull(),
    paidAt: instant(),

    /** The signed-in payer on the provider's page. Null for a payment by link. */
    payerId: uuid().references(() => users.id),
    surface: text().$type<Surface>(),
    /** The screen to come back to, when the payment is for no booking. */
    returnTo: text().$type<'onboarding' | 'plan'>(),
    payUrl: text(),
    /** Set on a charge with nobody present. */
    chargedCardId: uuid().references(() => savedCards.id, { onDelete: 'set null' }),

    refundedCents: integer().notNull().default(0),
    disputeStatus: text().$type<DisputeStatus>(),
    disputedCents: integer().notNull().default(0),
    chargedBackCents: integer().notNull().default(0),
    processingFeeCents: integer().notNull().default(0),
    platformFeeCents: integer().notNull().default(0),
    commissionCents: integer().notNull().default(0),
  },
  (table) => [
    index().on(table.bookingId),
    index('payments_unsettled')
      .on(table.businessId)
      .where(sql`stage <> 'settled'`),
    index('payments_for_plan')
      .on(table.businessId)
      .where(sql`booking_id is null`),
    index('payments_on_card')
      .on(table.chargedCardId)
      .where(sql`charged_card_id is not null`),
    check('payments_refund_within_amount', sql`refunded_cents between 0 and amount_cents`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    amountCents: integer().notNull(),
    status: text().$type<(typeof REFUND_STATUSES)[number]>().notNull(),
    providerRef: text(),
    /** Each try has its own key, since a provider replays a failure under the old one. */
    attempt: integer().notNull().default(0),
    retryAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.paymentId),
    index('refunds_unfinished')
      .on(table.createdAt)
      .where(sql`status <> 'succeeded'`),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
export type RefundRow = typeof refunds.$inferSelect;
