import { formatDate, formatMoney, PLAN_NAMES, PLAN_RATES } from '@fullchair/domain';
import type { Plan, PlanOverview } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { PlanCards } from '@/components/plan-cards';
import { Body, Footer, Screen } from '@/components/screen';
import { Hint, Text } from '@/components/text';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useChoosePlan } from '@/hooks/services/business/use-choose-plan';
import { ask } from '@/store/question';
import { Billing, BillingNotice } from './_components/billing';
import { Comparison } from './_components/comparison';

function Plans({ overview }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
  const { plan, nextPlan, period, unpaid, isFirstChoice } = overview;
  const [picked = nextPlan, setPicked] = useState<Plan>();
  const choice = useChoosePlan('plan');
  const choose = (chosen: Plan): void =>
    choice.mutate(chosen, { onSuccess: () => setPicked(undefined) });
  const date = formatDate(period.end, 'short');
  const [name, nextName, pickedName] = [PLAN_NAMES[plan], PLAN_NAMES[nextPlan], PLAN_NAMES[picked]];
  const renews = plan === nextPlan && plan !== 'foundation';

  async function cancel(): Promise<void> {
    const message = t('plan.cancelDetail', { date });
    if (
      await ask({
        title: t('plan.cancelTitle'),
        message,
        yes: t('plan.cancelYes'),
        isDestructive: true,
      })
    )
      choose('foundation');
  }
  return (
    <>
      <Body>
        <Text tone="muted" className="-mb-2">
          {renews ? t('plan.renews', { name, date }) : t('plan.current', { name })}
        </Text>
        <BillingNotice overview={overview} />
        {nextPlan !== plan && nextPlan !== unpaid?.plan && (
          <Notice
            tint="waiting"
            icon="time-outline"
            title={t('plan.waiting', { name: nextName, date })}
            detail={nextPlan === 'foundation' || overview.card ? undefined : t('plan.needsCard')}
          >
            <ActionButton
              isSmall
              label={t('plan.stay', { name })}
              mutation={choice}
              onPress={() => choose(plan)}
            />
          </Notice>
        )}
        <PlanCards value={picked} onChange={setPicked} />
        <Comparison overview={overview} />
        <Billing overview={overview} />
      </Body>
      <Footer>
        {picked !== nextPlan && (
          <ActionButton
            label={
              isFirstChoice
                ? t('plan.startFor', {
                    plan: pickedName,
                    amount: formatMoney(PLAN_RATES[picked].monthlyCents),
                  })
                : t('plan.switch', { name: pickedName, date })
            }
            mutation={choice}
            onPress={() => choose(picked)}
          />
        )}
        {picked === nextPlan && nextPlan !== 'foundation' && (
          <ActionButton
            look="outline"
            label={t('plan.cancel')}
            mutation={choice}
            onPress={cancel}
          />
        )}
        <Hint className="text-center">{t('plan.noContract')}</Hint>
      </Footer>
    </>
  );
}

export function PlanScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('plan.title')}>
      <Loaded query={useApiQuery('getPlanOverview', {})}>
        {(overview) => <Plans overview={overview} />}
      </Loaded>
    </Screen>
  );
}
