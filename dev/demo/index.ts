import { DAY, MINUTE } from '@fullchair/domain';
import { transferBalance } from '@fullchair/server/modules/ledger/transfers';
import type { Server } from '@fullchair/server/server';
import { sql } from 'drizzle-orm';
import type { FakeGateway } from '../../test/fake-gateway';
import { clockAhead, setClockAhead, setClockTo } from '../clock';
import { diaryFor, HISTORY_DAYS } from './diary';
import { openShop } from './shops';
import type { Shop } from './shops';
import { stageOn } from './stage';
import { dressToday } from './today';
import { PROS } from './town';
import { scenesOf } from './visits';
import type { Scene } from './visits';

function paydays({ ctx }: Server, shops: Shop[], now: number): Scene[] {
  const play = (): Promise<unknown> =>
    Promise.all(shops.map(({ business }) => transferBalance(ctx, { businessId: business.id })));
  return Array.from({ length: HISTORY_DAYS / 7 }, (_, week) => ({
    at: now - (7 * week + 1) * DAY,
    play,
  }));
}

/** Plays out the town's last few months, in order, by winding the clock back and letting it run. */
export async function seedDemo(server: Server, gateway: FakeGateway): Promise<void> {
  const [now, ahead, stage] = [Date.now(), clockAhead(), stageOn(server, gateway)];
  setClockTo(now - (HISTORY_DAYS + 25) * DAY);
  const shops = await Promise.all(PROS.map((pro) => openShop(stage, pro)));

  const visits = shops.flatMap((shop, index) => diaryFor(shop, index, now));
  const scenes = [
    ...visits.flatMap((visit, index) => scenesOf(stage, visit, index)),
    ...paydays(server, shops, now),
    { at: now - 12 * MINUTE, play: () => dressToday(stage, shops) },
  ];
  for (const { at, play } of scenes
    .filter((scene) => scene.at <= now)
    .sort((a, b) => a.at - b.at)) {
    setClockTo(at);
    await play();
  }
  setClockAhead(ahead);
  // Months of old emails would bury the inbox.
  await server.ctx.db.execute(sql`
    select count(graphile_worker.remove_job(key)) from graphile_worker.jobs
    where task_identifier in ('sendNotice', 'sendInvoice')`);
}
