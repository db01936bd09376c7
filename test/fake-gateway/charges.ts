import { sumOf } from '@fullchair/domain';
import type { OnlineMethod } from '@fullchair/domain';
import type {
  CardProvider,
  ChargeOutcome,
  PaymentProvider,
  PaymentState,
  WebhookEvent,
} from '@fullchair/server/interfaces/payments';
import { lookUp, simulateRequest } from './records';
import type { FakeCard, FakePayment, FakeState } from './records';

export const SIGNATURE_HEADERS = { 'fake-signature': 'genuine' };

function outcomeOf({ status, card, dispute, closedBecause }: FakePayment): ChargeOutcome {
  if (status === 'succeeded') return { status, card, dispute };
  return status === 'processing' ? { status } : { status: 'closed', reason: closedBecause };
}

function isOpen(status: PaymentState['status']): status is 'awaiting' | 'declined' | 'approved' {
  return status === 'awaiting' || status === 'declined' || status === 'approved';
}

export function finish(payment: FakePayment, result: FakeCard['later']): void {
  if (result === 'succeeded') payment.status = 'succeeded';
  else if (result === 'pending') payment.status = 'processing';
  else {
    payment.status = 'closed';
    payment.closedBecause = result === 'failed' ? 'declined' : result;
  }
}

type NewPayment = Pick<
  FakePayment,
  'key' | 'method' | 'amountCents' | 'description' | 'customerRef' | 'savesCard' | 'returnUrl'
>;

function recordOnce({ records }: FakeState, payment: NewPayment): FakePayment {
  const ref = `pay_${payment.key}`;
  return (records.payments[ref] ??= {
    ...payment,
    ref,
    status: 'awaiting',
    closedBecause: 'abandoned',
    onCapture: 'succeeded',
    card: null,
    dispute: null,
  });
}

export function refundedCents({ records }: FakeState, paymentRef: string): number {
  const refunds = Object.values(records.refunds).filter(
    (refund) => refund.paymentRef === paymentRef && refund.status !== 'failed',
  );
  return sumOf(refunds, ({ amountCents }) => amountCents);
}

export function fakeProvider(state: FakeState, method: OnlineMethod): PaymentProvider {
  const { payments, refunds } = state.records;
  return {
    open: ({ key, amountCents, description, customerRef, cardTerms, returnUrl }) =>
      simulateRequest(state, () => {
        const { ref } = recordOnce(state, {
          key,
          method,
          amountCents,
          description,
          customerRef,
          savesCard: cardTerms !== null,
          returnUrl,
        });
        return { ref, url: `${state.pagesUrl}/pay/${ref}` };
      }),

    read: (ref) =>
      simulateRequest(state, () => {
        const payment = lookUp(payments, ref);
        return isOpen(payment.status) ? { status: payment.status } : outcomeOf(payment);
      }),

    capture: ({ ref }) =>
      simulateRequest(state, () => {
        const payment = lookUp(payments, ref);
        if (isOpen(payment.status)) {
          finish(payment, payment.status === 'approved' ? payment.onCapture : 'failed');
        }
        return outcomeOf(payment);
      }),

    abandon: (ref) =>
      simulateRequest(state, () => {
        const payment = lookUp(payments, ref);
        if (isOpen(payment.status)) payment.status = 'closed';
        return outcomeOf(payment);
      }),

    refund: ({ key, paymentRef, amountCents }) =>
      simulateRequest(state, () => {
        const payment = lookUp(payments, paymentRef);
        const ref = `refund_${key}`;
        const isCovered =
          payment.status === 'succeeded' &&
          refundedCents(state, paymentRef) + amountCents <= payment.amountCents;
        const status = isCovered ? state.switches.refunds : 'failed';
        refunds[ref] ??= { ref, key, paymentRef, amountCents, status };
        return { ref, status: refunds[ref].status };
      }),

    readRefund: (ref) =>
      simulateRequest(state, () => ({ ref, status: lookUp(refunds, ref).status })),

    verifyWebhook: async ({ headers, rawBody }) =>
      headers['fake-signature'] === SIGNATURE_HEADERS['fake-signature']
        ? (JSON.parse(rawBody) as WebhookEvent)
        : null,
  };
}

export function fakeCardProvider(state: FakeState): CardProvider {
  const { cards } = state.records;
  return {
    ...fakeProvider(state, 'card'),

    chargeSaved: ({ card: { ref: cardRef, customerRef }, ...charge }) =>
      simulateRequest(state, () => {
        const payment = recordOnce(state, {
          ...charge,
          method: 'card',
          customerRef,
          savesCard: false,
          returnUrl: null,
        });
        const saved = cards[cardRef];
        if (payment.status === 'awaiting' && saved) {
          const { later, ...card } = saved;
          payment.card = card;
          finish(payment, later);
        } else if (payment.status === 'awaiting') {
          finish(payment, 'failed');
        }
        return { ref: payment.ref, outcome: outcomeOf(payment) };
      }),

    forget: (cardRef) =>
      simulateRequest(state, () => {
        delete cards[cardRef];
      }),
  };
}
