import { randomBytes } from 'node:crypto';
import { sumOf } from '@fullchair/domain';
import { assert } from 'vitest';
import type { Approval } from '../../fake-gateway';
import type { RefundPolicy } from '../contract/harness';

export interface Money {
  currency_code: string;
  value: string;
}

/** What a purchase unit, its capture and a refund have in common. */
interface Labelled {
  amount: Money;
  invoice_id?: string;
  custom_id?: string;
}

interface Capture extends Labelled {
  id: string;
  status: 'COMPLETED' | 'PENDING' | 'DECLINED' | 'PARTIALLY_REFUNDED' | 'REFUNDED';
}

export interface Refund extends Labelled {
  id: string;
  status: 'COMPLETED' | 'PENDING' | 'FAILED';
}

export interface Dispute {
  dispute_id: string;
  status: 'UNDER_REVIEW' | 'RESOLVED';
  dispute_life_cycle_stage: 'INQUIRY' | 'CHARGEBACK';
  dispute_amount: Money;
  dispute_outcome?: { outcome_code: string; amount_refunded?: Money };
  disputed_transactions: { seller_transaction_id: string }[];
}

export interface Order {
  id: string;
  status: 'PAYER_ACTION_REQUIRED' | 'APPROVED' | 'COMPLETED';
  unit: Labelled;
  onCapture?: Approval['onCapture'];
  capture?: Capture;
  refunds: Refund[];
  /** Newest first. */
  disputes: Dispute[];
}

export function newId() {
  return randomBytes(8).toString('hex').toUpperCase();
}

export function centsOf({ amount }: Labelled) {
  return Number(amount.value.replace('.', ''));
}

export function keptCents({ capture, refunds }: Order) {
  if (!capture || capture.status === 'PENDING' || capture.status === 'DECLINED') return 0;
  const standing = refunds.filter(({ status }) => status !== 'FAILED');
  return centsOf(capture) - sumOf(standing, centsOf);
}

/** The records of the stand-in for PayPal. */
export class PayPalStore {
  readonly orders: Record<string, Order> = {};
  readonly tokens = new Set<string>();
  tokenLifeSeconds = 32_400;
  refundPolicy: RefundPolicy = 'succeeded';

  orderCapturedAs(captureId: string | null) {
    return Object.values(this.orders).find(({ capture }) => capture?.id === captureId);
  }

  captureOf(ref: string) {
    const capture = this.orders[ref]?.capture;
    assert(capture, `Order ${ref} has no capture`);
    return capture;
  }

  refund(id: string) {
    const refunds = Object.values(this.orders).flatMap((order) => order.refunds);
    const found = refunds.find((refund) => refund.id === id);
    assert(found, `The stand-in has no refund ${id}`);
    return found;
  }
}
