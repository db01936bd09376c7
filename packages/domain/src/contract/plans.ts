import { z } from 'zod';
import { PLANS } from '../plans/plans';
import { paymentFailure } from './booking-shapes';
import { cardSummary, cents, day, done, id, surface } from './fields';
import type { Route } from './route';

const plan = z.enum(PLANS);

/**
 * - open: being collected.
 * - lapsed: every try failed. Nothing is owed, but paying it still starts the plan.
 * - void: its period ended unpaid, or the plan was cancelled first.
 */
export const INVOICE_STATUSES = ['open', 'lapsed', 'paid', 'void'] as const;

const invoice = z.object({
  id,
  plan,
  amountCents: cents,
  periodStart: day,
  periodEnd: day,
  status: z.enum(INVOICE_STATUSES),
  nextTryOn: day.nullable(),
});

const planOverview = z.object({
  plan,
  /** The plan for the next period. */
  nextPlan: plan,
  period: z.object({ start: day, end: day }),
  /** Whether the next choice would be the first, which starts at once. */
  isFirstChoice: z.boolean(),
  card: cardSummary.nullable(),
  invoices: z.array(invoice),
  unpaid: invoice.nullable(),
  /** Why the pro's latest try on the payment page failed, if it was in the last hour. */
  paymentFailure,
  last30Days: z.object({ serviceCents: cents, processingFeeCents: cents }),
});

export type Invoice = z.infer<typeof invoice>;
export type PlanOverview = z.infer<typeof planOverview>;

export const planRoutes = {
  getPlanOverview: {
    method: 'GET',
    path: '/business/plan',
    summary: 'The plan, its billing and the sales to compare plans on',
    access: 'pro',
    topics: ['business', 'bookings'],
    output: planOverview,
  },
  choosePlan: {
    method: 'PUT',
    path: '/business/plan',
    summary: 'Choose the plan for the next period. Choosing the present one withdraws a change',
    access: 'pro',
    topics: ['business'],
    input: z.object({ plan }),
    output: done,
  },
  payForPlan: {
    method: 'POST',
    path: '/business/plan/payments',
    summary: 'Give a billing card, paying the unpaid invoice with it if there is one',
    access: 'pro',
    topics: [],
    input: z.object({ surface, returnTo: z.enum(['onboarding', 'plan']) }),
    output: z.object({ payUrl: z.string() }),
    refusals: ['provider_unavailable', 'conflict'],
  },
  syncPlan: {
    method: 'POST',
    path: '/business/plan/sync',
    summary: "Ask the provider about the plan's open payments now",
    access: 'pro',
    topics: ['business'],
    output: done,
  },
} as const satisfies Record<string, Route>;
