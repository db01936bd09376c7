import {
  acceptanceOf,
  amountDue,
  clientActions,
  formatDate,
  found,
  isOpen,
  requireOpen,
  zonedTime,
} from '@fullchair/domain';
import type { AmountDue, BookingEvent, PaymentKind } from '@fullchair/domain';
import type { PaymentRow } from '../../db/tables/payments';
import type { Context } from '../../platform/context';
import { intendApproval, openPayPage } from '../payments/intents';
import type { Charge, Payer } from '../payments/intents';
import type { StoredBookingFile } from './booking-file';
import { commitChange } from './commit';
import type { Change } from './commit';

const KIND_NAMES: Record<PaymentKind, string> = {
  deposit: 'Deposit',
  balance: 'Balance',
  fee: 'Policy fee',
  plan: 'Plan',
  card: 'Card',
};

export interface StartedPayment {
  file: StoredBookingFile;
  payment: PaymentRow;
}

export function buildBookingCharge(
  { booking, business }: StoredBookingFile,
  { kind, amountCents }: AmountDue,
  addedTipCents = 0,
): Charge {
  const date = formatDate(zonedTime(booking.start, business.timezone), 'short');
  const purpose = KIND_NAMES[kind] + (addedTipCents > 0 ? ' and tip' : '');
  return {
    kind,
    amountCents: amountCents + addedTipCents,
    addedTipCents,
    businessId: business.id,
    bookingId: booking.id,
    description: `${purpose} for ${booking.serviceName} at ${business.name}, ${date}`,
  };
}

/** The client's acceptance of the policy as the booking now stands. */
export function buildAcceptanceChange(
  file: StoredBookingFile,
  acceptance: Parameters<typeof acceptanceOf>[1],
): Required<Pick<Change, 'changes' | 'events'>> {
  const isNewAcceptance = file.booking.acceptance === null || file.booking.policyPaused;
  const events: BookingEvent[] = isNewAcceptance ? [{ type: 'accepted', actor: 'client' }] : [];
  return { changes: { acceptance: acceptanceOf(file, acceptance), policyPaused: false }, events };
}

/** Records a payment for what is due. Paying a deposit accepts the policy for that method. */
export async function startPaying(
  tx: Context,
  file: StoredBookingFile,
  payer: Payer,
  tipCents = 0,
): Promise<StartedPayment> {
  requireOpen(clientActions(file, tx.now()).pay);
  const payments = await intendApproval(
    tx,
    buildBookingCharge(file, found(amountDue(file)), tipCents),
    payer,
    file.payments,
  );
  const acceptance = {
    at: tx.now(),
    via: payer.payerId ? 'account' : 'link',
    withCard: payer.method === 'card',
  } as const;
  const accepted = isOpen(file.booking) ? buildAcceptanceChange(file, acceptance) : {};
  return { file: await commitChange(tx, file, { ...accepted, payments }), payment: payments[0] };
}

export function openBookingPayPage(
  ctx: Context,
  { file, payment }: StartedPayment,
): Promise<string> {
  const { booking, account } = file;
  return openPayPage(ctx, payment, {
    cardTerms: isOpen(booking) ? (booking.acceptance?.cardTerms ?? null) : null,
    payerEmail: payment.payerId && account ? account.email : null,
  });
}
