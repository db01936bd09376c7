import { feesFor } from '../money/fees';
import { PLAN_RATES, PLANS } from './plans';
import type { Plan } from './plans';

interface MonthOfSales {
  serviceCents: number;
  /** The same on every plan. If left out, everything is taken as paid by card. */
  processingFeeCents?: number;
}

/** What a plan takes of service money, apart from processing and its own price. */
export function planShare(plan: Plan, serviceCents: number): number {
  const { platformFeeCents, commissionCents } = feesFor({
    plan,
    serviceCents: Math.max(0, serviceCents),
  });
  return platformFeeCents + commissionCents;
}

export function monthlyCost(plan: Plan, sales: MonthOfSales): number {
  const { serviceCents, processingFeeCents = feesFor({ plan, serviceCents }).processingFeeCents } =
    sales;
  return PLAN_RATES[plan].monthlyCents + planShare(plan, serviceCents) + processingFeeCents;
}

/** Cheapest first. A tie goes to the plan with the lower fixed price. */
export function plansByCost(sales: MonthOfSales): [Plan, Plan, Plan] {
  const plans: [Plan, Plan, Plan] = [...PLANS];
  return plans.sort((a, b) => monthlyCost(a, sales) - monthlyCost(b, sales));
}

/** The monthly service sales, to the dollar, above which the dearer plan costs less. */
export function breakEvenCents(cheaper: Plan, dearer: Plan): number {
  const rate = (plan: Plan): number =>
    PLAN_RATES[plan].commissionPct + PLAN_RATES[plan].platformFeePct;
  const extraCents = PLAN_RATES[dearer].monthlyCents - PLAN_RATES[cheaper].monthlyCents;
  return Math.round(extraCents / (rate(cheaper) - rate(dearer))) * 100;
}
