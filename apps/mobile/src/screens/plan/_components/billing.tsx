import { formatDate, formatMoney, PLAN_NAMES } from '@fullchair/domain';
import type { Invoice, PlanOverview } from '@fullchair/domain';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/action-button';
import { RowCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { PaymentFailureNotice } from '@/components/payment-failure-notice';
import { ActionRow, Row, RowAmount } from '@/components/row';
import { Section } from '@/components/section';
import { usePayForPlan } from '@/hooks/services/business/use-provider-pages';
import { describeUnpaidPlan, formatCard } from '@/lib/labels';
import { notifyFailure } from '@/lib/notify';
import { SURFACE } from '@/lib/provider-page';

const FROM_PLAN = { surface: SURFACE, returnTo: 'plan' } as const;

function describeUnpaidInvoice(
  { status, nextTryOn }: Invoice,
  hasCard: boolean,
): string | undefined {
  if (status !== 'open') return t('plan.lapsed');
  if (!hasCard) return t('plan.needsCard');
  return nextTryOn ? t('plan.nextTry', { date: formatDate(nextTryOn, 'short') }) : undefined;
}

/** Shows an unpaid invoice, or a paid plan that is waiting for a card that works. */
export function BillingNotice({
  overview: { unpaid, card, nextPlan, paymentFailure },
}: {
  overview: PlanOverview;
}): ReactNode {
  const pay = usePayForPlan();
  const failure = paymentFailure ? t(`names.paymentFailure.${paymentFailure}`) : undefined;
  const button = { isSmall: true, mutation: pay, onPress: () => pay.mutate(FROM_PLAN) };
  if (unpaid) {
    return (
      <Notice
        tint={unpaid.status === 'open' ? 'bad' : 'muted'}
        icon="card-outline"
        title={describeUnpaidPlan(unpaid)}
        detail={describeUnpaidInvoice(unpaid, card !== null)}
      >
        <ActionButton
          {...button}
          label={t('visit.pay', { amount: formatMoney(unpaid.amountCents) })}
          problem={pay.isError ? undefined : failure}
        />
      </Notice>
    );
  }
  if (nextPlan === 'foundation') return null;
  return (
    <PaymentFailureNotice failure={paymentFailure} detail={t('plan.tryAnotherCard')}>
      <ActionButton {...button} label={t('common.retry')} />
    </PaymentFailureNotice>
  );
}

export function Billing({ overview: { card, invoices } }: { overview: PlanOverview }): ReactNode {
  const pay = usePayForPlan();
  return (
    <Section title={t('plan.billing')}>
      <RowCard>
        <ActionRow
          icon="card-outline"
          title={card ? formatCard(card) : t('plan.addCard')}
          detail={card && t('plan.changeCard')}
          onPress={() => pay.mutate(FROM_PLAN, { onError: notifyFailure })}
        />
        {invoices.map(({ id, plan, periodStart, amountCents, status }) => (
          <Row
            key={id}
            title={PLAN_NAMES[plan]}
            detail={formatDate(periodStart, 'full')}
            trailing={<RowAmount cents={amountCents} note={t(`names.invoiceStatus.${status}`)} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}
