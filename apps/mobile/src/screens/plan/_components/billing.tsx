import { formatDate, formatMoney, PLAN_NAMES } from '@fullchair/domain';
import type { Invoice, PlanOverview } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { RowCard } from '@/components/card';
import { Notice } from '@/components/notice';
import { ActionRow, Row, RowAmount } from '@/components/row';
import { Section } from '@/components/section';
import { usePayForPlan } from '@/hooks/services/business/use-provider-pages';
import { formatCard } from '@/lib/labels';
import { notifyFailure } from '@/lib/notify';
import { SURFACE } from '@/lib/provider-page';

const FROM_PLAN = { surface: SURFACE, returnTo: 'plan' } as const;

export function UnpaidNotice({
  invoice: { plan, status, amountCents, nextTryOn },
  hasCard,
}: {
  invoice: Invoice;
  hasCard: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const pay = usePayForPlan();
  const retry = !hasCard
    ? t('plan.needsCard')
    : nextTryOn && t('plan.nextTry', { date: formatDate(nextTryOn, 'short') });
  return (
    <Notice
      tint={status === 'open' ? 'bad' : 'muted'}
      icon="card-outline"
      title={t('plan.unpaid', { plan: PLAN_NAMES[plan] })}
      detail={status === 'open' ? (retry ?? undefined) : t('plan.lapsed')}
    >
      <ActionButton
        isSmall
        label={t('visit.pay', { amount: formatMoney(amountCents) })}
        mutation={pay}
        onPress={() => pay.mutate(FROM_PLAN)}
      />
    </Notice>
  );
}

export function Billing({ overview: { card, invoices } }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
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
