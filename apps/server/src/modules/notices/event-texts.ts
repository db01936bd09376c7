import {
  formatInZone,
  formatMoney,
  OUTCOME_DEADLINE_DAYS,
  OUTCOME_WARNING_DAYS,
} from '@fullchair/domain';
import type { Amounts, PaymentMethod } from '@fullchair/domain';
import type { EventRow } from '../../db/tables/bookings';
import { getClientName } from '../bookings/booking-file';
import type { StoredBookingFile } from '../bookings/booking-file';
import type { EmailedEvent } from '../bookings/recipients';
import { listClientTasks } from './facts';

type Sentence = string | false | undefined;

/** A heading, then what follows it. */
type EventText = [heading: string, ...sentences: Sentence[]];

const BY_METHOD: Record<PaymentMethod, string> = {
  card: 'by card',
  paypal: 'by PayPal',
  cash: 'in cash',
};

function describeRefund({
  refundCents = 0,
  cashRefundCents = 0,
}: Partial<Amounts> = {}): Sentence[] {
  const onlineCents = refundCents - cashRefundCents;
  return [
    onlineCents > 0 && `${formatMoney(onlineCents)} is being refunded.`,
    cashRefundCents > 0 &&
      `${formatMoney(cashRefundCents)} was paid in cash, and is handed back in person.`,
  ];
}

function describeAmounts(amounts: Amounts | undefined): Sentence[] {
  if (!amounts) return [];
  const { keptCents, cardCents, owedCents } = amounts;
  return [
    keptCents > 0 && `${formatMoney(keptCents)} of what was paid is kept.`,
    ...describeRefund(amounts),
    cardCents > 0 && `${formatMoney(cardCents)} goes on the saved card.`,
    owedCents > 0 && `${formatMoney(owedCents)} is left to pay.`,
    keptCents + cardCents + owedCents === 0 && 'There is no fee.',
  ];
}

/** What each side is told about an event. */
export function describeEvent(
  event: EventRow,
  file: StoredBookingFile,
): { client?: EventText; pro?: EventText } {
  const { booking, business } = file;
  const {
    amountCents = 0,
    method = 'card',
    movedFrom = booking.start,
    reason,
    askedByClient,
  } = event.detail;
  const [client, shop, amount] = [getClientName(file), business.name, formatMoney(amountCents)];
  const money = describeAmounts(event.detail.amounts);
  const source = method === 'paypal' ? 'PayPal account' : 'card';
  const why = reason ? `Reason: “${reason}”` : undefined;
  const wasAt = `It was ${formatInZone(movedFrom, business.timezone)}.`;
  const notice = OUTCOME_DEADLINE_DAYS - OUTCOME_WARNING_DAYS;
  const refunded = describeRefund(event.detail.amounts);
  const afterUndo =
    booking.status === 'cancelled'
      ? 'Its time had gone, so the booking is cancelled.'
      : 'The booking stands again.';

  const textsByEvent: Record<EmailedEvent, { client?: EventText; pro?: EventText }> = {
    booked: {
      client: [
        "You're booked",
        `${shop} is expecting you.`,
        booking.owedCents > 0 && 'Please open your booking to pay the deposit.',
        ...listClientTasks(file),
      ],
      pro: [
        `${client} is booked in`,
        event.actor === 'client' ? 'They booked online.' : 'You added this booking.',
      ],
    },
    moved: {
      client: [
        'Your booking has moved',
        wasAt,
        booking.policyPaused &&
          'Please open it to accept the new time. Until you do, cancelling is free.',
      ],
      pro: [`${client}'s booking has moved`, wasAt],
    },
    cancelled: {
      client: [
        askedByClient ? 'Your booking is cancelled' : `${shop} had to cancel`,
        ...money,
        why,
      ],
      pro: [
        askedByClient ? `${client} cancelled` : `You cancelled ${client}'s booking`,
        ...money,
        why,
      ],
    },
    late_cancelled: {
      client: [
        'Your booking is cancelled',
        'This was after free cancellation ended.',
        ...money,
        why,
      ],
      pro: [`${client} cancelled late`, ...money, why],
    },
    no_show: {
      client: [
        'You missed your booking',
        `${shop} marked it as a no-show.`,
        ...money,
        "If that's a mistake, they can undo it.",
      ],
      pro: [`${client} was a no-show`, ...money],
    },
    no_show_undone: {
      client: ['Your no-show was taken back', afterUndo, ...refunded],
      pro: [`You undid ${client}'s no-show`, afterUndo, ...refunded],
    },
    fee_reduced: {
      client: [amountCents === 0 ? 'Your fee was waived' : `Your fee is now ${amount}`, ...money],
      pro: [
        amountCents === 0 ? `You waived ${client}'s fee` : `You reduced ${client}'s fee`,
        ...money,
      ],
    },
    forgiven: {
      client: ['Nothing left to pay', `${shop} waived the ${amount} that was owed.`],
      pro: [`You waived ${amount}`, `${client} has nothing left to pay.`],
    },
    deposit_waived: {
      client: [
        'No deposit needed',
        `${shop} no longer asks for one. You pay the full price at your visit.`,
      ],
      pro: [`You waived ${client}'s deposit`, 'They pay the full price at the visit.'],
    },
    completed: {
      client: [
        'Thanks for your visit',
        booking.owedCents > 0
          ? 'Please open your booking to pay the balance.'
          : 'This is your receipt.',
      ],
    },
    paid: {
      client: [`Receipt for ${amount}`, `You paid ${shop} ${amount} ${BY_METHOD[method]}.`],
      pro: [`${client} paid ${amount}`, `It was paid ${BY_METHOD[method]}.`],
    },
    payment_failed: {
      client: [
        `Your ${source} wasn't charged`,
        `The ${amount} charge didn't go through.`,
        booking.confirmedAt === null && "This time isn't booked.",
        'Please open your booking to try another way.',
      ],
      pro: [
        `${client}'s ${source} wasn't charged`,
        booking.owedCents > 0 &&
          `${formatMoney(booking.owedCents)} is still owed. You can retry, send the pay link, take cash or waive it.`,
      ],
    },
    refunded: { client: [`${shop} gave you a refund`, ...refunded] },
    refund_sent: {
      client: [
        `${amount} refunded`,
        `It goes back ${BY_METHOD[method]}, and can take up to 10 days to show.`,
      ],
    },
    refund_failed: {
      client: [
        'Your refund is delayed',
        `The ${amount} refund didn't go through. We'll keep trying, and email you when it does.`,
      ],
      pro: [
        `${client}'s refund is delayed`,
        `The ${amount} refund didn't go through. We'll keep trying.`,
      ],
    },
    dispute_open: {
      pro: [
        `${client} disputed ${amount}`,
        "It's held back until the dispute is decided. The booking has the record of what they accepted.",
      ],
    },
    dispute_won: { pro: ['You won the dispute', `${amount} is no longer held back.`] },
    dispute_lost: { pro: ['The dispute was lost', `${amount} has gone back to ${client}.`] },
    outcome_overdue: {
      pro: [
        `What happened with ${client}?`,
        `This booking has no outcome. Record one within ${notice} days, or its ${amount} deposit is refunded.`,
      ],
    },
    expired: {
      client: [
        'Your deposit is coming back',
        `${shop} recorded no outcome for this booking, so ${amount} is being refunded.`,
      ],
      pro: [
        `${client}'s deposit was refunded`,
        `The booking had no outcome after ${OUTCOME_DEADLINE_DAYS} days.`,
      ],
    },
  };
  return textsByEvent[event.type as EmailedEvent];
}
