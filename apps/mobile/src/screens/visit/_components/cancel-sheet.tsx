import { formatMoney } from '@fullchair/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/action-button';
import { AmountList } from '@/components/amounts';
import { amountLines } from '@/components/breakdown';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Loaded } from '@/components/loaded';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import type { VisitProps } from './props';

export function CancelVisitSheet({
  visit,
  visitRef: ref,
  onClose,
}: VisitProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const cancel = useApiMutation('cancelVisit', { onSuccess: onClose });
  // Never refreshed behind the person's back: a new amount comes with a refusal that points it out.
  const quote = useApiQuery(
    'quoteVisitCancel',
    { ref },
    { gcTime: 0, refetchOnWindowFocus: false, enabled: !cancel.isPending },
  );
  const feeCents = quote.data?.feeCents ?? 0;

  const footer = (
    <>
      <ActionButton
        look="destructive"
        label={
          feeCents > 0
            ? t('visit.cancelFor', { amount: formatMoney(feeCents) })
            : t('visit.cancelFree')
        }
        mutation={cancel}
        isBusy={quote.isFetching}
        onPress={() => quote.data && cancel.mutate({ ref, shown: quote.data.amounts })}
      />
      <Button
        look="quiet"
        label={visit.isConfirmed ? t('visit.keep') : t('common.notNow')}
        onPress={onClose}
      />
    </>
  );
  return (
    <Sheet
      title={visit.isConfirmed ? t('visit.cancelTitle') : t('visit.releaseTitle')}
      footer={footer}
      onClose={onClose}
    >
      <Loaded isInline query={quote}>
        {({ isLate, amounts }) => (
          <>
            <Text tone="muted">{isLate ? t('visit.isLate') : t('visit.isFree')}</Text>
            <Card isFilled>
              <AmountList
                lines={amountLines(amounts, visit.card)}
                total={[t('visit.costToYou'), feeCents]}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
