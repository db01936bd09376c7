import { z } from 'zod';
import { ACTORS } from '../booking/events';
import {
  BOOKING_STATUSES,
  DEPOSIT_STATUSES,
  DISPUTE_STATUSES,
  ONLINE_METHODS,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  REFUND_STATUSES,
} from '../booking/records';
import { PLANS } from '../plans/plans';
import { terms } from './discovery';
import { cardSummary, cents, day, id, zoned } from './fields';
import { formResponse } from './form-shapes';

export const onlineMethod = z.enum(ONLINE_METHODS);
export const paymentFailure = z.enum(['declined', 'authentication_required']).nullable();
export const bookingStatus = z.enum(BOOKING_STATUSES);

export const parts = z.object({ serviceCents: cents, taxCents: cents, tipCents: cents });

const fees = z.object({
  processingFeeCents: cents,
  platformFeeCents: cents,
  commissionCents: cents,
});

export const breakdown = z.object({
  ...parts.shape,
  ...fees.shape,
  plan: z.enum(PLANS),
  cashCents: cents,
  disputedCents: cents,
  proceedsCents: cents,
});

export const amounts = z.object({
  keptCents: cents,
  refundCents: cents,
  cashRefundCents: cents,
  cardCents: cents,
  cashCents: cents,
  owedCents: cents,
});

export const termsByMethod = z.object({
  withCard: terms,
  withoutCard: terms,
  cardTerms: z.string(),
  isInsideWindow: z.boolean(),
});

export const actionState = z.object({ closedBecause: z.string().nullable(), amountCents: cents });

/** What any list shows of a booking, to either side. */
export const bookingSummary = z.object({
  id,
  status: bookingStatus,
  serviceName: z.string(),
  start: zoned,
  end: zoned,
  servicePriceCents: cents,
  depositCents: cents,
  depositStatus: z.enum(DEPOSIT_STATUSES),
  /** Collected, less refunds. */
  paidCents: cents,
  owedCents: cents,
  /** False on a hold, and on one that was released. */
  isConfirmed: z.boolean(),
  /** Null unless it is a hold. */
  holdSecondsLeft: z.number().nullable(),
  /** True on a hold whose capture is pending, which does not expire with `holdSecondsLeft`. */
  isCapturePending: z.boolean(),
  /** The pro moved it, and the client has yet to accept the new time. */
  policyPaused: z.boolean(),
});

const moneyMovement = z.object({
  id,
  kind: z.enum([...PAYMENT_KINDS, 'refund']),
  method: z.enum(PAYMENT_METHODS),
  amountCents: cents,
  status: z.enum(REFUND_STATUSES),
  dispute: z
    .object({ status: z.enum(DISPUTE_STATUSES).exclude(['won']), amountCents: cents })
    .optional(),
  at: zoned,
});

/** What both sides see of one booking. Nothing that is the pro's alone belongs here. */
export const bookingDetail = bookingSummary.extend({
  serviceId: id,
  today: day,
  terms: termsByMethod,
  /** Whether the client accepted the terms for a saved card, or those without. */
  hasCardTerms: z.boolean(),
  isPolicyAccepted: z.boolean(),
  card: cardSummary.nullable(),
  /** The bill at the outcome, before any refund or waiver. */
  originalBill: parts,
  bill: parts,
  processingCents: cents,
  writtenOffCents: cents,
  /** The tax on the booked price, at the business's current rate. */
  expectedTaxCents: cents,
  /** Why the latest payment failed, if nothing was paid since. */
  paymentFailure,
  forms: z.array(formResponse),
  movements: z.array(moneyMovement),
  cancellation: z.object({ by: z.enum(ACTORS), reason: z.string() }).nullable(),
});

export type BookingSummary = z.infer<typeof bookingSummary>;
export type BookingDetail = z.infer<typeof bookingDetail>;
export type MoneyMovement = z.infer<typeof moneyMovement>;
