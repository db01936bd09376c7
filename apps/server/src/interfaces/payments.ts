import type { DisputeStatus } from '@fullchair/domain';

/**
 * What the server needs from payment providers, in neutral terms.
 *
 * A provider's answer, a decline included, is a return value. A throw means that the outcome is
 * unknown: the caller repeats the call later with the same `key`, and money still moves once.
 */
export interface Payments {
  card: CardProvider;
  /** Null when the operator has not set PayPal up. */
  paypal: PaymentProvider | null;
  payouts: PayoutProvider;
}

export interface PaymentProvider {
  /** Opens a page where the payer approves the amount. Approval alone moves no money. */
  open(request: OpenRequest): Promise<{ ref: string; url: string }>;
  read(ref: string): Promise<PaymentState>;
  /** Takes an approved amount. One that was taken already counts as success. */
  capture(request: { key: string; ref: string }): Promise<ChargeOutcome>;
  /** Closes the page and drops any approval. If money moved first, the outcome says so. */
  abandon(ref: string): Promise<ChargeOutcome>;
  refund(request: { key: string; paymentRef: string; amountCents: number }): Promise<RefundState>;
  readRefund(ref: string): Promise<RefundState>;
  /** Null when the signature does not prove that the provider sent this. */
  verifyWebhook(delivery: WebhookDelivery): Promise<WebhookEvent | null>;
}

/** A payment with `cardTerms` also saves the card. One of 0 only saves it, with no capture. */
export interface CardProvider extends PaymentProvider {
  /** `ref` works with `read` and `refund`. It is null when the provider made no payment at all. */
  chargeSaved(request: SavedCardCharge): Promise<{ ref: string | null; outcome: ChargeOutcome }>;
  /** A card that is gone already counts as success. */
  forget(cardRef: string): Promise<void>;
}

export interface PayoutProvider {
  createAccount(request: { key: string; email: string; businessName: string }): Promise<string>;
  onboardingUrl(request: {
    accountRef: string;
    returnUrl: string;
    refreshUrl: string;
  }): Promise<string>;
  /** Whether the account can both receive transfers and pay them out to a bank. */
  isReady(accountRef: string): Promise<boolean>;
  transfer(request: {
    key: string;
    accountRef: string;
    amountCents: number;
  }): Promise<TransferOutcome>;
  /** Newest first. `after` is the ref of the last payout on the page before. */
  listPayouts(request: { accountRef: string; limit: number; after?: string }): Promise<PayoutPage>;
}

export interface OpenRequest {
  /** Our payment's id: the idempotency key, and what webhooks about it carry as `key`. */
  key: string;
  amountCents: number;
  description: string;
  /** What the card may later be charged for, shown on the page. With none, it isn't saved. */
  cardTerms: string | null;
  payerEmail: string | null;
  /** From a card this payer saved before, so that the page can offer it. Null offers none. */
  customerRef: string | null;
  /** Where the payer lands after approving, and after backing out. */
  returnUrl: string;
}

export interface SavedCardCharge {
  key: string;
  card: Pick<CardDetails, 'ref' | 'customerRef'>;
  amountCents: number;
  description: string;
}

export interface CardDetails {
  ref: string;
  customerRef: string;
  /** As people write it: "Visa", "American Express". */
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
}

export interface Dispute {
  status: DisputeStatus;
  amountCents: number;
}

export type ChargeOutcome =
  /** Stays so after refunds and disputes. */
  | { status: 'succeeded'; card: CardDetails | null; dispute: Dispute | null }
  /** The provider took the capture and has not settled it yet. */
  | { status: 'processing' }
  /** No money moved. Another try needs a new payment. */
  | { status: 'closed'; reason: 'declined' | 'authentication_required' | 'abandoned' };

export type PaymentState =
  | { status: 'awaiting' }
  /** The last try failed, but the page is still open and the next one may succeed. */
  | { status: 'declined' }
  | { status: 'approved' }
  | ChargeOutcome;

export interface RefundState {
  /** Null when the provider refused without making a refund. */
  ref: string | null;
  status: 'pending' | 'succeeded' | 'failed';
}

/** A refused transfer moved nothing, and can be tried later under a new key. */
export type TransferOutcome =
  { status: 'sent'; ref: string } | { status: 'refused'; reason: string };

export interface Payout {
  ref: string;
  amountCents: number;
  status: 'pending' | 'in_transit' | 'paid' | 'failed' | 'cancelled';
  /** "YYYY-MM-DD": the day it should reach the bank. */
  arrivesOn: string;
}

export interface PayoutPage {
  payouts: Payout[];
  hasMore: boolean;
}

export interface WebhookDelivery {
  /** Names are in lower case. */
  headers: Record<string, string | string[] | undefined>;
  rawBody: string;
}

/**
 * A webhook only says what to read again, so repeats and reordering do no harm.
 * `key` is the one that the payment or refund was made with.
 */
export type WebhookEvent =
  | { about: 'payment'; key: string }
  | { about: 'refund'; key: string }
  | { about: 'account'; accountRef: string }
  | { about: 'nothing' };
