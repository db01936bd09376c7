import { clientActions, isHold, requireOpen } from '@fullchair/domain';
import type { Output, Plan, Request, Visit } from '@fullchair/domain';
import type { Context } from '../../platform/context';
import type { PublicContext } from '../../platform/handlers';
import type { StoredBookingFile } from '../bookings/booking-file';
import { isCancelled } from '../bookings/booking-file';
import { buildQuote, executeCommand } from '../bookings/commands';
import type { Quoted } from '../bookings/commands';
import { releaseHold } from '../bookings/holds';
import { loadVisitFile } from '../bookings/links';
import { withVisitLock } from './lock';
import { syncVisit } from './pay';

function quoteClientCancel(ctx: Context, file: StoredBookingFile, plan: Plan): Promise<Quoted> {
  requireOpen(clientActions(file, ctx.now()).cancel);
  return buildQuote(ctx, file, { action: 'cancel', askedBy: 'client' }, plan);
}

export async function quoteVisitCancel(
  ctx: PublicContext,
  { ref }: Request<'quoteVisitCancel'>,
): Promise<Output<'quoteVisitCancel'>> {
  const file = await loadVisitFile(ctx, ref);
  const { plan } = await ctx.plans.getPlan(file.business.id);
  const { quote } = await quoteClientCancel(ctx, file, plan);
  return {
    isLate: quote.status === 'late_cancelled',
    feeCents: quote.bill.serviceCents,
    amounts: quote.amounts,
  };
}

export async function cancelVisit(
  ctx: PublicContext,
  { ref, shown }: Request<'cancelVisit'>,
): Promise<Visit> {
  const { plan } = await ctx.plans.getPlan((await loadVisitFile(ctx, ref)).business.id);
  await withVisitLock(ctx, ref, async (tx, file) => {
    if (isCancelled(file.booking)) return;
    if (isHold(file.booking)) await releaseHold(tx, file, 'client');
    else
      await executeCommand(tx, await quoteClientCancel(tx, file, plan), { actor: 'client', shown });
  });
  return syncVisit(ctx, { ref });
}
