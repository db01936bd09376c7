import { PLAN_RATES, PROCESSING_PCT } from '../plans/plans';
import type { Plan } from '../plans/plans';
import { percentOf } from './cents';

export interface Fees {
  processingFeeCents: number;
  platformFeeCents: number;
  commissionCents: number;
}

export const NO_FEES: Fees = { processingFeeCents: 0, platformFeeCents: 0, commissionCents: 0 };

interface FeeBasis {
  plan: Plan;
  /** A booking's whole service money: never tips or tax. */
  serviceCents: number;
  /** The part of `serviceCents` that was paid in cash. */
  cashCents?: number;
}

export function feesFor({ plan, serviceCents, cashCents = 0 }: FeeBasis): Fees {
  const { platformFeePct, commissionPct } = PLAN_RATES[plan];
  return {
    processingFeeCents: percentOf(serviceCents - cashCents, PROCESSING_PCT),
    platformFeeCents: percentOf(serviceCents, platformFeePct),
    commissionCents: percentOf(serviceCents, commissionPct),
  };
}

export function totalFees(fees: Fees): number {
  return fees.processingFeeCents + fees.platformFeeCents + fees.commissionCents;
}

export function feesAdded(before: Fees, after: Fees): Fees {
  return {
    processingFeeCents: after.processingFeeCents - before.processingFeeCents,
    platformFeeCents: after.platformFeeCents - before.platformFeeCents,
    commissionCents: after.commissionCents - before.commissionCents,
  };
}
