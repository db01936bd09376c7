import { categoriesOf, fold, MAX_SERVICES, Refusal } from '@fullchair/domain';
import type { Request, Service, ServiceInput } from '@fullchair/domain';
import { and, eq, isNull } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { only } from '../../db/rows';
import { services } from '../../db/tables/businesses';
import type { ServiceRow } from '../../db/tables/businesses';
import { formTemplates } from '../../db/tables/forms';
import type { Context } from '../../platform/context';
import type { ProContext } from '../../platform/handlers';
import { saveBusiness } from './business';
import { withBusinessLock } from './lock';
import { scheduleReview } from './schedule-review';

function matchCurrentServices(businessId: string, id?: string): SQL | undefined {
  return and(
    eq(services.businessId, businessId),
    isNull(services.removedAt),
    id ? eq(services.id, id) : undefined,
  );
}

function listBusinessServices(ctx: Context, businessId: string): Promise<ServiceRow[]> {
  return ctx.db
    .select()
    .from(services)
    .where(matchCurrentServices(businessId))
    .orderBy(services.position);
}

export async function listActiveServices(ctx: Context, businessId: string): Promise<ServiceRow[]> {
  return (await listBusinessServices(ctx, businessId)).filter(({ active }) => active);
}

/** Finds a removed service too, since its bookings can still be moved. */
export function loadService(ctx: Context, businessId: string, id: string): Promise<ServiceRow> {
  return ctx.db
    .select()
    .from(services)
    .where(and(eq(services.businessId, businessId), eq(services.id, id)))
    .then(only);
}

export function listServices(ctx: ProContext): Promise<Service[]> {
  return listBusinessServices(ctx, ctx.business.id);
}

async function requireOwnForms(tx: Context, service: ServiceRow): Promise<void> {
  for (const [field, kind] of [
    ['formTemplateId', 'intake'],
    ['consentTemplateId', 'consent'],
  ] as const) {
    const id = service[field];
    if (id === null) continue;
    const isOwn = and(
      eq(formTemplates.id, id),
      eq(formTemplates.businessId, service.businessId),
      eq(formTemplates.kind, kind),
    );
    if ((await tx.db.$count(formTemplates, isOwn)) === 0)
      throw Refusal.ofField(field, 'Pick one of your own forms.');
  }
}

/** Writes one service, and keeps the business in Discover exactly while it has an active one. */
function changeService(
  ctx: ProContext,
  write: (tx: Context) => Promise<ServiceRow[]>,
): Promise<ServiceRow> {
  return withBusinessLock(ctx, ctx.business.id, async (tx, business) => {
    const service = only(await write(tx));
    const currentServices = await listBusinessServices(tx, business.id);
    if (!categoriesOf(business.trade).includes(service.category)) {
      throw Refusal.ofField('category', 'Pick a category for your trade.');
    }
    if (currentServices.length > MAX_SERVICES)
      throw new Refusal('conflict', `You can have up to ${MAX_SERVICES} services.`);
    await requireOwnForms(tx, service);
    await scheduleReview(tx, business);
    await saveBusiness(tx, business.id, { isListed: currentServices.some(({ active }) => active) });
    return service;
  });
}

export function addService(ctx: ProContext, service: ServiceInput): Promise<Service> {
  const values = { ...service, businessId: ctx.business.id, nameKey: fold(service.name) };
  return changeService(ctx, (tx) => tx.db.insert(services).values(values).returning());
}

function updateService(
  ctx: ProContext,
  id: string,
  changes: Partial<ServiceRow>,
): Promise<ServiceRow> {
  return changeService(ctx, (tx) =>
    tx.db
      .update(services)
      .set(changes)
      .where(matchCurrentServices(ctx.business.id, id))
      .returning(),
  );
}

export function editService(
  ctx: ProContext,
  { id, ...service }: Request<'editService'>,
): Promise<Service> {
  return updateService(ctx, id, { ...service, nameKey: fold(service.name) });
}

export async function removeService(
  ctx: ProContext,
  { id }: Request<'removeService'>,
): Promise<void> {
  await updateService(ctx, id, { active: false, removedAt: ctx.now() });
}
