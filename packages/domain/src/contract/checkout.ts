import { z } from 'zod';
import { onlineMethod, termsByMethod } from './booking-shapes';
import { feePolicy } from './businesses';
import { provider } from './discovery';
import { cents, id, start, surface, zoned } from './fields';
import { filledForm, formTemplate } from './form-shapes';
import type { Route } from './route';

/** The figures that a client agrees to. Checkout is refused if they are no longer the offer's. */
const deal = z.object({
  priceCents: cents,
  depositCents: cents,
  needsCard: z.boolean(),
  policy: feePolicy,
});

const offer = z.object({
  provider,
  serviceName: z.string(),
  start: zoned,
  end: zoned,
  deal,
  taxCents: cents,
  terms: termsByMethod,
  intake: formTemplate.nullable(),
  /** Empty when nothing is due today. */
  methods: z.array(onlineMethod),
});

export type Deal = z.infer<typeof deal>;
export type Offer = z.infer<typeof offer>;

export const checkoutRoutes = {
  getOffer: {
    method: 'GET',
    path: '/services/:serviceId/offer',
    summary: 'What booking a time would cost, and on what terms',
    access: 'public',
    topics: ['business', 'account'],
    params: z.object({ serviceId: id }),
    input: z.object({ start }),
    output: offer,
    refusals: ['not_found', 'payouts_not_ready'],
  },
  checkout: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a time. With a deposit or card due, it is held until that is paid',
    access: 'user',
    topics: ['bookings'],
    input: z.object({
      serviceId: id,
      start,
      deal,
      accepted: z.literal(true, 'Accept the policy first.'),
      intake: filledForm.optional(),
      method: onlineMethod,
      surface,
    }),
    output: z.object({
      bookingId: id,
      /** Null when nothing is due, or when the provider couldn't be reached. */
      payUrl: z.string().nullable(),
    }),
    refusals: [
      'not_found',
      'name_required',
      'slot_taken',
      'time_not_offered',
      'offer_changed',
      'too_many_holds',
      'payouts_not_ready',
    ],
  },
} as const satisfies Record<string, Route>;
