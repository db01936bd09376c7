import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { BusinessRow } from '../../db/tables/businesses';
import { inTransaction } from '../../platform/context';
import type { Context } from '../../platform/context';

/**
 * A transaction in which nothing else changes this business's calendar, clients or money.
 * Never call a provider inside it.
 */
export function withBusinessLock<Ctx extends Context, Result>(
  ctx: Ctx,
  businessId: string,
  work: (tx: Ctx, business: BusinessRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(ctx, async (tx) => {
    const business = await tx.db
      .select()
      .from(businesses)
      .where(eq(businesses.id, businessId))
      .for('no key update')
      .then(only);
    return work(tx, business);
  });
}
