import { categoriesOf, needsPaperwork, Refusal, zoneName } from '@fullchair/domain';
import type { Business, Request, Trade } from '@fullchair/domain';
import type { SQL } from 'drizzle-orm';
import { and, eq, gt, notInArray } from 'drizzle-orm';
import { IS_OPEN_BOOKING } from '../db/booking-conditions';
import { blocks, bookings } from '../db/tables/bookings';
import { services } from '../db/tables/businesses';
import type { BusinessRow } from '../db/tables/businesses';
import { formTemplates } from '../db/tables/forms';
import { designRequests } from '../db/tables/trades';
import { saveDetails } from '../modules/businesses/business';
import { withBusinessLock } from '../modules/businesses/lock';
import { addStandardForms } from '../modules/forms/templates';
import { warnOnce } from '../platform/confirmation';
import type { Context } from '../platform/context';
import type { ProContext } from '../platform/handlers';

function countOpenBookings({ db }: Context, businessId: string): Promise<number> {
  return db.$count(bookings, and(eq(bookings.businessId, businessId), IS_OPEN_BOOKING));
}

/** Open bookings and design requests would be left without their consent rule or their screens. */
async function requireNoOpenWork(tx: Context, businessId: string): Promise<void> {
  if ((await countOpenBookings(tx, businessId)) > 0)
    throw Refusal.ofField(
      'trade',
      'Complete or cancel your open bookings first. Tattoo bookings have their own consent rule.',
    );
  const isUnanswered = and(
    eq(designRequests.businessId, businessId),
    eq(designRequests.status, 'new'),
  );
  if ((await tx.db.$count(designRequests, isUnanswered)) > 0)
    throw Refusal.ofField('trade', 'Answer your new design requests first.');
}

function isServiceOutsideTrade(businessId: string, trade: Trade): SQL | undefined {
  return and(
    eq(services.businessId, businessId),
    notInArray(services.category, [...categoriesOf(trade)]),
  );
}

/** Throws if the trade can't change now. Returns a warning if the change would alter services. */
async function checkTradeChange(
  tx: Context,
  { id, trade: previous }: BusinessRow,
  trade: Trade,
): Promise<string | false> {
  if (needsPaperwork(trade) !== needsPaperwork(previous)) await requireNoOpenWork(tx, id);
  const serviceCount = await tx.db.$count(services, isServiceOutsideTrade(id, trade));
  return serviceCount > 0 && 'Your services move to the Other category until you pick new ones.';
}

async function applyTradeChange(tx: Context, id: string, trade: Trade): Promise<void> {
  await addStandardForms(tx, { id, trade });
  await tx.db
    .update(formTemplates)
    .set({ isStandard: needsPaperwork(trade) })
    .where(and(eq(formTemplates.id, id), eq(formTemplates.businessId, id)));
  await tx.db.update(services).set({ category: 'other' }).where(isServiceOutsideTrade(id, trade));
}

async function buildZoneWarning(
  tx: Context,
  businessId: string,
  timezone: string,
): Promise<string | false> {
  const isAhead = and(eq(blocks.businessId, businessId), gt(blocks.end, tx.now()));
  const count = (await countOpenBookings(tx, businessId)) + (await tx.db.$count(blocks, isAhead));
  const subject = count === 1 ? '1 booking or block' : `${count} bookings and blocks`;
  return (
    count > 0 &&
    `${subject} won't move, but will be shown in ${zoneName(timezone)} time, at a different hour. Clients aren't told.`
  );
}

export function updateBusiness(
  ctx: ProContext,
  { confirmed, ...changes }: Request<'updateBusiness'>,
): Promise<Business> {
  return withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    const { trade, timezone } = { ...business, ...changes };
    const isNewTrade = trade !== business.trade;
    const tradeWarning = isNewTrade && (await checkTradeChange(tx, business, trade));
    const zoneWarning =
      timezone !== business.timezone && (await buildZoneWarning(tx, business.id, timezone));
    warnOnce(confirmed, [tradeWarning, zoneWarning]);

    if (isNewTrade) await applyTradeChange(tx, business.id, trade);
    return saveDetails(tx, business, changes);
  });
}
