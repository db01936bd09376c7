import {
  canAddTip,
  clientActions,
  formatPrice,
  isOpen,
  Refusal,
  requireOpen,
} from '@fullchair/domain';
import type { Output, Request, Visit } from '@fullchair/domain';
import { warnOnce } from '../../platform/confirmation';
import type { PublicContext } from '../../platform/handlers';
import type { StoredBookingFile } from '../bookings/booking-file';
import { commitChange } from '../bookings/commit';
import { isLink, loadVisitFile } from '../bookings/links';
import { openBookingPayPage, startPaying } from '../bookings/paying';
import { reconcileNow } from '../bookings/payment-target';
import { buildReacceptanceChange } from './acceptance';
import { withVisitLock } from './lock';
import { getVisit } from './read';

/** The terms name dates, so accepting them counts only for the start that was on screen. */
function requireSameStart({ booking }: StoredBookingFile, acceptedStart: string | undefined): void {
  if (acceptedStart === undefined)
    throw Refusal.ofField('acceptedStart', 'Accept the policy first.');
  if (Date.parse(acceptedStart) !== booking.start) {
    throw new Refusal('offer_changed', 'This booking just moved. Please check it again.');
  }
}

function checkTip(file: StoredBookingFile, { tipCents, confirmed }: Request<'payVisit'>): void {
  if (!canAddTip(file)) throw Refusal.ofField('tipCents', "A tip can't be added to this payment.");
  const { billedCents } = file.booking;
  warnOnce(confirmed, [
    tipCents > billedCents &&
      `Your ${formatPrice(tipCents)} tip is more than the ${formatPrice(billedCents)} price.`,
  ]);
}

export async function payVisit(
  ctx: PublicContext,
  request: Request<'payVisit'>,
): Promise<Output<'payVisit'>> {
  const { ref, method, surface, amountCents, tipCents, acceptedStart } = request;
  const payerId = isLink(ref) ? null : (ctx.user?.id ?? null);
  const started = await withVisitLock(ctx, ref, (tx, file) => {
    if (requireOpen(clientActions(file, tx.now()).pay).amountCents !== amountCents)
      throw new Refusal('amount_changed');
    if (tipCents > 0) checkTip(file, request);
    if (isOpen(file.booking)) requireSameStart(file, acceptedStart);
    return startPaying(tx, file, { method, surface, payerId }, tipCents);
  });
  return { payUrl: await openBookingPayPage(ctx, started) };
}

export async function syncVisit(ctx: PublicContext, { ref }: Request<'syncVisit'>): Promise<Visit> {
  await reconcileNow(ctx, await loadVisitFile(ctx, ref));
  return getVisit(ctx, { ref });
}

export async function acceptVisitPolicy(
  ctx: PublicContext,
  { ref, acceptedStart }: Request<'acceptVisitPolicy'>,
): Promise<Visit> {
  await withVisitLock(ctx, ref, async (tx, file) => {
    requireOpen(clientActions(file, tx.now()).acceptPolicy);
    requireSameStart(file, acceptedStart);
    await commitChange(tx, file, buildReacceptanceChange(tx, file, ref));
  });
  return getVisit(ctx, { ref });
}
