import { appLinks, DAY, fields, found, Refusal } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import { buildAppUrl } from '../../platform/settings';
import { sign, unsign } from '../../platform/signing';
import { loadBookingFile } from './booking-file';
import type { StoredBookingFile } from './booking-file';

const LINK_DAYS_AFTER = 60;

/** Opens one booking with no account. */
export function buildBookingLink({ settings }: Context, bookingId: string): string {
  return buildAppUrl(settings, appLinks.visit(sign(settings, 'booking', bookingId)));
}

export function buildCalendarUrl({ settings }: Context, bookingId: string): string {
  return `${settings.PUBLIC_URL}/ics/${sign(settings, 'calendar', bookingId)}`;
}

export async function loadBookingFileByToken(
  ctx: Context,
  purpose: 'booking' | 'calendar',
  token: string,
): Promise<StoredBookingFile> {
  const file = await loadBookingFile(ctx, found(unsign(ctx.settings, purpose, token)));
  const { end, outcomeAt, createdAt } = file.booking;
  if (ctx.now() > Math.max(end, outcomeAt ?? createdAt) + LINK_DAYS_AFTER * DAY)
    throw new Refusal('link_expired');
  return file;
}

export function isLink(ref: string): boolean {
  return !fields.id.safeParse(ref).success;
}

/** Loads a booking for its client. `ref` is a link token, or the id of the caller's own booking. */
export async function loadVisitFile(ctx: PublicContext, ref: string): Promise<StoredBookingFile> {
  if (isLink(ref)) return loadBookingFileByToken(ctx, 'booking', ref);
  if (!ctx.user) throw new Refusal('signed_out');
  const file = await loadBookingFile(ctx, ref);
  if (file.account?.id !== ctx.user.id) throw new Refusal('not_found');
  return file;
}
