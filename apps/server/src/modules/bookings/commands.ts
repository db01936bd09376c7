import {
  centsToCollect,
  decide,
  isOpen,
  nextPaymentKind,
  quoteOf,
  requireAsQuoted,
  withBooking,
} from '@fullchair/domain';
import type {
  Actor,
  Amounts,
  BookingEvent,
  Command,
  Decision,
  EventType,
  Plan,
  Quote,
} from '@fullchair/domain';
import type { PaymentRow } from '../../db/tables/payments';
import type { Context } from '../../platform/context';
import { intendCardCharge, recordCash } from '../payments/intents';
import type { StoredBookingFile } from './booking-file';
import { listBusyTimes } from './busy';
import { commitChange } from './commit';
import { buildBookingCharge } from './paying';

export interface Quoted {
  file: StoredBookingFile;
  command: Command;
  decision: Decision;
  quote: Quote;
}

interface Confirmation {
  actor: Actor;
  shown: Amounts;
  reason?: string;
  requestId?: string;
}

const EVENTS: Record<Command['action'], EventType> = {
  complete: 'completed',
  cancel: 'cancelled',
  markNoShow: 'no_show',
  undoCheckIn: 'check_in_undone',
  undoNoShow: 'no_show_undone',
  reduceFee: 'fee_reduced',
  refund: 'refunded',
  forgive: 'forgiven',
  chargeCard: 'collecting',
  recordCash: 'collecting',
};

function getEventType({ action }: Command, quote: Quote): EventType {
  if (action === 'cancel' && quote.status === 'late_cancelled') return 'late_cancelled';
  if (action === 'forgive' && isOpen(quote)) return 'deposit_waived';
  return EVENTS[action];
}

export async function buildQuote(
  ctx: Context,
  file: StoredBookingFile,
  command: Command,
  plan: Plan,
): Promise<Quoted> {
  const { id, businessId, start, busyUntil } = file.booking;
  const isTimeFree =
    command.action === 'undoNoShow' &&
    (await listBusyTimes(ctx, [businessId], { start, end: busyUntil }, { bookingId: id }))
      .length === 0;
  const decision = decide(file, command, { now: ctx.now(), plan, isTimeFree });
  return { file, command, decision, quote: quoteOf(file, decision, ctx.now()) };
}

async function collectRemainder(
  tx: Context,
  file: StoredBookingFile,
  { collect }: Decision,
): Promise<PaymentRow[]> {
  const amountCents = centsToCollect(file, collect);
  if (amountCents === 0) return [];
  const charge = buildBookingCharge(file, { kind: nextPaymentKind(file.booking), amountCents });
  return [
    collect === 'cash'
      ? await recordCash(tx, charge)
      : await intendCardCharge(tx, charge, file.booking.savedCardId),
  ];
}

/** Executes a quoted command. Throws unless its amounts equal `shown`. */
export async function executeCommand(
  tx: Context,
  { file, command, decision, quote }: Quoted,
  { actor, shown, reason = '', requestId }: Confirmation,
): Promise<StoredBookingFile> {
  requireAsQuoted(quote, decision.collect, shown);
  const payments = await collectRemainder(
    tx,
    withBooking<StoredBookingFile>(file, decision.changes),
    decision,
  );

  const cancellation = command.action === 'cancel' ? { by: command.askedBy, reason } : undefined;

  const amountCents =
    command.action === 'forgive' ? file.booking.owedCents : quote.bill.serviceCents;
  const detail = {
    amountCents,
    amounts: quote.amounts,
    reason,
    askedByClient: cancellation?.by === 'client',
  };
  const events: BookingEvent[] = [{ type: getEventType(command, quote), actor, detail, requestId }];
  const { cashCents } = quote.amounts;
  if (cashCents > 0)
    events.push({ type: 'paid', actor, detail: { amountCents: cashCents, method: 'cash' } });

  return commitChange(tx, file, {
    changes: { ...decision.changes, ...(cancellation && { cancellation }) },
    payments,
    events,
  });
}

export function recordCheckIn(tx: Context, file: StoredBookingFile): Promise<StoredBookingFile> {
  return commitChange(tx, file, {
    changes: { status: 'checked_in' },
    events: [{ type: 'checked_in', actor: 'pro' }],
  });
}
