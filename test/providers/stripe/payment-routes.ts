import { ok } from '../loopback';
import type { Call, Routes } from '../loopback';
import { fieldsUnder, formOf, invalid, list, show, stripeError } from './http';
import { addIntent, applyBankAnswer } from './intents';
import { newId } from './store';
import type { PaymentIntent, StripeStore } from './store';

const UNEXPECTED_STATE = invalid('payment_intent_unexpected_state');

function breaksSessionRules(form: URLSearchParams) {
  const has = (parent: string) => Object.keys(fieldsUnder(form, parent)).length > 0;
  const fitsMode =
    form.get('mode') === 'setup'
      ? !has('line_items') && !has('payment_intent_data') && !has('saved_payment_method_options')
      : has('line_items') && !has('setup_intent_data');
  const namesTwoCustomers =
    form.has('customer') && (form.has('customer_email') || form.has('customer_creation'));
  const message = form.get('custom_text[submit][message]') ?? '';
  return !fitsMode || namesTwoCustomers || message.length > 1200;
}

function createSession(store: StripeStore, form: URLSearchParams) {
  const id = newId('cs_test');
  store.sessionForms[id] = form;
  const setup =
    form.get('mode') === 'setup'
      ? store.add({
          id: newId('seti'),
          object: 'setup_intent',
          status: 'requires_payment_method',
          metadata: fieldsUnder(form, 'setup_intent_data[metadata]'),
          customer: form.get('customer'),
          payment_method: null,
          last_setup_error: null,
        })
      : null;
  return store.add({
    id,
    object: 'checkout.session',
    status: 'open',
    url: `https://checkout.stripe.invalid/c/pay/${id}`,
    metadata: fieldsUnder(form, 'metadata'),
    customer: form.get('customer'),
    payment_intent: null,
    setup_intent: setup?.id ?? null,
  });
}

export function paymentRoutes(store: StripeStore): Routes {
  function chargeIntent(call: Call, intent: PaymentIntent, occasion: 'onCapture' | 'later') {
    applyBankAnswer(intent, store.banks[intent.payment_method ?? '']?.[occasion]);
    return intent.last_payment_error
      ? stripeError(402, 'card_error', { ...intent.last_payment_error, payment_intent: intent })
      : show(store, call, intent);
  }

  return {
    'POST /v1/checkout/sessions': (call) =>
      breaksSessionRules(formOf(call)) ? invalid() : ok(createSession(store, formOf(call))),
    'GET /v1/checkout/sessions/:id': (call, id) =>
      show(store, call, store.get('checkout.session', id)),
    'POST /v1/checkout/sessions/:id/expire': (_call, id) => {
      const session = store.get('checkout.session', id);
      if (session.status !== 'open') return invalid();
      if (session.payment_intent) store.intentOf(id).status = 'canceled';
      return ok(Object.assign(session, { status: 'expired', url: null }));
    },

    'GET /v1/payment_intents': (call) => list(call, store.all('payment_intent')),
    'GET /v1/payment_intents/:id': (call, id) => show(store, call, store.get('payment_intent', id)),
    'POST /v1/payment_intents': (call) => {
      const form = formOf(call);
      const { id, customer } = store.get('payment_method', form.get('payment_method'));
      const isOffSession = form.get('confirm') === 'true' && form.get('off_session') === 'true';
      if (!isOffSession || !customer || customer !== form.get('customer')) return invalid();
      const amount = Number(form.get('amount'));
      const intent = addIntent(store, { amount, metadata: fieldsUnder(form, 'metadata') });
      return chargeIntent(call, Object.assign(intent, { customer, payment_method: id }), 'later');
    },
    'POST /v1/payment_intents/:id/capture': (call, id) => {
      const intent = store.get('payment_intent', id);
      if (intent.status !== 'requires_capture') return UNEXPECTED_STATE;
      return chargeIntent(call, intent, 'onCapture');
    },
    'POST /v1/payment_intents/:id/cancel': (_call, id) => {
      const intent = store.get('payment_intent', id);
      if (intent.status !== 'requires_capture') return UNEXPECTED_STATE;
      return ok(Object.assign(intent, { status: 'canceled' }));
    },

    'POST /v1/payment_methods/:id/detach': (_call, id) => {
      const method = store.get('payment_method', id);
      return method.customer ? ok(Object.assign(method, { customer: null })) : invalid();
    },

    'GET /v1/refunds': (call) => list(call, store.all('refund')),
    'GET /v1/refunds/:id': (_call, id) => ok(store.get('refund', id)),
    'POST /v1/refunds': (call) => {
      const form = formOf(call);
      const intent = store.get('payment_intent', form.get('payment_intent'));
      const amount = Number(form.get('amount'));
      if (store.refundPolicy === 'refused') return invalid('charge_not_refundable');
      if (amount > store.keptCents(intent)) return invalid('amount_too_large');
      return ok(
        store.add({
          id: newId('re'),
          object: 'refund',
          status: store.refundPolicy,
          amount,
          metadata: fieldsUnder(form, 'metadata'),
          payment_intent: intent.id,
        }),
      );
    },

    'GET /v1/disputes': (call) => list(call, store.all('dispute')),
  };
}
