import { formatDate, formatMoney, PLAN_NAMES, PLAN_RATES, serviceInput } from '@fullchair/domain';
import type { Business, Plan } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { PaymentFailureNotice } from '@/components/payment-failure-notice';
import { PayoutStatus } from '@/components/payout-status';
import { PlanCards } from '@/components/plan-cards';
import { createBlankService, ServiceFields } from '@/components/service-fields';
import { SubmitButton } from '@/components/submit-button';
import { Hint } from '@/components/text';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { useChoosePlan } from '@/hooks/services/business/use-choose-plan';
import { usePayoutSetup } from '@/hooks/services/business/use-provider-pages';
import { breakEvenAdvice } from '@/lib/plan-advice';
import { SURFACE } from '@/lib/provider-page';
import { askToDiscard } from '@/store/question';
import { goToStep, Step } from './step';

export function PayoutsStep({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const setup = usePayoutSetup();
  const next = (): void => goToStep('plan');
  const footer = business.payoutsEnabled ? (
    <Button label={t('common.continue')} onPress={next} />
  ) : (
    <>
      <ActionButton
        label={t('money.connect')}
        mutation={setup}
        onPress={() => setup.mutate({ surface: SURFACE, returnTo: 'onboarding' })}
      />
      <Button look="quiet" label={t('onboarding.later')} onPress={next} />
    </>
  );
  return (
    <Step
      name="payouts"
      title={t('onboarding.payouts')}
      detail={t('onboarding.payoutsDetail')}
      footer={footer}
    >
      <PayoutStatus business={business} />
    </Step>
  );
}

export function PlanStep(): ReactNode {
  const { t } = useTranslation();
  const { data: overview } = useApiQuery('getPlanOverview', {});
  const [picked, setPicked] = useState<Plan>();
  const plan = picked ?? overview?.nextPlan ?? 'foundation';
  const choose = useChoosePlan('onboarding');
  const isPaidFor = plan === overview?.plan || plan === 'foundation';
  const label = isPaidFor
    ? t('onboarding.startOn', { plan: PLAN_NAMES[plan] })
    : t('plan.startFor', {
        plan: PLAN_NAMES[plan],
        amount: formatMoney(PLAN_RATES[plan].monthlyCents),
      });
  return (
    <Step
      name="plan"
      title={t('onboarding.plan')}
      detail={t('onboarding.planDetail')}
      onBack={() => goToStep('payouts')}
      footer={
        <ActionButton
          label={label}
          mutation={choose}
          onPress={() => choose.mutate(plan, { onSuccess: () => isPaidFor && goToStep('service') })}
        />
      }
    >
      <PaymentFailureNotice failure={overview?.paymentFailure} detail={t('plan.tryAnotherCard')} />
      {overview && overview.plan !== 'foundation' && (
        <Notice
          tint="good"
          icon="checkmark-circle"
          title={t('plan.renews', {
            name: PLAN_NAMES[overview.plan],
            date: formatDate(overview.period.end, 'short'),
          })}
        />
      )}
      <PlanCards value={plan} onChange={setPicked} />
      <Hint>{breakEvenAdvice()}</Hint>
    </Step>
  );
}

export function ServiceStep({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(serviceInput, createBlankService());
  const finish = (): void => goToStep(null);
  const add = useApiMutation('addService', { onSuccess: finish });
  const footer = (
    <>
      <SubmitButton
        label={t('onboarding.publish')}
        mutation={add}
        form={form}
        onSubmit={add.mutateAsync}
      />
      <Button look="quiet" label={t('onboarding.later')} onPress={finish} />
    </>
  );
  return (
    <Step
      name="service"
      title={t('services.addFirst')}
      detail={t('services.addFirstDetail')}
      onBack={async () => (!form.isDirty || (await askToDiscard())) && goToStep('plan')}
      footer={footer}
    >
      <ServiceFields form={form} business={business} />
    </Step>
  );
}
