import { DUE_WITHIN_DAYS, dueDate } from '../clients/history';
import { clientMarks } from '../clients/marks';
import type { VisitHistory } from '../clients/marks';
import { subtractIntervals } from '../slots/intervals';
import type { Interval } from '../slots/intervals';
import { daysBetween, MINUTE } from '../time/dates';
import type { LocalDate } from '../time/dates';

export const ASSISTANT_AFTER_BOOKINGS = 5;
const LAPSED_AFTER_DAYS = 14;
const SHORTEST_GAP_MINUTES = 30;
export const PRICING = { belowPct: 85, withinKm: 25, fewestComparisons: 5 };

export function isLapsed(client: VisitHistory, today: LocalDate): boolean {
  const { isRegular, avgIntervalDays } = clientMarks({ ...client, today });
  if (!isRegular || avgIntervalDays === null || !client.lastVisit) return false;
  return daysBetween(client.lastVisit, today) > avgIntervalDays + LAPSED_AFTER_DAYS;
}

/** Overdue counts too. */
export function isDueSoon(client: VisitHistory, today: LocalDate): boolean {
  const due = dueDate(client);
  return due !== null && daysBetween(today, due) <= DUE_WITHIN_DAYS;
}

export function gapsWorthFilling(
  hours: readonly Interval[],
  busy: readonly Interval[],
): Interval[] {
  return subtractIntervals(hours, busy).filter(
    ({ start, end }) => end - start >= SHORTEST_GAP_MINUTES * MINUTE,
  );
}

export function isUnderpriced(
  priceCents: number,
  market: { medianCents: number; count: number },
): boolean {
  return (
    market.count >= PRICING.fewestComparisons &&
    priceCents * 100 < market.medianCents * PRICING.belowPct
  );
}
