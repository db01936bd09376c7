import { formatMoney, percentOf, shareOf } from '../money/cents';
import { coveredBy, NO_PARTS, subtractParts, totalOf } from '../money/parts';
import type { Parts } from '../money/parts';
import type { Plan } from '../plans/plans';
import { Refusal } from '../refusals';
import { balanceOf, billOf, originalBill } from './balance';
import { isOpen, withBooking } from './records';
import type { BookingFile, BookingRecord, BookingStatus } from './records';
import { onlinePaymentObstacle, savedCardObstacle } from './saved-card';
import { isInsideWindow, lateCancelFee, noShowFee } from './terms';

export const COLLECTION_WAYS = ['saved_card', 'link', 'cash'] as const;

/** How the rest of a bill is collected. By link, it is owed until the client pays. */
export type CollectionWay = (typeof COLLECTION_WAYS)[number];

/** A change that can move money. Each is quoted before it is made. */
export type Command =
  | { action: 'complete'; priceCents: number; tipCents: number; collect: CollectionWay }
  | { action: 'cancel'; askedBy: 'client' | 'pro'; feeCents?: number }
  | { action: 'markNoShow'; feeCents?: number }
  | { action: 'reduceFee'; feeCents: number }
  | { action: 'refund'; serviceCents: number; tipCents: number }
  | { action: 'undoCheckIn' | 'undoNoShow' | 'chargeCard' | 'recordCash' | 'forgive' };

interface Circumstances {
  now: number;
  plan: Plan;
  /** Whether a no-show's time could be given back to it. */
  isTimeFree: boolean;
}

export interface Decision {
  changes: Partial<BookingRecord>;
  collect: CollectionWay;
}

function atMost(field: string, cents: number, limitCents: number): number {
  if (cents > limitCents) throw Refusal.ofField(field, `Enter at most ${formatMoney(limitCents)}.`);
  return cents;
}

function outcome(
  status: BookingStatus,
  billedCents: number,
  at: Circumstances,
): Partial<BookingRecord> {
  return { status, billedCents, credited: NO_PARTS, outcomeAt: at.now, plan: at.plan };
}

/** A policy fee goes on the saved card if the client agreed to that, and is otherwise owed. */
function chargingFee(file: BookingFile, changes: Partial<BookingRecord>, now: number): Decision {
  const canCharge = savedCardObstacle(withBooking(file, changes), now) === null;
  return { changes, collect: canCharge ? 'saved_card' : 'link' };
}

/** Returns `booking.credited` with the last `unpaidCents` of the bill added. */
function creditUnpaid(booking: BookingRecord, unpaidCents: number): Parts {
  const bill = billOf(booking);
  return subtractParts(originalBill(booking), coveredBy(bill, totalOf(bill) - unpaidCents));
}

function refundChanges(
  file: BookingFile,
  refund: { serviceCents: number; tipCents: number },
): Partial<BookingRecord> {
  const { booking } = file;
  const { billedCents } = booking;
  const bill = billOf(booking);
  if (refund.serviceCents + refund.tipCents === 0) {
    throw Refusal.ofField('serviceCents', 'Enter an amount to refund.');
  }
  // A written-off remainder is credited first, or it would be deducted from the refund.
  const credited = creditUnpaid(booking, balanceOf(file).writtenOffCents);
  const serviceCents = Math.min(
    billedCents,
    credited.serviceCents + atMost('serviceCents', refund.serviceCents, bill.serviceCents),
  );
  const tipCents = Math.min(
    booking.tipCents,
    credited.tipCents + atMost('tipCents', refund.tipCents, bill.tipCents),
  );
  return {
    credited: {
      serviceCents,
      taxCents:
        serviceCents === 0
          ? credited.taxCents
          : Math.max(credited.taxCents, shareOf(booking.taxCents, serviceCents, billedCents)),
      tipCents,
    },
  };
}

function forgiveChanges(file: BookingFile): Partial<BookingRecord> {
  const { booking } = file;
  if (isOpen(booking)) return { depositCents: 0 };
  return { credited: creditUnpaid(booking, balanceOf(file).owedCents) };
}

/** What a command does to a booking. Whether it is allowed is for `proActions` or `clientActions`. */
export function decide(file: BookingFile, command: Command, at: Circumstances): Decision {
  const { booking, business } = file;
  const only = (changes: Partial<BookingRecord>): Decision => ({ changes, collect: 'link' });
  const feeOf = (fullCents: number, askedCents = fullCents): number =>
    atMost('feeCents', askedCents, fullCents);

  switch (command.action) {
    case 'complete': {
      const { priceCents, tipCents, collect } = command;
      const taxCents = percentOf(priceCents, business.taxRatePct);
      return { changes: { ...outcome('completed', priceCents, at), tipCents, taxCents }, collect };
    }
    case 'cancel': {
      const isLate = command.askedBy === 'client' && isInsideWindow(booking, at.now);
      if (!isLate) return only(outcome('cancelled', 0, at));
      const feeCents = feeOf(lateCancelFee(booking, at.now), command.feeCents);
      return chargingFee(file, outcome('late_cancelled', feeCents, at), at.now);
    }
    case 'markNoShow': {
      const feeCents = feeOf(noShowFee(booking), command.feeCents);
      return chargingFee(file, outcome('no_show', feeCents, at), at.now);
    }
    case 'undoCheckIn':
      return only({ status: 'booked' });
    case 'undoNoShow':
      return only(
        at.isTimeFree
          ? { ...outcome('booked', 0, at), outcomeAt: null, plan: null }
          : outcome('cancelled', 0, at),
      );
    case 'reduceFee': {
      const waivedCents =
        booking.billedCents - feeOf(billOf(booking).serviceCents - 1, command.feeCents);
      return only({ credited: { ...NO_PARTS, serviceCents: waivedCents } });
    }
    case 'refund':
      return only(refundChanges(file, command));
    case 'forgive':
      return only(forgiveChanges(file));
    case 'chargeCard':
      return { changes: {}, collect: 'saved_card' };
    case 'recordCash':
      return { changes: {}, collect: 'cash' };
  }
}

/** Why each way of collecting the booking's present bill is closed, or null where it is open. */
export function collectionObstacles(
  file: BookingFile,
  now: number,
): Record<CollectionWay, string | null> {
  return {
    saved_card: savedCardObstacle(file, now),
    link: onlinePaymentObstacle(file),
    cash: null,
  };
}

/** What is taken on the spot. Cash can settle a remainder too small for a card. */
export function centsToCollect(file: BookingFile, way: CollectionWay): number {
  const { owedCents, writtenOffCents } = balanceOf(file);
  return { saved_card: owedCents, link: 0, cash: owedCents + writtenOffCents }[way];
}
