import type { Context } from '../../platform/context';
import type { StoredBookingFile } from '../bookings/booking-file';
import { isLink } from '../bookings/links';
import { buildAcceptanceChange } from '../bookings/paying';
import { hasCardTerms } from '../bookings/views';

/** Accepts the policy again, with a saved card only if one was agreed to before. */
export function buildReacceptanceChange(
  ctx: Context,
  file: StoredBookingFile,
  ref: string,
): ReturnType<typeof buildAcceptanceChange> {
  return buildAcceptanceChange(file, {
    at: ctx.now(),
    via: isLink(ref) ? 'link' : 'account',
    withCard: hasCardTerms(file),
  });
}
