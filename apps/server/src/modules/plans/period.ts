import { billingPeriodAt, localDate } from '@fullchair/domain';
import type { BillingPeriod } from '@fullchair/domain';
import type { BusinessRow } from '../../db/tables/businesses';

/** Periods are monthly from the day the business was made, in its own zone. */
export function periodOf(
  { openedOn: anchor, timezone }: BusinessRow,
  now: number,
): BillingPeriod & { isFirst: boolean } {
  const period = billingPeriodAt({ anchor, today: localDate(now, timezone) });
  return { ...period, isFirst: period.start === anchor };
}
