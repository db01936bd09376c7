import { sumOf } from '@fullchair/domain';
import { createStripe } from '@fullchair/server/adapters/stripe/index';
import type Stripe from 'stripe';
import { onTestFinished } from 'vitest';
import type { CardRig } from '../contract/rig';
import { Loopback } from '../loopback';
import type { Dialect } from '../loopback';
import { StripeBooks } from './books';
import { connectRoutes, recipientWho } from './connect-routes';
import { paymentRoutes } from './payment-routes';
import { SECRETS, stripeWebhooks } from './webhooks';
import { stripeError } from './wire';
import { stripeWorld } from './world';

const SECRET_KEY = 'sk_test_loopback';

function stripeDialect(books: StripeBooks): Dialect {
  return {
    routes: { ...paymentRoutes(books), ...connectRoutes(books) },
    keyHeader: 'idempotency-key',
    isWrite: ({ method }) => method === 'POST',
    turnAway: ({ headers }) =>
      headers.authorization === `Bearer ${SECRET_KEY}`
        ? null
        : stripeError(401, 'invalid_request_error'),
    failure: (status) =>
      status === 429
        ? stripeError(status, 'invalid_request_error', { code: 'rate_limit' })
        : { ...stripeError(status, 'api_error'), headers: { 'stripe-should-retry': 'false' } },
    // Declines and 500s too.
    remembers: () => true,
    keyMismatch: stripeError(400, 'idempotency_error'),
  };
}

export async function startStripe(
  patience: Pick<Stripe.StripeConfig, 'timeout' | 'httpClient'> = {},
) {
  const books = new StripeBooks();
  const line = new Loopback(stripeDialect(books));
  const port = await line.start();
  onTestFinished(() => line.stop());
  const { card, payouts } = createStripe(
    { secretKey: SECRET_KEY, webhookSecrets: Object.values(SECRETS) },
    { ...patience, protocol: 'http', host: '127.0.0.1', port },
  );
  const rig: CardRig = {
    provider: card,
    payouts,
    line,
    world: stripeWorld(books),
    webhooks: stripeWebhooks(books),
    connect: {
      setReady(accountRef, isReady) {
        const account = books.get('v2.core.account', accountRef);
        account.configuration = recipientWho({ receive: isReady, payOut: isReady });
      },
      setFunded: (isFunded) => (books.isFunded = isFunded),
      transferredCents: () => sumOf(books.all('transfer'), ({ amount }) => amount),
    },
  };
  return { ...rig, line, books };
}
