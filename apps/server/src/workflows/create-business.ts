import type { Business, Request } from '@fullchair/domain';
import { openBusiness } from '../modules/businesses/business';
import { addStandardForms } from '../modules/forms/templates';
import { runInTransaction } from '../platform/context';
import type { UserContext } from '../platform/handlers';

export function createBusiness(
  ctx: UserContext,
  details: Request<'createBusiness'>,
): Promise<Business> {
  return runInTransaction(ctx, async (tx) => {
    const business = await openBusiness(tx, details);
    await addStandardForms(tx, business);
    return business;
  });
}
