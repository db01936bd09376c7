import { answerProblems, appLinks, formatMoney, MINUTE } from '@fullchair/domain';
import type { Answers, Deal, Offer, OnlineMethod } from '@fullchair/domain';
import { hashKey } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { AcceptTerms } from '@/components/accept-terms';
import { ActionButton } from '@/components/action-button';
import { AmountList, unlessZero } from '@/components/amounts';
import { BookingCard } from '@/components/booking-card';
import { FormQuestions } from '@/components/form-questions';
import { useJoinFirst } from '@/components/join-sheet';
import { Loaded } from '@/components/loaded';
import { MethodPicker } from '@/components/method-picker';
import { BookingPolicy } from '@/components/policy-terms';
import { Body, Footer, Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { useApiMutation } from '@/hooks/services/api/use-api-mutation';
import { useApiQuery } from '@/hooks/services/api/use-api-query';
import { usePayPage } from '@/hooks/services/visits/use-pay-page';
import { isRefusal } from '@/lib/errors';
import { paths } from '@/lib/paths';
import { SURFACE } from '@/lib/provider-page';
import { useProgress } from '@/store/progress';

function labelFor({ depositCents, needsCard }: Deal): string {
  if (depositCents > 0) return t('checkout.payAndBook', { amount: formatMoney(depositCents) });
  return needsCard ? t('checkout.saveCardAndBook') : t('checkout.confirm');
}

function Order({ serviceId, offer }: { serviceId: string; offer: Offer }): ReactNode {
  const { provider, start, deal, terms, methods, intake, taxCents } = offer;
  const [method, setMethod] = useState<OnlineMethod>('card');
  const answers = useProgress(({ intakeAnswers }) => intakeAnswers[serviceId]) ?? {};
  const setAnswers = (typed: Answers): void =>
    void useProgress.setState({ intakeAnswers: { [serviceId]: typed } });
  const [hasTried, setTried] = useState(false);
  // The tick is for these very terms, so it empties if the method or the offer changes.
  const shown = hashKey([deal, terms, method]);
  const [acceptedAs, setAcceptedAs] = useState('');
  const withCard = methods.length > 0 && method === 'card';
  const isUnanswered =
    intake !== null && Object.keys(answerProblems(intake.fields, answers)).length > 0;

  const openPayPage = usePayPage();
  const checkout = useApiMutation('checkout', {
    onSuccess({ bookingId, payUrl }) {
      setAnswers({});
      router.replace(`${appLinks.visit(bookingId)}?returned=1`);
      if (payUrl) void openPayPage(bookingId, payUrl);
    },
    onError(error) {
      if (isRefusal(error, 'slot_taken', 'time_not_offered'))
        router.dismissTo(paths.pickAnotherTime(provider.slug, serviceId, start, error.code));
    },
  });
  const book = useJoinFirst(() =>
    checkout.mutate({
      serviceId,
      start,
      deal,
      method,
      accepted: true,
      surface: SURFACE,
      intake: intake ? { version: intake.version, answers } : undefined,
    }),
  );

  return (
    <>
      <Body>
        <BookingCard provider={provider} booking={offer} />
        {intake && (
          <Section title={intake.name}>
            <FormQuestions
              form={intake}
              value={answers}
              onChange={setAnswers}
              showsProblems={hasTried}
            />
          </Section>
        )}
        <BookingPolicy terms={terms} withCard={withCard} start={start} zone={provider.zoneName} />
        <MethodPicker methods={methods} value={method} onChange={setMethod} />
        <AmountList
          lines={[
            [offer.serviceName, deal.priceCents],
            unlessZero(t('booking.tax'), taxCents),
            taxCents > 0 && [t('checkout.total'), deal.priceCents + taxCents],
            [t('checkout.dueAtVisit'), deal.priceCents + taxCents - deal.depositCents],
          ]}
          total={[
            deal.depositCents > 0 ? t('checkout.depositToday') : t('checkout.dueToday'),
            deal.depositCents,
          ]}
        />
      </Body>
      <Footer>
        <AcceptTerms
          cardTerms={withCard && terms.cardTerms}
          value={acceptedAs === shown}
          onChange={(isTicked) => setAcceptedAs(isTicked ? shown : '')}
        />
        <ActionButton
          label={labelFor(deal)}
          mutation={checkout}
          closedBecause={acceptedAs !== shown && t('checkout.acceptFirst')}
          problem={hasTried && isUnanswered ? t('forms.unanswered') : undefined}
          onPress={() => (isUnanswered ? setTried(true) : book.start())}
        />
      </Footer>
      {book.sheet}
    </>
  );
}

export function CheckoutScreen(): ReactNode {
  const { serviceId, start } = useLocalSearchParams<{ serviceId: string; start: string }>();
  return (
    <Screen title={t('checkout.title')}>
      <Loaded query={useApiQuery('getOffer', { serviceId, start }, { refetchInterval: MINUTE })}>
        {(offer) => <Order serviceId={serviceId} offer={offer} />}
      </Loaded>
    </Screen>
  );
}
