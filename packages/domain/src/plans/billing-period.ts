import { addMonths, wallClock } from '../time/dates';
import type { LocalDate } from '../time/dates';

export interface BillingPeriod {
  start: LocalDate;
  /** The next period's start. */
  end: LocalDate;
}

/** Each edge is counted from the anchor, so that the 31st gives Feb 28 and then Mar 31 again. */
export function billingPeriodAt({
  anchor,
  today,
}: {
  anchor: LocalDate;
  today: LocalDate;
}): BillingPeriod {
  const [from, to] = [wallClock(anchor), wallClock(today)];
  const months = (to.year() - from.year()) * 12 + to.month() - from.month();
  const elapsed = Math.max(0, addMonths(anchor, months) <= today ? months : months - 1);
  return { start: addMonths(anchor, elapsed), end: addMonths(anchor, elapsed + 1) };
}
