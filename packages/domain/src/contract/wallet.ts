import { z } from 'zod';
import { byId, cardSummary, cents, day, done, id, line, surface } from './fields';
import type { Route } from './route';

const savedCard = z.object({
  id,
  ...cardSummary.shape,
  expMonth: z.number(),
  expYear: z.number(),
  /** What stops it from being removed. */
  neededFor: z.enum(['booking', 'plan']).nullable(),
});

const payout = z.object({
  ref: z.string(),
  amountCents: cents,
  status: z.enum(['pending', 'in_transit', 'paid', 'failed', 'cancelled']),
  arrivesOn: day,
});

export type SavedCard = z.infer<typeof savedCard>;

export const cardRoutes = {
  listCards: {
    method: 'GET',
    path: '/me/cards',
    summary: "The cards saved with the user's bookings",
    access: 'user',
    topics: ['bookings'],
    output: z.array(savedCard),
  },
  removeCard: {
    method: 'DELETE',
    path: '/me/cards/:id',
    summary: 'Remove a saved card',
    access: 'user',
    topics: ['bookings'],
    params: byId,
    output: done,
    refusals: ['not_found', 'card_in_use'],
  },
} as const satisfies Record<string, Route>;

export const payoutRoutes = {
  startPayoutSetup: {
    method: 'POST',
    path: '/business/payouts/setup',
    summary: "A link to the provider's hosted onboarding",
    access: 'pro',
    topics: [],
    input: z.object({ surface, returnTo: z.enum(['onboarding', 'payouts']) }),
    output: z.object({ url: z.string() }),
    refusals: ['provider_unavailable'],
  },
  syncPayoutSetup: {
    method: 'POST',
    path: '/business/payouts/sync',
    summary: 'Ask the provider now whether payouts are on',
    access: 'pro',
    topics: ['business'],
    output: done,
    refusals: ['provider_unavailable'],
  },
  listPayouts: {
    method: 'GET',
    path: '/business/payouts',
    summary: 'Payouts to the bank, newest first',
    access: 'pro',
    topics: ['business'],
    input: z.object({ after: line(120).optional() }),
    output: z.object({ payouts: z.array(payout), hasMore: z.boolean() }),
    refusals: ['provider_unavailable'],
  },
} as const satisfies Record<string, Route>;
