import Stripe from 'stripe';
import type { CardHarness } from '../contract/harness';
import { addIntent } from './intents';
import { newId } from './store';
import type { StripeStore } from './store';

export const SECRETS = { platform: 'whsec_platform', connect: 'whsec_connect', thin: 'whsec_thin' };

export function signed(event: object, secret: string, ageSeconds = 0) {
  const payload = JSON.stringify({ id: newId('evt'), livemode: false, ...event }, null, 2);
  const timestamp = Math.floor(Date.now() / 1000) - ageSeconds;
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
  return { headers: { 'stripe-signature': signature }, rawBody: payload };
}

export function snapshot(type: Stripe.Event['type'], object: unknown) {
  return { object: 'event', type, data: { object } };
}

function onPlatform(object: unknown, types: Stripe.Event['type'][]) {
  return types.map((type) => signed(snapshot(type, object), SECRETS.platform));
}

function onAccount(account: string, type: Stripe.Event['type'], object: object) {
  return signed({ ...snapshot(type, object), account }, SECRETS.connect);
}

function thin(
  type: Stripe.V2.Core.EventNotification['type'],
  related: { id: string; type: string },
) {
  return signed({ object: 'v2.core.event', type, related_object: related }, SECRETS.thin);
}

export function stripeWebhooks(store: StripeStore): CardHarness['webhooks'] {
  const newCustomer = snapshot('customer.created', { id: newId('cus'), object: 'customer' });
  return {
    aboutPayment(ref) {
      const session = ref.startsWith('cs_') ? store.get('checkout.session', ref) : null;
      const aboutIntent = session?.setup_intent
        ? onPlatform(store.get('setup_intent', session.setup_intent), [
            'setup_intent.succeeded',
            'setup_intent.setup_failed',
          ])
        : onPlatform(store.intentOf(ref), [
            'payment_intent.amount_capturable_updated',
            'payment_intent.processing',
            'payment_intent.succeeded',
            'payment_intent.payment_failed',
            'payment_intent.canceled',
          ]);
      if (!session) return aboutIntent;
      return [
        ...aboutIntent,
        ...onPlatform(session, ['checkout.session.completed', 'checkout.session.expired']),
      ];
    },
    aboutDispute: (ref) =>
      onPlatform(store.disputesOf(ref)[0], [
        'charge.dispute.created',
        'charge.dispute.updated',
        'charge.dispute.closed',
        'charge.dispute.funds_withdrawn',
        'charge.dispute.funds_reinstated',
      ]),
    aboutRefund: (ref) =>
      onPlatform(store.get('refund', ref), ['refund.created', 'refund.updated', 'refund.failed']),
    aboutAccount(id) {
      const account = { id, type: 'v2.core.account' };
      return [
        onAccount(id, 'account.updated', { id, object: 'account' }),
        thin('v2.core.account[configuration.recipient].capability_status_updated', account),
        thin('v2.core.account[requirements].updated', account),
        thin('v2.core.account.closed', account),
      ];
    },
    unrelated() {
      const notOurs = addIntent(store, { amount: 100, metadata: {} });
      return [
        signed(newCustomer, SECRETS.platform),
        ...onPlatform(notOurs, ['payment_intent.succeeded']),
        ...onPlatform({ object: 'dispute', payment_intent: notOurs.id }, [
          'charge.dispute.created',
        ]),
        ...onPlatform({ object: 'dispute', payment_intent: null }, ['charge.dispute.created']),
        onAccount(newId('acct'), 'payout.paid', { id: newId('po'), object: 'payout' }),
        thin('v2.core.event_destination.ping', { id: 'ed_1', type: 'v2.core.event_destination' }),
      ];
    },
    wronglySigned: () => signed(newCustomer, 'whsec_stranger'),
    stale: () => signed(newCustomer, SECRETS.platform, 6 * 60),
  };
}
