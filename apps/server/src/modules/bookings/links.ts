import { appLinks, DAY, fields, found, Refusal } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import { appUrl } from '../../platform/settings';
import { sign, unsign } from '../../platform/signing';
import { loadFile } from './file';
import type { StoredFile } from './file';

const LINK_DAYS_AFTER = 60;

/** Opens one booking with no account. */
export function bookingLink({ settings }: Context, bookingId: string): string {
  return appUrl(settings, appLinks.visit(sign(settings, 'booking', bookingId)));
}

export function calendarUrl({ settings }: Context, bookingId: string): string {
  return `${settings.PUBLIC_URL}/ics/${sign(settings, 'calendar', bookingId)}`;
}

export async function fileByToken(
  ctx: Context,
  purpose: 'booking' | 'calendar',
  token: string,
): Promise<StoredFile> {
  const file = await loadFile(ctx, found(unsign(ctx.settings, purpose, token)));
  const { end, outcomeAt, createdAt } = file.booking;
  if (ctx.now() > Math.max(end, outcomeAt ?? createdAt) + LINK_DAYS_AFTER * DAY)
    throw new Refusal('link_expired');
  return file;
}

export function isLink(ref: string): boolean {
  return !fields.id.safeParse(ref).success;
}

/** Loads a booking for its client. `ref` is a link token, or the id of the caller's own booking. */
export async function loadVisitFile(ctx: PublicContext, ref: string): Promise<StoredFile> {
  if (isLink(ref)) return fileByToken(ctx, 'booking', ref);
  if (!ctx.user) throw new Refusal('signed_out');
  const file = await loadFile(ctx, ref);
  if (file.account?.id !== ctx.user.id) throw new Refusal('not_found');
  return file;
}
