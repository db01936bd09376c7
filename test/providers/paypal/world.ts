import { sumOf } from '@fullchair/domain';
import { lookUp } from '../../fake-gateway/records';
import type { World } from '../contract/rig';
import { keptCents, newId } from './books';
import type { Dispute, PayPalBooks } from './books';

const OUTCOMES = {
  open: undefined,
  won: { outcome_code: 'RESOLVED_SELLER_FAVOUR' },
  lost: { outcome_code: 'RESOLVED_BUYER_FAVOUR' },
};

export function fileDispute(
  books: PayPalBooks,
  ref: string,
  stage: Dispute['dispute_life_cycle_stage'],
  outcome?: Dispute['dispute_outcome'],
) {
  const capture = books.captureOf(ref);
  lookUp(books.orders, ref).disputes.unshift({
    dispute_id: `PP-D-${newId()}`,
    status: outcome ? 'RESOLVED' : 'UNDER_REVIEW',
    dispute_life_cycle_stage: stage,
    dispute_amount: capture.amount,
    dispute_outcome: outcome,
    disputed_transactions: [{ seller_transaction_id: capture.id }],
  });
}

export function paypalWorld(books: PayPalBooks): World {
  return {
    // PayPal's page takes an approval whatever we have done to close it.
    approve(ref, { onCapture } = {}) {
      const order = lookUp(books.orders, ref);
      if (order.status !== 'COMPLETED') Object.assign(order, { status: 'APPROVED', onCapture });
    },
    // A decline on PayPal's page leaves no trace on the order.
    decline: () => {},
    settle(ref, result) {
      books.captureOf(ref).status = result === 'succeeded' ? 'COMPLETED' : 'DECLINED';
    },
    setRefundPolicy: (policy) => (books.refundPolicy = policy),
    settleRefund(ref, result) {
      books.refund(ref).status = result === 'succeeded' ? 'COMPLETED' : 'FAILED';
    },
    dispute(ref, status) {
      lookUp(books.orders, ref).disputes = [];
      fileDispute(books, ref, 'CHARGEBACK', OUTCOMES[status]);
    },
    inquire: (ref) => fileDispute(books, ref, 'INQUIRY'),
    takenCents: () => sumOf(Object.values(books.orders), keptCents),
  };
}
