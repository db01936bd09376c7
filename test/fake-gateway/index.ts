import { sumOf } from '@fullchair/domain';
import type {
  Dispute,
  Payments,
  WebhookDelivery,
  WebhookEvent,
} from '@fullchair/server/interfaces/payments';
import {
  fakeCardProvider,
  fakeProvider,
  finish,
  refundedCents,
  SIGNATURE_HEADERS,
} from './charges';
import { fakePayoutProvider } from './payouts';
import { emptyRecords, lookUp } from './records';
import type { FakeCard, FakeRecords, FakeResult, FakeState, FakeSwitches } from './records';

export interface Approval {
  onCapture?: FakeResult;
  later?: FakeCard['later'];
}

/**
 * Stands in for Stripe and PayPal. `payments` is what the server sees; the methods simulate the
 * payer, the bank and the provider.
 */
export class FakeGateway implements FakeState {
  readonly switches: FakeSwitches = { refunds: 'succeeded', transfers: 'sent', outage: 'none' };
  readonly records: FakeRecords;
  readonly payments: Payments;
  pagesUrl = 'https://gateway.invalid';

  constructor(records: FakeRecords = emptyRecords()) {
    this.records = records;
    this.payments = {
      card: fakeCardProvider(this),
      paypal: fakeProvider(this, 'paypal'),
      payouts: fakePayoutProvider(this),
    };
  }

  /** A page that was closed in the meantime takes no approval. */
  approve(ref: string, { onCapture = 'succeeded', later = 'succeeded' }: Approval = {}): void {
    const payment = lookUp(this.records.payments, ref);
    if (payment.status !== 'awaiting' && payment.status !== 'declined') return;
    if (payment.method === 'card' && payment.savesCard) {
      const customerRef = payment.customerRef ?? `customer_${payment.key}`;
      const last4 = later === 'succeeded' ? '4242' : '0341';
      const cardRef = `card_${last4}_${customerRef}`;
      payment.card = {
        ref: cardRef,
        customerRef,
        brand: 'Visa',
        last4,
        expMonth: 12,
        expYear: 2034,
      };
      this.records.cards[cardRef] = { ...payment.card, later };
    }
    payment.onCapture = onCapture;
    payment.status = payment.amountCents === 0 ? 'succeeded' : 'approved';
  }

  decline(ref: string): void {
    const payment = lookUp(this.records.payments, ref);
    if (payment.status === 'awaiting') payment.status = 'declined';
  }

  /** Ends a capture that was left pending. */
  settle(ref: string, result: 'succeeded' | 'failed'): void {
    finish(lookUp(this.records.payments, ref), result);
  }

  settleRefund(ref: string, result: 'succeeded' | 'failed'): void {
    lookUp(this.records.refunds, ref).status = result;
  }

  dispute(ref: string, status: Dispute['status']): void {
    const payment = lookUp(this.records.payments, ref);
    payment.dispute = { status, amountCents: payment.amountCents };
  }

  setAccountReady(accountRef: string, ready: boolean): void {
    lookUp(this.records.accounts, accountRef).ready = ready;
  }

  /** One payment's captured amount, less its refunds. */
  keptCents(ref: string): number {
    const payment = lookUp(this.records.payments, ref);
    return payment.status === 'succeeded' ? payment.amountCents - refundedCents(this, ref) : 0;
  }

  getTotalKeptCents(): number {
    return sumOf(Object.keys(this.records.payments), (ref) => this.keptCents(ref));
  }

  webhook(event: WebhookEvent): WebhookDelivery {
    return { headers: SIGNATURE_HEADERS, rawBody: JSON.stringify(event) };
  }
}
