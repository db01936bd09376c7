import { randomUUID } from 'node:crypto';
import { sumOf } from '@fullchair/domain';
import type Stripe from 'stripe';
import type { Approval } from '../../fake-gateway';
import type { RefundPolicy } from '../contract/harness';

/** Some fields of one of the SDK's types. `Links` hold ids until a caller has them expanded. */
type Row<
  Whole extends { id: string; object: string },
  Fields extends keyof Whole,
  Links extends keyof Whole = never,
> = Pick<Whole, 'id' | 'object' | Fields> & Record<Links, string | null>;

export type Session = Row<
  Stripe.Checkout.Session,
  'status' | 'url' | 'metadata',
  'customer' | 'payment_intent' | 'setup_intent'
>;
export type PaymentIntent = Row<
  Stripe.PaymentIntent,
  'status' | 'amount' | 'metadata' | 'last_payment_error',
  'customer' | 'payment_method' | 'latest_charge'
>;
type SetupIntent = Row<
  Stripe.SetupIntent,
  'status' | 'metadata' | 'last_setup_error',
  'customer' | 'payment_method'
>;
type Dispute = Row<Stripe.Dispute, 'status' | 'amount', 'payment_intent'> & {
  balance_transactions: Pick<Stripe.BalanceTransaction, 'amount'>[];
};

export type Resource =
  | Session
  | PaymentIntent
  | SetupIntent
  | Dispute
  | (Row<Stripe.PaymentMethod, 'type', 'customer'> & { card: Partial<Stripe.PaymentMethod.Card> })
  | Row<Stripe.Charge, 'disputed'>
  | Row<Stripe.Refund, 'status' | 'amount' | 'metadata', 'payment_intent'>
  | Row<Stripe.Transfer, 'amount' | 'metadata' | 'transfer_group', 'destination'>
  | Row<Stripe.V2.Core.Account, 'configuration'>;

type Kind = Resource['object'];
type OfKind<Selected extends Kind> = Extract<Resource, { object: Selected }>;

export function newId(prefix: string) {
  return `${prefix}_${randomUUID().replaceAll('-', '')}`;
}

/** The records of the stand-in for Stripe. */
export class StripeStore {
  readonly resources = new Map<string, Resource>();
  /** What each Checkout Session was created with. */
  readonly sessionForms: Record<string, URLSearchParams> = {};
  /** How the bank behind each payment method answers. */
  readonly banks: Record<string, Approval> = {};
  /** By connected account, newest first. */
  readonly payouts: Record<string, Row<Stripe.Payout, 'amount' | 'status' | 'arrival_date'>[]> = {};
  refundPolicy: RefundPolicy = 'succeeded';
  isFunded = true;

  add<Added extends Resource>(resource: Added) {
    this.resources.set(resource.id, resource);
    return resource;
  }

  /** Newest first. */
  all<Selected extends Kind>(kind: Selected) {
    return [...this.resources.values()]
      .filter((resource): resource is OfKind<Selected> => resource.object === kind)
      .reverse();
  }

  get<Selected extends Kind>(kind: Selected, id: string | null) {
    const found = this.all(kind).find((resource) => resource.id === id);
    if (!found) throw new Error(`The stand-in has no ${kind} ${id}`);
    return found;
  }

  intentOf(ref: string) {
    const id = ref.startsWith('cs_') ? this.get('checkout.session', ref).payment_intent : ref;
    return this.get('payment_intent', id);
  }

  disputesOf(ref: string) {
    return this.all('dispute').filter((row) => row.payment_intent === this.intentOf(ref).id);
  }

  keptCents(intent: PaymentIntent) {
    if (intent.status !== 'succeeded') return 0;
    const refunds = this.all('refund').filter(
      (refund) => refund.payment_intent === intent.id && refund.status !== 'failed',
    );
    return intent.amount - sumOf(refunds, ({ amount }) => amount);
  }
}
