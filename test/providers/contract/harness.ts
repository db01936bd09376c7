import type {
  CardProvider,
  Dispute,
  PaymentProvider,
  PayoutProvider,
  WebhookDelivery,
} from '@fullchair/server/interfaces/payments';
import type { Approval } from '../../fake-gateway';

/** 429 and 503: the provider does nothing. */
export const OUTAGES_BEFORE = ['throttled', 'down'] as const;
/** The provider does the work. Its reply is then cut off, a 500, or a 2xx that is not JSON. */
export const OUTAGES_AFTER = ['lost', 'crashed', 'garbled'] as const;

export type Outage = 'none' | (typeof OUTAGES_BEFORE)[number] | (typeof OUTAGES_AFTER)[number];
export type RefundPolicy = 'succeeded' | 'pending' | 'refused';
export type Settlement = 'succeeded' | 'failed';

/** Injects failures and races into requests to the provider. */
export interface Network {
  setOutage(outage: Outage): void;
  /** As happens after a day at Stripe, and after hours or weeks at PayPal. */
  forgetKeys(): void;
  /** Lets something else happen after the next call has read, and before it writes. */
  beforeNextWrite(action: () => unknown): void;
}

/** Simulates what the payer, the bank and the provider do outside our API calls. */
export interface Simulator {
  approve(ref: string, approval?: Approval): void;
  decline(ref: string): void;
  settle(ref: string, result: Settlement): void;
  setRefundPolicy(policy: RefundPolicy): void;
  settleRefund(ref: string, result: Settlement): void;
  dispute(ref: string, status: Dispute['status']): void;
  /** The payer questions a payment, and no funds are withdrawn. */
  inquire(ref: string): void;
  /** All captured payments, less refunds. */
  takenCents(): number;
}

/** Each gives one signed delivery for every event type that the provider has for the subject. */
export interface Webhooks {
  aboutPayment(ref: string): WebhookDelivery[];
  aboutDispute(ref: string): WebhookDelivery[];
  aboutRefund(ref: string): WebhookDelivery[];
  unrelated(): WebhookDelivery[];
  wronglySigned(): WebhookDelivery;
  stale(): WebhookDelivery;
}

export interface Harness<Provider extends PaymentProvider = PaymentProvider> {
  provider: Provider;
  network: Network;
  simulator: Simulator;
  webhooks: Webhooks;
}

export interface CardHarness extends Harness<CardProvider> {
  payouts: PayoutProvider;
  connect: {
    setReady(accountRef: string, isReady: boolean): void;
    setFunded(isFunded: boolean): void;
    transferredCents(): number;
  };
  webhooks: Webhooks & { aboutAccount(accountRef: string): WebhookDelivery[] };
}

/** Called inside a test, and cleans up when that test ends. */
export type Start<Started extends Harness = Harness> = () => Promise<Started>;
