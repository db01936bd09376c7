import { sumOf } from '@fullchair/domain';
import type Stripe from 'stripe';
import { lookUp } from '../../fake-gateway/records';
import type { World } from '../contract/rig';
import { newId } from './books';
import type { Session, StripeBooks } from './books';
import { addIntent, applyBankAnswer, DECLINE } from './intents';
import { fieldsUnder } from './wire';

/** The payer presses the button, which makes a payment's intent the first time. */
function submit(books: StripeBooks, session: Session, error: typeof DECLINE | null) {
  if (session.setup_intent) {
    const setup = books.get('setup_intent', session.setup_intent);
    setup.last_setup_error = error;
    if (!error) setup.status = 'succeeded';
    return { intent: setup, savesCard: true };
  }
  const form = lookUp(books.sessionForms, session.id);
  const wishes = fieldsUnder(form, 'payment_intent_data');
  session.payment_intent ??= addIntent(books, {
    amount: Number(form.get('line_items[0][price_data][unit_amount]')),
    metadata: fieldsUnder(form, 'payment_intent_data[metadata]'),
  }).id;
  const intent = books.intentOf(session.id);
  Object.assign(intent, {
    last_payment_error: error,
    setup_future_usage: wishes.setup_future_usage ?? null,
  });
  if (!error) intent.status = wishes.capture_method === 'manual' ? 'requires_capture' : 'succeeded';
  return { intent, savesCard: wishes.setup_future_usage === 'off_session' };
}

/** Giving the id of an earlier dispute replaces it. */
export function fileDispute(
  books: StripeBooks,
  ref: string,
  {
    id = newId('dp'),
    status,
    amount,
  }: { id?: string; status: Stripe.Dispute.Status; amount?: number },
) {
  const intent = books.intentOf(ref);
  const cents = amount ?? intent.amount;
  books.get('charge', intent.latest_charge).disputed = true;
  return books.add({
    id,
    object: 'dispute',
    status,
    amount: cents,
    payment_intent: intent.id,
    balance_transactions: status.startsWith('warning_') ? [] : [{ amount: -cents }],
  });
}

export function stripeWorld(books: StripeBooks): World {
  return {
    approve(ref, approval = {}) {
      const session = books.get('checkout.session', ref);
      if (session.status !== 'open') return;
      if (lookUp(books.sessionForms, ref).get('customer_creation') === 'always') {
        session.customer = newId('cus');
      }
      const { intent, savesCard } = submit(books, session, null);
      const method = books.add({
        id: newId('pm'),
        object: 'payment_method',
        type: 'card',
        customer: savesCard ? session.customer : null,
        card: { brand: 'visa', last4: '4242', exp_month: 12, exp_year: 2034 },
      });
      books.banks[method.id] = approval;
      Object.assign(intent, { customer: session.customer, payment_method: method.id });
      Object.assign(session, { status: 'complete', url: null });
    },
    decline: (ref) => submit(books, books.get('checkout.session', ref), DECLINE),
    settle: (ref, result) => applyBankAnswer(books.intentOf(ref), result),
    setRefundPolicy: (policy) => (books.refundPolicy = policy),
    settleRefund: (ref, result) => (books.get('refund', ref).status = result),
    dispute(ref, status) {
      const id = books.disputesOf(ref)[0]?.id;
      fileDispute(books, ref, { id, status: status === 'open' ? 'needs_response' : status });
    },
    inquire: (ref) => fileDispute(books, ref, { status: 'warning_needs_response' }),
    takenCents: () => sumOf(books.all('payment_intent'), (intent) => books.keptCents(intent)),
  };
}
