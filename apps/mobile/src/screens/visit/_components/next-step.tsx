import { formatMoney, isOpen } from '@fullchair/domain';
import type { OnlineMethod } from '@fullchair/domain';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AcceptTerms } from '@/components/accept-terms';
import { ActionButton } from '@/components/action-button';
import { Button } from '@/components/button';
import { Footer } from '@/components/screen';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { usePayPage } from '@/hooks/services/visits/use-pay-page';
import { notify } from '@/lib/notify';
import { SURFACE } from '@/lib/provider-page';
import type { VisitProps } from './props';

interface NextStepProps extends VisitProps {
  method: OnlineMethod;
  withCard: boolean;
  tipCents: number;
  tipError?: string;
  onDone?(): void;
}

/** The footer: pay, accept the policy, or leave once nothing is left to do. */
export function NextStep({
  visit,
  visitRef: ref,
  method,
  withCard,
  tipCents,
  tipError,
  onDone,
}: NextStepProps): ReactNode {
  const { t } = useTranslation();
  const { actions, start: acceptedStart } = visit;
  const [isTicked, setTicked] = useState(false);
  const openPayPage = usePayPage();
  const pay = useApiMutation('payVisit', { onSuccess: ({ payUrl }) => openPayPage(ref, payUrl) });
  const accept = useApiMutation('acceptVisitPolicy', {
    onSuccess: () => notify(t('visit.accepted')),
  });
  if (!actions.pay && !actions.acceptPolicy)
    return (
      onDone && (
        <Footer>
          <Button label={t('common.done')} onPress={onDone} />
        </Footer>
      )
    );

  const needsTick = isOpen(visit);
  const closedBecause =
    actions.pay?.closedBecause ?? tipError ?? (needsTick && !isTicked && t('checkout.acceptFirst'));
  const amountCents = actions.pay?.amountCents ?? 0;
  return (
    <Footer>
      {needsTick && (
        <AcceptTerms
          cardTerms={withCard && visit.terms.cardTerms}
          value={isTicked}
          onChange={setTicked}
        />
      )}
      {actions.pay ? (
        <ActionButton
          label={
            amountCents > 0
              ? t('visit.pay', { amount: formatMoney(amountCents + (tipError ? 0 : tipCents)) })
              : t('checkout.saveCardAndBook')
          }
          mutation={pay}
          closedBecause={closedBecause}
          onPress={() =>
            pay.mutate({ ref, method, amountCents, tipCents, acceptedStart, surface: SURFACE })
          }
        />
      ) : (
        <ActionButton
          label={t('visit.acceptTime')}
          mutation={accept}
          closedBecause={closedBecause}
          onPress={() => accept.mutate({ ref, acceptedStart })}
        />
      )}
    </Footer>
  );
}
