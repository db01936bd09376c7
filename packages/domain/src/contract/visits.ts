import { z } from 'zod';
import { CLIENT_ACTIONS } from '../booking/actions';
import {
  actionState,
  amounts,
  bookingDetail,
  bookingSummary,
  onlineMethod,
  termsByMethod,
} from './booking-shapes';
import { availability, dateSpan, provider } from './discovery';
import {
  cents,
  confirmed,
  day,
  line,
  offset,
  pageOf,
  price,
  start,
  surface,
  zoned,
} from './fields';
import type { Route } from './route';

// A visit is a booking as its client sees it.

export const byRef = z.object({
  ref: line(100).meta({
    description: "The booking's id, for its signed-in client, or its link's token",
  }),
});

const visitSummary = bookingSummary.extend({ provider, today: day });

const visit = bookingDetail.extend({
  provider,
  methods: z.array(onlineMethod),
  canAddTip: z.boolean(),
  /** The tip of the latest payment, for a retry to start from. */
  lastTipCents: cents,
  /** The start that the client had accepted, while the pro's move waits for their acceptance. */
  movedFrom: zoned.nullable(),
  calendarUrl: z.string(),
  actions: z.partialRecord(z.enum(CLIENT_ACTIONS), actionState),
});

export type VisitSummary = z.infer<typeof visitSummary>;
export type Visit = z.infer<typeof visit>;

const oneVisit = { access: 'public', topics: ['bookings'], params: byRef } as const;
const ACTION_REFUSALS = ['not_found', 'link_expired', 'action_closed'] as const;

export const visitRoutes = {
  listVisits: {
    method: 'GET',
    path: '/bookings',
    summary: "The user's bookings as a client",
    access: 'user',
    topics: ['bookings'],
    input: z.object({ when: z.enum(['upcoming', 'past']), offset }),
    output: pageOf(visitSummary),
  },
  getVisit: {
    ...oneVisit,
    method: 'GET',
    path: '/bookings/:ref',
    summary: 'One booking, with what its client may do',
    output: visit,
    refusals: ['not_found', 'link_expired'],
  },
  syncVisit: {
    ...oneVisit,
    method: 'POST',
    path: '/bookings/:ref/sync',
    summary: "Ask the provider about the booking's open payments now",
    output: visit,
    refusals: ['not_found', 'link_expired'],
  },
  payVisit: {
    ...oneVisit,
    method: 'POST',
    path: '/bookings/:ref/payments',
    summary: 'Start paying what is due',
    input: z.object({
      method: onlineMethod,
      /** What is due, without the tip. */
      amountCents: cents,
      tipCents: price.default(0),
      /** The start that the accepted terms named. Needed for a deposit or a card. */
      acceptedStart: start.optional(),
      surface,
      confirmed,
    }),
    output: z.object({ payUrl: z.string() }),
    refusals: [
      ...ACTION_REFUSALS,
      'amount_changed',
      'offer_changed',
      'needs_confirmation',
      'provider_unavailable',
    ],
  },
  acceptVisitPolicy: {
    ...oneVisit,
    method: 'POST',
    path: '/bookings/:ref/acceptance',
    summary: "Accept the policy for the booking's time",
    input: z.object({ acceptedStart: start }),
    output: visit,
    refusals: [...ACTION_REFUSALS, 'offer_changed'],
  },
  quoteVisitCancel: {
    ...oneVisit,
    method: 'GET',
    path: '/bookings/:ref/cancellation',
    summary: 'What cancelling now would refund, keep and charge',
    output: z.object({ isLate: z.boolean(), feeCents: cents, amounts }),
    refusals: ACTION_REFUSALS,
  },
  cancelVisit: {
    ...oneVisit,
    method: 'POST',
    path: '/bookings/:ref/cancellation',
    summary: 'Cancel for the amounts shown. A repeat changes nothing',
    input: z.object({ shown: amounts }),
    output: visit,
    refusals: [...ACTION_REFUSALS, 'amount_changed'],
  },
  getVisitTimes: {
    ...oneVisit,
    method: 'GET',
    path: '/bookings/:ref/times',
    summary: 'The starts that the booking could move to',
    input: dateSpan,
    output: availability,
    refusals: ['not_found', 'link_expired'],
  },
  previewVisitMove: {
    ...oneVisit,
    method: 'GET',
    path: '/bookings/:ref/move',
    summary: 'The policy as it would read at another start',
    input: z.object({ start }),
    output: termsByMethod,
    refusals: ['not_found', 'link_expired'],
  },
  moveVisit: {
    ...oneVisit,
    method: 'POST',
    path: '/bookings/:ref/move',
    summary: 'Move the booking, with its deposit',
    input: z.object({ start }),
    output: visit,
    refusals: [...ACTION_REFUSALS, 'slot_taken', 'time_not_offered'],
  },
} as const satisfies Record<string, Route>;
