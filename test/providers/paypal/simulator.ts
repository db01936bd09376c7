import { sumOf } from '@fullchair/domain';
import { lookUp } from '../../fake-gateway/records';
import type { Simulator } from '../contract/harness';
import { keptCents, newId } from './store';
import type { Dispute, PayPalStore } from './store';

const OUTCOMES = {
  open: undefined,
  won: { outcome_code: 'RESOLVED_SELLER_FAVOUR' },
  lost: { outcome_code: 'RESOLVED_BUYER_FAVOUR' },
};

export function fileDispute(
  store: PayPalStore,
  ref: string,
  stage: Dispute['dispute_life_cycle_stage'],
  outcome?: Dispute['dispute_outcome'],
) {
  const capture = store.captureOf(ref);
  lookUp(store.orders, ref).disputes.unshift({
    dispute_id: `PP-D-${newId()}`,
    status: outcome ? 'RESOLVED' : 'UNDER_REVIEW',
    dispute_life_cycle_stage: stage,
    dispute_amount: capture.amount,
    dispute_outcome: outcome,
    disputed_transactions: [{ seller_transaction_id: capture.id }],
  });
}

export function createPayPalSimulator(store: PayPalStore): Simulator {
  return {
    // PayPal's page takes an approval whatever we have done to close it.
    approve(ref, { onCapture } = {}) {
      const order = lookUp(store.orders, ref);
      if (order.status !== 'COMPLETED') Object.assign(order, { status: 'APPROVED', onCapture });
    },
    // A decline on PayPal's page leaves no trace on the order.
    decline: () => {},
    settle(ref, result) {
      store.captureOf(ref).status = result === 'succeeded' ? 'COMPLETED' : 'DECLINED';
    },
    setRefundPolicy: (policy) => (store.refundPolicy = policy),
    settleRefund(ref, result) {
      store.refund(ref).status = result === 'succeeded' ? 'COMPLETED' : 'FAILED';
    },
    dispute(ref, status) {
      lookUp(store.orders, ref).disputes = [];
      fileDispute(store, ref, 'CHARGEBACK', OUTCOMES[status]);
    },
    inquire: (ref) => fileDispute(store, ref, 'INQUIRY'),
    takenCents: () => sumOf(Object.values(store.orders), keptCents),
  };
}
