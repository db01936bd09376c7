import type { BillingPeriod, Plan } from '@fullchair/domain';

export interface PlanStatus {
  /** The plan in force, whose rates apply now. */
  plan: Plan;
  nextPlan: Plan;
  period: BillingPeriod;
  /** A business's first choice, made in its first period, is for that period too. */
  isFirstChoice: boolean;
}

/** Call these outside a business's lock, since a period that has just ended is renewed on the spot. */
export interface Plans {
  getPlan(businessId: string): Promise<PlanStatus>;
  /** Takes effect when the period ends. Choosing the present plan withdraws a waiting change. */
  changePlan(businessId: string, plan: Plan): Promise<void>;
  /** Moves to Foundation when the period ends. */
  cancelPlan(businessId: string): Promise<void>;
}
