import type { Amounts } from './quote';
import type { PaymentMethod } from './records';

export const ACTORS = ['client', 'pro', 'system'] as const;

export const EVENT_TYPES = [
  'released',
  'booked',
  'accepted',
  'moved',
  'checked_in',
  'check_in_undone',
  'completed',
  'cancelled',
  'late_cancelled',
  'no_show',
  'no_show_undone',
  'fee_reduced',
  'forgiven',
  'deposit_waived',
  'refunded',
  'collecting',
  'paid',
  'payment_failed',
  'refund_sent',
  'refund_failed',
  'dispute_open',
  'dispute_won',
  'dispute_lost',
  'outcome_overdue',
  'expired',
] as const;

export type Actor = (typeof ACTORS)[number];
export type EventType = (typeof EVENT_TYPES)[number];

export interface EventDetail {
  amountCents?: number;
  method?: PaymentMethod;
  amounts?: Amounts;
  /** The start before a move. */
  movedFrom?: number;
  /** Set when the pro records a cancellation that the client asked for. */
  askedByClient?: boolean;
  reason?: string;
}

/** One line of a booking's history: who did what. */
export interface BookingEvent {
  type: EventType;
  actor: Actor;
  detail?: EventDetail;
  /** Makes a repeat of the same request harmless. */
  requestId?: string;
}
