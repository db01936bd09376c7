import {
  balanceOf,
  formatInZone,
  formatMoney,
  hasPolicyFee,
  isOpen,
  originalBill,
  percentOf,
  totalOf,
} from '@fullchair/domain';
import type { Role, Term } from '@fullchair/domain';
import type { Fact } from '../../platform/layout';
import type { StoredBookingFile } from '../bookings/booking-file';
import { getCurrentTerms, hasCardTerms } from '../bookings/views';

function listMoneyFacts(file: StoredBookingFile): Fact[] {
  const { booking, business } = file;
  const { paidCents, owedCents, writtenOffCents } = balanceOf(file);
  const bill = originalBill(booking);
  const taxCents = percentOf(booking.servicePriceCents, business.taxRatePct);
  const amounts: [string, number][] = isOpen(booking)
    ? [
        ['Price', booking.servicePriceCents],
        ['Tax', taxCents],
        ['Deposit paid', paidCents],
        ['Deposit to pay', owedCents],
        ['Due at the visit', booking.servicePriceCents + taxCents - paidCents - owedCents],
      ]
    : [
        [hasPolicyFee(booking) ? 'Fee' : 'Price', bill.serviceCents],
        ['Tax', bill.taxCents],
        ['Tip', bill.tipCents],
        ['Refunded or waived', totalOf(booking.credited)],
        ['Paid', paidCents],
        ['Still owed', owedCents],
        ['Written off', writtenOffCents],
      ];
  return amounts
    .filter(([, cents]) => cents > 0)
    .map(([label, cents]) => [label, formatMoney(cents)]);
}

export function listBookingFacts(file: StoredBookingFile): Fact[] {
  const { booking, business } = file;
  return [
    ['Service', booking.serviceName],
    ['When', formatInZone(booking.start, business.timezone)],
    ['Where', `${business.name}, ${business.address}, ${business.city}`],
    ...listMoneyFacts(file),
  ];
}

/** The policy that binds the client now. There is none while a move waits to be accepted. */
export function getBindingTerms(file: StoredBookingFile, now: number): Term[] | undefined {
  if (!isOpen(file.booking) || file.booking.policyPaused) return undefined;
  const { withCard, withoutCard } = getCurrentTerms(file, now);
  return hasCardTerms(file) ? withCard : withoutCard;
}

/** The footer's `reason` in an email about a booking. */
export function describeEmailReason({ business }: StoredBookingFile, recipient: Role): string {
  return recipient === 'pro'
    ? `you take bookings for ${business.name} through Fullchair`
    : `${business.name} manages your booking through Fullchair`;
}

/** Sentences for what the client still has to do before the visit. */
export function listClientTasks({ booking, forms, paperwork }: StoredBookingFile): string[] {
  const formNames = forms
    .filter(({ signedAt }) => signedAt === null)
    .map(({ name }) => `“${name}”`);
  const tasks = [
    booking.acceptance === null && 'The policy is waiting for you to accept.',
    formNames.length > 0 && `Please fill in ${formNames.join(' and ')} before you come.`,
    paperwork?.isIdChecked === false && 'Bring a photo ID.',
  ];
  return tasks.filter((task) => task !== false);
}
