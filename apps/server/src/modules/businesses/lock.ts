import { eq, sql } from 'drizzle-orm';
import { defineQuery } from '../../db/prepared';
import { only } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { runInTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';

const lockBusiness = defineQuery((db) =>
  db
    .select()
    .from(businesses)
    .where(eq(businesses.id, sql.placeholder('businessId')))
    .for('no key update'),
);

/**
 * Runs `work` in a transaction that excludes other writes to this business's calendar, clients and
 * money. `work` must not call a payment provider.
 */
export function withBusinessLock<Ctx extends Context, Result>(
  ctx: Ctx,
  businessId: string,
  work: (tx: Ctx, business: BusinessRow) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(ctx, async (tx) => {
    const business = await lockBusiness(tx.db).execute({ businessId }).then(only);
    return work(tx, business);
  });
}
