import { categoriesOf, needsPaperwork, Refusal, zoneName } from '@fullchair/domain';
import type { Business, Request, Trade } from '@fullchair/domain';
import { and, eq, notInArray } from 'drizzle-orm';
import { IS_OPEN_BOOKING } from '../db/booking-conditions';
import { bookings } from '../db/tables/bookings';
import { services } from '../db/tables/businesses';
import type { BusinessRow } from '../db/tables/businesses';
import { formTemplates } from '../db/tables/forms';
import { warnOnce } from '../modules/appointments/warnings';
import { saveDetails } from '../modules/businesses/business';
import { withBusinessLock } from '../modules/businesses/lock';
import { addStandardForms } from '../modules/forms/templates';
import type { Context } from '../platform/context';
import type { ProContext } from '../platform/handlers';

function countOpenBookings({ db }: Context, businessId: string): Promise<number> {
  return db.$count(bookings, and(eq(bookings.businessId, businessId), IS_OPEN_BOOKING));
}

async function changeTrade(tx: Context, { id }: BusinessRow, trade: Trade): Promise<void> {
  // A booking gets its consent form when it is made, and could never start without one.
  if (needsPaperwork(trade) && (await countOpenBookings(tx, id)) > 0)
    throw Refusal.ofField(
      'trade',
      'Complete or cancel your open bookings first. They have no consent form.',
    );
  await tx.db
    .update(services)
    .set({ category: 'other' })
    .where(
      and(eq(services.businessId, id), notInArray(services.category, [...categoriesOf(trade)])),
    );
  await addStandardForms(tx, { id, trade });
  await tx.db
    .update(formTemplates)
    .set({ isStandard: needsPaperwork(trade) })
    .where(and(eq(formTemplates.id, id), eq(formTemplates.businessId, id)));
}

async function warnOfZoneChange(
  tx: Context,
  businessId: string,
  timezone: string,
  confirmed: string,
): Promise<void> {
  const count = await countOpenBookings(tx, businessId);
  const subject = count === 1 ? 'Your open booking' : `Your ${count} open bookings`;
  warnOnce(confirmed, [
    count > 0 &&
      `${subject} won't move, but will be shown in ${zoneName(timezone)} time, at a different hour. Clients aren't told.`,
  ]);
}

export function updateBusiness(
  ctx: ProContext,
  { confirmed, ...changes }: Request<'updateBusiness'>,
): Promise<Business> {
  return withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    const { trade, timezone } = { ...business, ...changes };
    if (timezone !== business.timezone)
      await warnOfZoneChange(tx, business.id, timezone, confirmed);
    if (trade !== business.trade) await changeTrade(tx, business, trade);
    return saveDetails(tx, business, changes);
  });
}
