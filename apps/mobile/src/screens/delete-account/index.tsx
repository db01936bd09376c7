import { formatMoney, formatPrice } from '@fullchair/domain';
import type { Output, Term } from '@fullchair/domain';
import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/action-button';
import { Loaded } from '@/components/loaded';
import { PolicyTerms } from '@/components/policy-terms';
import { Body, Footer, Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { Checkbox } from '@/components/toggles';
import { endSession } from '@/hooks/services/api/use-api';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { notify } from '@/lib/notify';

function appendRefund(sentence: string, refundCents: number): string {
  if (refundCents === 0) return sentence;
  return `${sentence} ${t('settings.refunded', { amount: formatPrice(refundCents) })}`;
}

function listConsequences({ visits, business }: Output<'previewDeletion'>): Term[] {
  const lines: (Term | false | null)[] = [
    visits.count > 0 && {
      tone: visits.feeCents > 0 ? 'bad' : 'waiting',
      title: t('settings.visitsCancelled', { count: visits.count }),
      detail: appendRefund(
        visits.feeCents > 0
          ? t('settings.visitFees', { amount: formatPrice(visits.feeCents) })
          : t('visit.isFree'),
        visits.refundCents,
      ),
    },
    visits.owedCents > 0 && {
      tone: 'bad',
      title: t('settings.stillOwed', { amount: formatPrice(visits.owedCents) }),
      detail: t('settings.stillOwedDetail'),
    },
    business && {
      tone: 'waiting',
      title: t('settings.businessCloses'),
      detail: appendRefund(
        t('settings.businessDetail', { count: business.bookingCount }),
        business.refundCents,
      ),
    },
    business && {
      tone: 'bad',
      title: t('settings.clientsErased'),
      detail: t('settings.clientsErasedDetail'),
    },
    business &&
      business.balanceCents > 0 && {
        tone: 'good',
        title: t('settings.balanceSent', { amount: formatMoney(business.balanceCents) }),
        detail: t('settings.balanceDetail'),
      },
    { tone: 'bad', title: t('settings.erased'), detail: t('settings.erasedDetail') },
    { tone: 'good', title: t('settings.kept'), detail: t('settings.keptDetail') },
  ];
  return lines.filter((line) => !!line);
}

export function DeleteAccountScreen(): ReactNode {
  const queryClient = useQueryClient();
  const [isSure, setSure] = useState(false);
  const remove = useApiMutation('deleteAccount', {
    onSuccess() {
      endSession(queryClient);
      notify(t('settings.deleted'));
    },
  });
  return (
    <Screen title={t('settings.delete')}>
      <Loaded query={useApiQuery('previewDeletion', {}, { gcTime: 0 })}>
        {(preview) => (
          <>
            <Body>
              <Text variant="title">{t('settings.whatHappens')}</Text>
              <PolicyTerms terms={listConsequences(preview)} />
            </Body>
            <Footer>
              <Checkbox label={t('settings.cannotUndo')} value={isSure} onChange={setSure} />
              <ActionButton
                look="destructive"
                label={
                  preview.visits.feeCents > 0
                    ? t('settings.deleteFor', { amount: formatMoney(preview.visits.feeCents) })
                    : t('settings.deleteNow')
                }
                mutation={remove}
                closedBecause={!isSure && t('settings.tickFirst')}
                onPress={() => remove.mutate({ shownFeeCents: preview.visits.feeCents })}
              />
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
