import {
  formatMoney,
  formatPrice,
  monthlyCost,
  PLAN_NAMES,
  PLANS,
  plansByCost,
} from '@fullchair/domain';
import type { Plan, PlanOverview } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoneyField } from '@/components/number-field';
import { Section } from '@/components/section';
import { Hint, Text } from '@/components/text';
import { breakEvenAdvice } from '@/lib/plan-advice';

export function Comparison({
  overview: { plan: current, last30Days },
}: {
  overview: PlanOverview;
}): ReactNode {
  const { t } = useTranslation();
  const [triedCents, setTried] = useState(NaN);
  const isTrying = triedCents >= 0;
  const sales = isTrying ? { serviceCents: triedCents } : last30Days;
  const [cheapest, runnerUp, dearest] = plansByCost(sales);
  const cost = (plan: Plan): number => monthlyCost(plan, sales);
  const verdict =
    cheapest === current
      ? t('plan.onCheapest', { amount: formatMoney(cost(runnerUp) - cost(cheapest)) })
      : t('plan.wouldSave', {
          plan: PLAN_NAMES[cheapest],
          amount: formatMoney(cost(current) - cost(cheapest)),
        });

  return (
    <Section title={isTrying ? t('plan.thatMonth') : t('plan.last30')}>
      <Hint className="-mt-2">
        {t('plan.allFees', { amount: formatPrice(sales.serviceCents) })}
      </Hint>
      {PLANS.map((plan) => (
        <View key={plan} className="gap-1.5">
          <View className="flex-row justify-between">
            <Text variant="small">{PLAN_NAMES[plan]}</Text>
            <Text variant="label">{formatMoney(cost(plan))}</Text>
          </View>
          <View
            className={`h-2.5 min-w-2.5 rounded-full ${plan === cheapest ? 'bg-brand' : 'bg-outline'}`}
            style={{ width: `${(100 * cost(plan)) / cost(dearest)}%` }}
          />
        </View>
      ))}
      <View className="my-1.5 rounded-card bg-brandTint p-4">
        <Text variant="label">{verdict}</Text>
        <Text variant="small">{breakEvenAdvice()}</Text>
      </View>
      <MoneyField
        label={t('plan.tryAnother')}
        maxLength={9}
        value={triedCents}
        onChange={setTried}
      />
    </Section>
  );
}
