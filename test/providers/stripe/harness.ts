import { sumOf } from '@fullchair/domain';
import { createStripe } from '@fullchair/server/adapters/stripe/index';
import type Stripe from 'stripe';
import { onTestFinished } from 'vitest';
import type { CardHarness } from '../contract/harness';
import { Loopback } from '../loopback';
import type { ProviderApi } from '../loopback';
import { buildRecipientConfiguration, connectRoutes } from './connect-routes';
import { stripeError } from './http';
import { paymentRoutes } from './payment-routes';
import { createStripeSimulator } from './simulator';
import { StripeStore } from './store';
import { SECRETS, stripeWebhooks } from './webhooks';

const SECRET_KEY = 'sk_test_loopback';

function createStripeApi(store: StripeStore): ProviderApi {
  return {
    routes: { ...paymentRoutes(store), ...connectRoutes(store) },
    keyHeader: 'idempotency-key',
    isWrite: ({ method }) => method === 'POST',
    checkCredentials: ({ headers }) =>
      headers.authorization === `Bearer ${SECRET_KEY}`
        ? null
        : stripeError(401, 'invalid_request_error'),
    failure: (status) =>
      status === 429
        ? stripeError(status, 'invalid_request_error', { code: 'rate_limit' })
        : { ...stripeError(status, 'api_error'), headers: { 'stripe-should-retry': 'false' } },
    // Declines and 500s too.
    isCacheable: () => true,
    keyMismatch: stripeError(400, 'idempotency_error'),
  };
}

export async function startStripe(
  sdkOptions: Pick<Stripe.StripeConfig, 'timeout' | 'httpClient'> = {},
) {
  const store = new StripeStore();
  const network = new Loopback(createStripeApi(store));
  const port = await network.start();
  onTestFinished(() => network.stop());
  const { card, payouts } = createStripe(
    { secretKey: SECRET_KEY, webhookSecrets: Object.values(SECRETS) },
    { ...sdkOptions, protocol: 'http', host: '127.0.0.1', port },
  );
  const harness: CardHarness = {
    provider: card,
    payouts,
    network,
    simulator: createStripeSimulator(store),
    webhooks: stripeWebhooks(store),
    connect: {
      setReady(accountRef, isReady) {
        const account = store.get('v2.core.account', accountRef);
        account.configuration = buildRecipientConfiguration({ receive: isReady, payOut: isReady });
      },
      setFunded: (isFunded) => (store.isFunded = isFunded),
      transferredCents: () => sumOf(store.all('transfer'), ({ amount }) => amount),
    },
  };
  return { ...harness, network, store };
}
