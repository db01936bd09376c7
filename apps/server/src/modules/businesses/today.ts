import { localDate } from '@fullchair/domain';
import type { LocalDate } from '@fullchair/domain';
import type { ProContext } from '../../platform/handlers';

/** The current date in the time zone of the caller's business. */
export function getToday(ctx: ProContext): LocalDate {
  return localDate(ctx.now(), ctx.business.timezone);
}
