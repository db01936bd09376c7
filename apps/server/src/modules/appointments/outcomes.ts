import { proActions, requireOpen } from '@fullchair/domain';
import type { Appointment, Command, Plan, Quote, Request } from '@fullchair/domain';
import type { ProContext } from '../../platform/handlers';
import { loadOwnBookingFile } from '../bookings/booking-file';
import type { StoredBookingFile } from '../bookings/booking-file';
import { withCalendarLock } from '../bookings/calendar-lock';
import { buildQuote, executeCommand, recordCheckIn } from '../bookings/commands';
import type { Quoted } from '../bookings/commands';
import { wasRequested } from '../bookings/history';
import { reconcileNow } from '../bookings/payment-target';
import { withBusinessLock } from '../businesses/lock';
import { getAppointment } from './read';
import { warnIfEarly } from './warnings';

export async function checkIn(
  ctx: ProContext,
  { id, confirmed }: Request<'checkIn'>,
): Promise<Appointment> {
  await withBusinessLock(ctx, ctx.business.id, async (tx) => {
    const file = await loadOwnBookingFile(tx, id);
    if (file.booking.status === 'checked_in') return;
    requireOpen(proActions(file, tx.now()).checkIn);
    warnIfEarly(file, tx.now(), confirmed);
    await recordCheckIn(tx, file);
  });
  return getAppointment(ctx, { id });
}

function quoteAllowedCommand(
  ctx: ProContext,
  file: StoredBookingFile,
  command: Command,
  plan: Plan,
): Promise<Quoted> {
  requireOpen(proActions(file, ctx.now())[command.action]);
  return buildQuote(ctx, file, command, plan);
}

export async function quoteCommand(
  ctx: ProContext,
  { id, command }: Request<'quoteCommand'>,
): Promise<Quote> {
  const { plan } = await ctx.plans.getPlan(ctx.business.id);
  return (await quoteAllowedCommand(ctx, await loadOwnBookingFile(ctx, id), command, plan)).quote;
}

export async function runCommand(
  ctx: ProContext,
  { id, command, confirmed, ...confirmation }: Request<'runCommand'>,
): Promise<Appointment> {
  const { plan } = await ctx.plans.getPlan(ctx.business.id);
  const lock = command.action === 'undoNoShow' ? withCalendarLock : withBusinessLock;
  const after = await lock(ctx, ctx.business.id, async (tx) => {
    const file = await loadOwnBookingFile(tx, id);
    if (await wasRequested(tx, id, confirmation.requestId)) return file;
    const quoted = await quoteAllowedCommand(tx, file, command, plan);
    if (command.action === 'complete' && file.booking.status === 'booked')
      warnIfEarly(file, tx.now(), confirmed);
    return executeCommand(tx, quoted, { ...confirmation, actor: 'pro' });
  });
  await reconcileNow(ctx, after);
  return getAppointment(ctx, { id });
}
