import { z } from 'zod';
import { PRO_ACTIONS } from '../booking/actions';
import { COLLECTION_WAYS } from '../booking/decide';
import { ACTORS, EVENT_TYPES } from '../booking/events';
import { BOOKING_SOURCES, PAYMENT_METHODS } from '../booking/records';
import {
  actionState,
  amounts,
  bookingDetail,
  bookingStatus,
  bookingSummary,
  breakdown,
  parts,
} from './booking-shapes';
import { clientInput, clientSummary } from './client-shapes';
import { byId, cents, confirmed, date, id, line, MAX_LENGTHS, price, time, zoned } from './fields';
import type { Route } from './route';

// An appointment is a booking as its pro sees it.

const whoIsComing = {
  source: z.enum(BOOKING_SOURCES),
  clientName: z.string(),
  /** Null for a guest, and for a new client's hold. */
  client: clientSummary.nullable(),
};

export const appointmentSummary = bookingSummary.extend(whoIsComing);

const historyLine = z.object({
  id: z.number(),
  at: zoned,
  actor: z.enum(ACTORS),
  type: z.enum(EVENT_TYPES),
  amountCents: cents.optional(),
  method: z.enum(PAYMENT_METHODS).optional(),
  movedFrom: zoned.optional(),
  reason: z.string().optional(),
});

const appointment = bookingDetail.extend({
  ...whoIsComing,
  zoneName: z.string(),
  payLink: z.string(),
  /** Whether the saved card could pay for completing the booking now, at its booked price. */
  canCompleteOnCard: z.boolean(),
  /** What has been collected and earned so far. Null before the outcome. */
  breakdown: breakdown.nullable(),
  /** `record` is the evidence as plain text, ready to share. */
  acceptance: z.object({ at: zoned, record: z.string() }).nullable(),
  /** Null where the trade needs none. */
  idCheck: z.object({ at: zoned.nullable() }).nullable(),
  history: z.array(historyLine),
  actions: z.partialRecord(z.enum(PRO_ACTIONS), actionState),
});

const command = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('complete'),
    priceCents: price,
    tipCents: price,
    collect: z.enum(COLLECTION_WAYS),
  }),
  z.object({
    action: z.literal('cancel'),
    askedBy: z.enum(['client', 'pro']),
    feeCents: price.optional(),
  }),
  z.object({ action: z.literal('markNoShow'), feeCents: price.optional() }),
  z.object({ action: z.literal('reduceFee'), feeCents: price }),
  z.object({ action: z.literal('refund'), serviceCents: price, tipCents: price }),
  z.object({
    action: z.enum(['undoCheckIn', 'undoNoShow', 'chargeCard', 'recordCash', 'forgive']),
  }),
]);

const quote = z.object({
  status: bookingStatus,
  bill: parts,
  amounts,
  writtenOffCents: cents,
  breakdown: breakdown.nullable(),
  obstacles: z.record(z.enum(COLLECTION_WAYS), z.string().nullable()),
});

const oneAppointment = { access: 'pro', topics: ['bookings'], params: byId } as const;
const ACTION_REFUSALS = ['not_found', 'action_closed', 'needs_confirmation'] as const;

export const appointmentRoutes = {
  addAppointment: {
    method: 'POST',
    path: '/business/bookings',
    summary: 'Book a client in by hand',
    access: 'pro',
    topics: ['bookings'],
    input: z.object({
      /** Becomes the booking's id, so that a repeat returns the same booking. */
      requestId: id,
      serviceId: id,
      date,
      time,
      client: z.union([byId, clientInput]),
      askDeposit: z.boolean(),
      confirmed,
    }),
    output: appointment,
    refusals: ['not_found', 'slot_taken', 'needs_confirmation', 'payouts_not_ready'],
  },
  getAppointment: {
    ...oneAppointment,
    method: 'GET',
    path: '/business/bookings/:id',
    summary: 'One booking, with its history and what the pro may do',
    output: appointment,
    refusals: ['not_found'],
  },
  checkIn: {
    ...oneAppointment,
    method: 'POST',
    path: '/business/bookings/:id/check-in',
    summary: 'Check the client in',
    input: z.object({ confirmed }),
    output: appointment,
    refusals: ACTION_REFUSALS,
  },
  moveAppointment: {
    ...oneAppointment,
    method: 'POST',
    path: '/business/bookings/:id/move',
    summary: 'Move the booking, with its deposit',
    input: z.object({ date, time, confirmed }),
    output: appointment,
    refusals: [...ACTION_REFUSALS, 'slot_taken'],
  },
  quoteCommand: {
    ...oneAppointment,
    method: 'POST',
    path: '/business/bookings/:id/quote',
    summary: 'What a command would do to the money, without doing it',
    input: z.object({ command }),
    output: quote,
    refusals: ['not_found', 'action_closed'],
  },
  runCommand: {
    ...oneAppointment,
    method: 'POST',
    path: '/business/bookings/:id/commands',
    summary: 'Complete, cancel, mark a no-show, collect, waive or refund, for the amounts shown',
    input: z.object({
      /** A repeat with the same id changes nothing. */
      requestId: id,
      command,
      shown: amounts,
      reason: line(MAX_LENGTHS.commandReason).default(''),
      confirmed,
    }),
    output: appointment,
    refusals: [...ACTION_REFUSALS, 'amount_changed'],
  },
} as const satisfies Record<string, Route>;

export type AppointmentSummary = z.infer<typeof appointmentSummary>;
export type Appointment = z.infer<typeof appointment>;
export type HistoryLine = z.infer<typeof historyLine>;
