import { sumOf } from '../money/cents';
import { Refusal } from '../refusals';
import { MINUTE } from '../time/dates';
import { formatDateTime, formatHours, formatTime } from '../time/format';
import { dateOf, localDate, zonedTime } from '../time/zones';
import { amountDue, balanceOf, billOf, collectedPayments, refundableOf } from './balance';
import { isHold, isLapsedHold } from './hold';
import { hasPolicyFee, isOpen } from './records';
import type { BookingFile } from './records';
import { onlinePaymentObstacle, savedCardObstacle } from './saved-card';
import { isInsideWindow, lateCancelFee, noShowFee } from './terms';

const NO_SHOW_AFTER_MINUTES = 15;

export const PRO_ACTIONS = [
  'checkIn',
  'undoCheckIn',
  'complete',
  'move',
  'cancel',
  'markNoShow',
  'undoNoShow',
  'reduceFee',
  'refund',
  'chargeCard',
  'sendPayLink',
  'recordCash',
  'forgive',
] as const;
export const CLIENT_ACTIONS = ['pay', 'acceptPolicy', 'move', 'cancel'] as const;

type ProAction = (typeof PRO_ACTIONS)[number];
type ClientAction = (typeof CLIENT_ACTIONS)[number];

export interface ActionState {
  /** Null when the action is open. */
  closedBecause: string | null;
  /** The fee, debt or refund at stake. */
  amountCents: number;
}

/** An action that makes no sense for the booking is left out. One that must wait says why. */
type Actions<Name extends string> = Partial<Record<Name, ActionState>>;

function action(amountCents = 0, closedBecause: string | null = null): ActionState {
  return { amountCents, closedBecause };
}

function noShowWait({ booking, business }: BookingFile, now: number): string | null {
  const opensAt = booking.start + NO_SHOW_AFTER_MINUTES * MINUTE;
  if (now >= opensAt) return null;
  const opens = zonedTime(opensAt, business.timezone);
  const isToday = dateOf(opens) === localDate(now, business.timezone);
  return `Opens ${isToday ? `at ${formatTime(opens)}` : formatDateTime(opens)}`;
}

function missingPaperwork({ paperwork }: BookingFile): string | null {
  const missing = [
    paperwork?.isConsentSigned === false && 'a signed consent form',
    paperwork?.isIdChecked === false && 'an ID check',
  ].filter(Boolean);
  return missing.length > 0 ? `Needs ${missing.join(' and ')} first.` : null;
}

function refundAction(file: BookingFile): ActionState {
  const { owedCents, processingCents } = balanceOf(file);
  const refundable = sumOf(collectedPayments(file), refundableOf);
  if (processingCents > 0) return action(0, 'A payment is still going through.');
  if (owedCents > 0) return action(0, 'Collect or waive the balance first.');
  return action(refundable, refundable > 0 ? null : "A disputed payment can't also be refunded.");
}

export function proActions(file: BookingFile, now: number): Actions<ProAction> {
  const { booking } = file;
  if (booking.confirmedAt === null) return {};
  const { owedCents, paidCents } = balanceOf(file);
  const feeCents = hasPolicyFee(booking) ? billOf(booking).serviceCents : 0;
  const actions: Actions<ProAction> = {};

  if (booking.status === 'booked') {
    actions.checkIn = action(0, missingPaperwork(file));
    actions.move = action();
    actions.markNoShow = action(noShowFee(booking), noShowWait(file, now));
  }
  if (isOpen(booking)) {
    actions.complete = action(0, missingPaperwork(file));
    actions.cancel = action(lateCancelFee(booking, now));
  }
  if (booking.status === 'checked_in' && booking.source !== 'walk_in')
    actions.undoCheckIn = action();
  if (booking.status === 'no_show') actions.undoNoShow = action();
  if (feeCents > 0) actions.reduceFee = action(feeCents);
  if (booking.status === 'completed' && paidCents > 0) actions.refund = refundAction(file);
  if (owedCents > 0) {
    if (!isOpen(booking) && file.card)
      actions.chargeCard = action(owedCents, savedCardObstacle(file, now));
    actions.sendPayLink = action(owedCents, onlinePaymentObstacle(file));
    actions.recordCash = action(owedCents);
    actions.forgive = action(owedCents);
  }
  return actions;
}

export function clientActions(file: BookingFile, now: number): Actions<ClientAction> {
  const { booking, business } = file;
  if (isLapsedHold(file, now)) return {};
  const actions: Actions<ClientAction> = {};

  const due = amountDue(file);
  const cannotPay = `${business.name} can't take online payments right now. Please pay them directly.`;
  if (due) actions.pay = action(due.amountCents, business.payoutsEnabled ? null : cannotPay);
  if (isHold(booking)) return { ...actions, cancel: action() };
  if (booking.status !== 'booked') return actions;

  const askThePro = `Ask ${business.name} to change it.`;
  const started = now > booking.start ? `This booking has started. ${askThePro}` : null;
  const tooClose = `It's less than ${formatHours(booking.policy.cancelWindowHours)} away. ${askThePro}`;
  actions.cancel = action(lateCancelFee(booking, now), started);
  actions.move = action(0, started ?? (isInsideWindow(booking, now) ? tooClose : null));
  if (!started && (!booking.acceptance || booking.policyPaused)) actions.acceptPolicy = action();
  return actions;
}

export function requireOpen(state: ActionState | undefined): ActionState {
  if (!state || state.closedBecause !== null) {
    throw new Refusal('action_closed', state?.closedBecause ?? undefined);
  }
  return state;
}
