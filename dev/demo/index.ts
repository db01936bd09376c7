import { DAY, MINUTE } from '@fullchair/domain';
import { transferBalance } from '@fullchair/server/modules/ledger/transfers';
import type { Server } from '@fullchair/server/server';
import { sql } from 'drizzle-orm';
import type { FakeGateway } from '../../test/fake-gateway';
import { getClockOffset, setClockOffset, setClockTime } from '../clock';
import { HISTORY_DAYS, planBookings } from './booking-plan';
import { buildBookingSteps } from './booking-steps';
import { seedBusiness } from './businesses';
import type { SeededBusiness } from './businesses';
import { createSeedContext } from './context';
import type { SeedStep } from './context';
import { DEMO_PROS } from './fixtures';
import { seedRecentActivity } from './recent-activity';

const BUSINESS_AGE_DAYS = HISTORY_DAYS + 25;

function buildWeeklyTransferSteps(
  { ctx }: Server,
  { business }: SeededBusiness,
  now: number,
): SeedStep[] {
  return Array.from({ length: HISTORY_DAYS / 7 }, (_, weekIndex) => ({
    runAt: now - (7 * weekIndex + 1) * DAY,
    run: () => transferBalance(ctx, { businessId: business.id }),
  }));
}

/** Without this, the worker would deliver months of backdated emails to the inbox. */
async function deleteEmailJobs({ ctx }: Server): Promise<void> {
  await ctx.db.execute(sql`
    select count(graphile_worker.remove_job(key)) from graphile_worker.jobs
    where task_identifier in ('sendNotice', 'sendInvoice')`);
}

/** Seeds through the real API, in time order on a backdated clock, so the data obeys every rule. */
export async function seedDemo(server: Server, gateway: FakeGateway): Promise<void> {
  const now = Date.now();
  const originalOffsetMs = getClockOffset();
  const context = createSeedContext(server, gateway);

  setClockTime(now - BUSINESS_AGE_DAYS * DAY);
  const businesses = await Promise.all(DEMO_PROS.map((pro) => seedBusiness(context, pro)));

  const steps = businesses.flatMap((business, businessIndex) => [
    ...planBookings(business, businessIndex, now).flatMap((booking, index) =>
      buildBookingSteps(context, booking, index),
    ),
    ...buildWeeklyTransferSteps(server, business, now),
    { runAt: now - 12 * MINUTE, run: () => seedRecentActivity(context, business) },
  ]);
  const pastSteps = steps.filter(({ runAt }) => runAt <= now).sort((a, b) => a.runAt - b.runAt);
  for (const step of pastSteps) {
    setClockTime(step.runAt);
    await step.run();
  }

  setClockOffset(originalOffsetMs);
  await deleteEmailJobs(server);
}
