import type { Approval } from '../../fake-gateway';
import { newId } from './store';
import type { PaymentIntent, StripeStore } from './store';

export const DECLINE = {
  type: 'card_error',
  code: 'card_declined',
  decline_code: 'generic_decline',
} as const;

const AUTHENTICATE = { type: 'card_error', code: 'authentication_required' } as const;

export function addIntent(store: StripeStore, fields: Pick<PaymentIntent, 'amount' | 'metadata'>) {
  return store.add<PaymentIntent>({
    id: newId('pi'),
    object: 'payment_intent',
    status: 'requires_payment_method',
    customer: null,
    payment_method: null,
    last_payment_error: null,
    latest_charge: store.add({ id: newId('ch'), object: 'charge', disputed: false }).id,
    ...fields,
  });
}

export function applyBankAnswer(intent: PaymentIntent, answer: Approval['later'] = 'succeeded') {
  if (answer === 'succeeded' || answer === 'pending') {
    intent.status = answer === 'pending' ? 'processing' : 'succeeded';
    return;
  }
  intent.status = 'requires_payment_method';
  intent.payment_method = null;
  intent.last_payment_error = answer === 'failed' ? DECLINE : AUTHENTICATE;
}
