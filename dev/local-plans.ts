import type { LocalDate, Plan } from '@fullchair/domain';
import type { Plans, PlanStatus } from '@fullchair/server/interfaces/plans';
import { loadBusiness } from '@fullchair/server/modules/businesses/business';
import { periodOf } from '@fullchair/server/modules/plans/period';
import type { Context } from '@fullchair/server/platform/context';

/** Plans kept in memory, with no billing. A restart forgets every change. */
export function localPlans(context: () => Context): Plans {
  const choices = new Map<string, { before: Plan; from: LocalDate; plan: Plan }>();

  async function getPlan(businessId: string): Promise<PlanStatus> {
    const business = await loadBusiness(context(), businessId);
    const { isFirst, ...period } = periodOf(business, context().now());
    const choice = choices.get(businessId);
    if (!choice)
      return { plan: business.plan, nextPlan: business.plan, period, isFirstChoice: isFirst };
    return {
      plan: choice.from <= period.start ? choice.plan : choice.before,
      nextPlan: choice.plan,
      period,
      isFirstChoice: false,
    };
  }

  async function changePlan(businessId: string, plan: Plan): Promise<void> {
    const { plan: before, period, isFirstChoice } = await getPlan(businessId);
    choices.set(businessId, { before, plan, from: isFirstChoice ? period.start : period.end });
  }

  return { getPlan, changePlan, cancelPlan: (businessId) => changePlan(businessId, 'foundation') };
}
