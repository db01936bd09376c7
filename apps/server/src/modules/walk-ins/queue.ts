import { DAY, MAX_QUEUE, MINUTE, queueWaits, Refusal, startOfDay } from '@fullchair/domain';
import type { Request, WalkIn } from '@fullchair/domain';
import { and, eq, gte, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { uuids } from '../../db/columns';
import { only } from '../../db/rows';
import { services } from '../../db/tables/businesses';
import { clients } from '../../db/tables/clients';
import { walkIns } from '../../db/tables/trades';
import type { ProContext } from '../../platform/handlers';
import { listBusyTimes } from '../bookings/busy';
import { withBusinessLock } from '../businesses/lock';
import { loadService } from '../businesses/services';
import { getToday } from '../businesses/today';
import { addClient, loadOwnClient } from '../clients/records';

/** Whoever was still waiting at closing time has gone home. */
function isWaiting(ctx: ProContext): SQL | undefined {
  const since = startOfDay(getToday(ctx), ctx.business.timezone);
  return and(
    eq(walkIns.businessId, ctx.business.id),
    eq(walkIns.status, 'waiting'),
    gte(walkIns.addedAt, since),
  );
}

export async function getQueue(ctx: ProContext): Promise<WalkIn[]> {
  const now = ctx.now();
  const [rows, busy] = await Promise.all([
    ctx.db
      .select({ walkIn: walkIns, service: services, clientName: clients.name })
      .from(walkIns)
      .innerJoin(services, eq(services.id, walkIns.serviceId))
      .leftJoin(clients, eq(clients.id, walkIns.clientId))
      .where(
        or(
          isWaiting(ctx),
          and(eq(walkIns.businessId, ctx.business.id), eq(walkIns.status, 'in_chair')),
        ),
      )
      .orderBy(walkIns.status, walkIns.position),
    listBusyTimes(ctx, [ctx.business.id], { start: now, end: now + DAY }),
  ]);
  const waiting = rows.filter(({ walkIn }) => walkIn.status === 'waiting');
  const waits = queueWaits(
    waiting.map(({ service }) => service.durationMin + service.bufferMin),
    busy,
    now,
  );
  return rows.map((row) => ({
    ...row.walkIn,
    name: row.clientName ?? row.walkIn.name,
    serviceName: row.service.name,
    waitedMin: Math.floor((now - row.walkIn.addedAt) / MINUTE),
    waitMin: waits[waiting.indexOf(row)] ?? 0,
  }));
}

function changeQueue(ctx: ProContext, work: (tx: ProContext) => Promise<unknown>): Promise<void> {
  return withBusinessLock(ctx, ctx.business.id, async (tx) => {
    await work(tx);
    tx.live.publish([tx.user.id], 'bookings');
  });
}

async function identify(
  tx: ProContext,
  who: Request<'addWalkIn'>['who'],
): Promise<{ name: string; clientId?: string }> {
  if ('id' in who) return { name: '', clientId: (await loadOwnClient(tx, who.id)).id };
  if (!who.saveAsClient) return { name: who.name };
  return { name: '', clientId: (await addClient(tx, { name: who.name, phone: '', email: '' })).id };
}

export function addWalkIn(
  ctx: ProContext,
  { who, serviceId }: Request<'addWalkIn'>,
): Promise<void> {
  return changeQueue(ctx, async (tx) => {
    const { businessId } = await loadService(tx, tx.business.id, serviceId);
    const ahead = await tx.db
      .select({ position: walkIns.position })
      .from(walkIns)
      .where(isWaiting(tx));
    if (ahead.length >= MAX_QUEUE)
      throw new Refusal('conflict', `The queue holds up to ${MAX_QUEUE} people.`);
    const position = Math.max(0, ...ahead.map((row) => row.position)) + 1;
    await tx.db
      .insert(walkIns)
      .values({ ...(await identify(tx, who)), businessId, serviceId, position, addedAt: tx.now() });
  });
}

export function orderQueue(ctx: ProContext, { ids }: Request<'orderQueue'>): Promise<void> {
  const position = sql`coalesce(array_position(${uuids(ids)}, ${walkIns.id}), ${walkIns.position} + ${ids.length})`;
  return changeQueue(ctx, (tx) => tx.db.update(walkIns).set({ position }).where(isWaiting(tx)));
}

export function dropWalkIn(ctx: ProContext, { id }: Request<'dropWalkIn'>): Promise<void> {
  return changeQueue(ctx, (tx) =>
    tx.db
      .update(walkIns)
      .set({ status: 'left' })
      .where(and(eq(walkIns.id, id), isWaiting(tx)))
      .returning()
      .then(only),
  );
}
