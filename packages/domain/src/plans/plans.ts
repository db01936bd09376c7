export const PLANS = ['foundation', 'momentum', 'icon'] as const;

export type Plan = (typeof PLANS)[number];

interface PlanRates {
  monthlyCents: number;
  commissionPct: number;
  platformFeePct: number;
}

export const PLAN_RATES: Record<Plan, PlanRates> = {
  foundation: { monthlyCents: 0, commissionPct: 10, platformFeePct: 0 },
  momentum: { monthlyCents: 39_99, commissionPct: 0, platformFeePct: 0.5 },
  icon: { monthlyCents: 89_99, commissionPct: 0, platformFeePct: 0 },
};

export const PLAN_NAMES: Record<Plan, string> = {
  foundation: 'Foundation',
  momentum: 'Momentum',
  icon: 'Icon',
};

export const PROCESSING_PCT = 1.5;
