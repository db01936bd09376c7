import { appLinks, fields, isOpen, MINUTE, needsPaperwork, SECOND } from '@fullchair/domain';
import type { FormResponse, OnlineMethod, Visit } from '@fullchair/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingCard } from '@/components/booking-card';
import { BookingMoney } from '@/components/booking-money';
import { EmptyState } from '@/components/empty-state';
import { FormList } from '@/components/form-list';
import { Loaded } from '@/components/loaded';
import { MethodPicker } from '@/components/method-picker';
import { BookingPolicy } from '@/components/policy-terms';
import { Body, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Hint } from '@/components/text';
import { useMe } from '@/hooks/services/account/use-me';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { paths } from '@/lib/paths';
import { hasDayPassed } from '@/lib/when';
import { Headline } from './_components/headline';
import { NextStep } from './_components/next-step';
import type { VisitProps } from './_components/props';
import { TipPicker } from './_components/tip-picker';
import { VisitActions } from './_components/visit-actions';

function Released({ visit: { provider, serviceId } }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      glyph="hourglass"
      title={t('visit.released')}
      detail={t('visit.releasedDetail')}
      action={{
        label: t('booking.pickTime'),
        onPress: () => router.replace(paths.pickTime(provider.slug, serviceId)),
      }}
    />
  );
}

function Details({
  visit,
  visitRef,
  headline,
  onDone,
}: VisitProps & { headline: ReactNode; onDone?(): void }): ReactNode {
  const { t } = useTranslation();
  const [method, setMethod] = useState<OnlineMethod>('card');
  const [pickedTipCents, setTip] = useState(visit.lastTipCents);
  const tipCents = visit.canAddTip ? pickedTipCents : 0;
  const tipError = fields.price.safeParse(tipCents).error?.issues[0]?.message;
  const withCard = visit.actions.pay ? method === 'card' : visit.hasCardTerms;
  const fill = (form: FormResponse): void =>
    router.push(`${appLinks.visit(visitRef)}/form/${form.id}`);
  return (
    <>
      {/* The key scrolls back to the top, where a new status or time is shown. */}
      <Body key={visit.status + visit.start}>
        {headline}
        <BookingCard provider={visit.provider} booking={visit} />
        {visit.forms.length > 0 && (
          <Section title={t('forms.title')}>
            <FormList forms={visit.forms} onFill={isOpen(visit) ? fill : undefined} />
            {visit.status === 'booked' && needsPaperwork(visit.provider.trade) && (
              <Hint>{t('visit.bringId')}</Hint>
            )}
          </Section>
        )}
        {visit.status === 'booked' && !hasDayPassed(visit) && (
          <BookingPolicy
            terms={visit.terms}
            withCard={withCard}
            start={visit.start}
            zone={visit.provider.zoneName}
            isPaused={visit.policyPaused}
          />
        )}
        {visit.canAddTip && (
          <TipPicker
            priceCents={visit.bill.serviceCents}
            value={tipCents}
            error={tipError}
            onChange={setTip}
          />
        )}
        <MethodPicker methods={visit.methods} value={method} onChange={setMethod} />
        <BookingMoney booking={visit} />
        <VisitActions visit={visit} visitRef={visitRef} />
      </Body>
      {/* The key empties the tick whenever the terms that it was for change. */}
      <NextStep
        key={visit.start + method}
        {...{ visit, visitRef, method, withCard, tipCents, tipError, onDone }}
      />
    </>
  );
}

export function VisitScreen(): ReactNode {
  const { t } = useTranslation();
  const { ref, returned } = useLocalSearchParams<{ ref: string; returned?: string }>();
  const isClient = useMe()?.activeRole === 'client';
  // A guest receives no live updates, so this polls, more often while a payment is in progress.
  const query = useApiQuery(
    'getVisit',
    { ref },
    {
      refetchInterval: ({ state: { data } }) =>
        data?.actions.pay || data?.processingCents ? 5 * SECOND : MINUTE,
    },
  );
  const showBookings = returned && isClient ? () => router.dismissTo('/bookings') : undefined;

  return (
    <Screen title={t('visit.title')} onBack={showBookings}>
      <Loaded query={query}>
        {(visit) =>
          !visit.isConfirmed && visit.status === 'cancelled' ? (
            <Released visit={visit} />
          ) : (
            <Details
              visit={visit}
              visitRef={ref}
              onDone={showBookings}
              headline={
                <Headline
                  visit={visit}
                  isFresh={Boolean(returned)}
                  fetchedAt={query.dataUpdatedAt}
                />
              }
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
