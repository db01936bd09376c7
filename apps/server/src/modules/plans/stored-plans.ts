import { eq } from 'drizzle-orm';
import { only } from '../../db/rows';
import { businesses } from '../../db/tables/businesses';
import type { Plans } from '../../interfaces/plans';
import type { Context } from '../../platform/context';

export function storedPlans(ctx: () => Context): Plans {
  return {
    getPlan: (businessId) =>
      ctx()
        .db.select({ plan: businesses.plan })
        .from(businesses)
        .where(eq(businesses.id, businessId))
        .then(only),
  };
}
