import { sumOf } from '@fullchair/domain';
import type Stripe from 'stripe';
import { lookUp } from '../../fake-gateway/records';
import type { Simulator } from '../contract/harness';
import { fieldsUnder } from './http';
import { addIntent, applyBankAnswer, DECLINE } from './intents';
import { newId } from './store';
import type { Session, StripeStore } from './store';

/** The payer presses the button, which makes a payment's intent the first time. */
function submit(store: StripeStore, session: Session, error: typeof DECLINE | null) {
  if (session.setup_intent) {
    const setup = store.get('setup_intent', session.setup_intent);
    setup.last_setup_error = error;
    if (!error) setup.status = 'succeeded';
    return { intent: setup, savesCard: true };
  }
  const form = lookUp(store.sessionForms, session.id);
  const intentData = fieldsUnder(form, 'payment_intent_data');
  session.payment_intent ??= addIntent(store, {
    amount: Number(form.get('line_items[0][price_data][unit_amount]')),
    metadata: fieldsUnder(form, 'payment_intent_data[metadata]'),
  }).id;
  const intent = store.intentOf(session.id);
  Object.assign(intent, {
    last_payment_error: error,
    setup_future_usage: intentData.setup_future_usage ?? null,
  });
  if (!error)
    intent.status = intentData.capture_method === 'manual' ? 'requires_capture' : 'succeeded';
  return { intent, savesCard: intentData.setup_future_usage === 'off_session' };
}

/** Giving the id of an earlier dispute replaces it. */
export function fileDispute(
  store: StripeStore,
  ref: string,
  {
    id = newId('dp'),
    status,
    amount,
  }: { id?: string; status: Stripe.Dispute.Status; amount?: number },
) {
  const intent = store.intentOf(ref);
  const cents = amount ?? intent.amount;
  store.get('charge', intent.latest_charge).disputed = true;
  return store.add({
    id,
    object: 'dispute',
    status,
    amount: cents,
    payment_intent: intent.id,
    balance_transactions: status.startsWith('warning_') ? [] : [{ amount: -cents }],
  });
}

export function createStripeSimulator(store: StripeStore): Simulator {
  return {
    approve(ref, approval = {}) {
      const session = store.get('checkout.session', ref);
      if (session.status !== 'open') return;
      if (lookUp(store.sessionForms, ref).get('customer_creation') === 'always') {
        session.customer = newId('cus');
      }
      const { intent, savesCard } = submit(store, session, null);
      const method = store.add({
        id: newId('pm'),
        object: 'payment_method',
        type: 'card',
        customer: savesCard ? session.customer : null,
        card: { brand: 'visa', last4: '4242', exp_month: 12, exp_year: 2034 },
      });
      store.banks[method.id] = approval;
      Object.assign(intent, { customer: session.customer, payment_method: method.id });
      Object.assign(session, { status: 'complete', url: null });
    },
    decline: (ref) => submit(store, store.get('checkout.session', ref), DECLINE),
    settle: (ref, result) => applyBankAnswer(store.intentOf(ref), result),
    setRefundPolicy: (policy) => (store.refundPolicy = policy),
    settleRefund: (ref, result) => (store.get('refund', ref).status = result),
    dispute(ref, status) {
      const id = store.disputesOf(ref)[0]?.id;
      fileDispute(store, ref, { id, status: status === 'open' ? 'needs_response' : status });
    },
    inquire: (ref) => fileDispute(store, ref, { status: 'warning_needs_response' }),
    takenCents: () => sumOf(store.all('payment_intent'), (intent) => store.keptCents(intent)),
  };
}
