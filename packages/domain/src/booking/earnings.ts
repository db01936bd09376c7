import { entryOf, NO_POSITION, positionChange } from '../ledger/position';
import type { LedgerEntry, LedgerKind, Position } from '../ledger/position';
import { feesAdded, feesFor, NO_FEES } from '../money/fees';
import type { Fees } from '../money/fees';
import { coveredBy, subtractParts, totalOf } from '../money/parts';
import { billOf, collectedPayments, keptOf } from './balance';
import { hasPolicyFee } from './records';
import type { BookingFile, BookingRecord } from './records';

export interface Earnings {
  position: Position;
  feesByPayment: Map<string, Fees>;
}

/**
 * Applies each payment to the bill in turn. Fees are worked out on the running total, so they round
 * once for the booking and its payments' shares add up to them.
 */
export function earningsOf(file: BookingFile): Earnings {
  const { plan } = file.booking;
  const bill = billOf(file.booking);
  const feesByPayment = new Map<string, Fees>();
  let position = NO_POSITION;
  let cashServiceCents = 0;

  for (const payment of collectedPayments(file)) {
    const earned = coveredBy(bill, totalOf(position) + keptOf(payment));
    const added = subtractParts(earned, position);
    const disputedCents = payment.disputedCents - payment.chargedBackCents;
    const isCash = payment.method === 'cash';
    if (isCash) cashServiceCents += added.serviceCents;
    const fees = plan ? feesFor({ plan, ...earned, cashCents: cashServiceCents }) : NO_FEES;
    feesByPayment.set(payment.id, feesAdded(position, fees));
    position = {
      ...earned,
      ...fees,
      cashCents: position.cashCents + (isCash ? totalOf(added) : 0),
      disputedCents: position.disputedCents + Math.min(disputedCents, totalOf(added)),
    };
  }
  return { position, feesByPayment };
}

function getEntryKind(booking: BookingRecord, changeCents: number): LedgerKind {
  if (booking.status === 'completed') return changeCents < 0 ? 'refund' : 'sale';
  if (hasPolicyFee(booking)) return changeCents < 0 ? 'fee_waiver' : 'policy_fee';
  // Only undoing a no-show takes a booking with earnings to any other status.
  return 'no_show_undone';
}

/** The entries that bring a booking's ledger from what was posted to `position`. */
export function entriesToReach(file: BookingFile, position: Position): LedgerEntry[] {
  const { disputedCents, ...change } = positionChange(file.posted, position);

  const entries: LedgerEntry[] = [];
  if (Object.values(change).some((cents) => cents !== 0)) {
    entries.push(
      entryOf(getEntryKind(file.booking, totalOf(change)), { ...change, disputedCents: 0 }),
    );
  }
  if (disputedCents !== 0) entries.push(entryOf('dispute', { ...NO_POSITION, disputedCents }));
  return entries;
}
