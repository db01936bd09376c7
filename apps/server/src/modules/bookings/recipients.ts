import type { EventType, Role } from '@fullchair/domain';
import type { EventRow } from '../../db/tables/bookings';
import { getClientEmail } from './booking-file';
import type { StoredBookingFile } from './booking-file';

interface RecordedEvent {
  event: EventRow;
  /** Every event of the same change. */
  batch: EventRow[];
  file: StoredBookingFile;
}

type RecipientRule = Role[] | ((recorded: RecordedEvent) => Role[]);

const BOTH: Role[] = ['client', 'pro'];

const RULES_BY_EVENT = {
  booked: ({ event, file: { booking } }) =>
    booking.source === 'walk_in' || booking.end <= event.at ? [] : BOTH,
  moved: BOTH,
  // A pro is not told of the cancellations that closing their business causes.
  cancelled: ({ file }) => (file.business.closedAt === null ? BOTH : ['client']),
  late_cancelled: BOTH,
  no_show: BOTH,
  no_show_undone: BOTH,
  fee_reduced: BOTH,
  forgiven: BOTH,
  deposit_waived: BOTH,
  expired: BOTH,
  // When the balance is collected at once, its receipt doubles as the bill.
  completed: ({ event: { detail } }) =>
    detail.amounts?.cardCents || detail.amounts?.cashCents ? [] : ['client'],
  paid({ event, batch }) {
    // The confirmation doubles as the deposit's receipt.
    if (batch.some(({ type }) => type === 'booked')) return [];
    return event.actor === 'client' ? BOTH : ['client'];
  },
  payment_failed({ event, file }) {
    // The payer has already seen the failure on the provider's page.
    if (event.actor === 'client') return [];
    return file.booking.confirmedAt === null ? ['client'] : BOTH;
  },
  // An online refund is emailed as `refund_sent`, once the provider has made it.
  refunded: ({ event }) => (event.detail.amounts?.cashRefundCents ? ['client'] : []),
  refund_sent: ['client'],
  refund_failed: BOTH,
  dispute_open: ['pro'],
  dispute_won: ['pro'],
  dispute_lost: ['pro'],
  outcome_overdue: ['pro'],
} satisfies Partial<Record<EventType, RecipientRule>>;

export type EmailedEvent = keyof typeof RULES_BY_EVENT;

/** Returns the sides that are emailed about an event. */
export function listRecipients(recorded: RecordedEvent): Role[] {
  const rules: Partial<Record<EventType, RecipientRule>> = RULES_BY_EVENT;
  const rule = rules[recorded.event.type] ?? [];
  const roles = typeof rule === 'function' ? rule(recorded) : rule;
  return roles.filter((role) => role === 'pro' || getClientEmail(recorded.file));
}
