import { createPayPal } from '@fullchair/server/adapters/paypal/index';
import axios from 'axios';
import type { AxiosAdapter } from 'axios';
import { onTestFinished, vi } from 'vitest';
import { Loopback, ok } from '../loopback';
import type { Dialect } from '../loopback';
import { newId, PayPalBooks } from './books';
import { paymentRoutes } from './payment-routes';
import { paypalWebhooks, verifySignature, WEBHOOK_ID } from './webhooks';
import { paypalError } from './wire';
import { paypalWorld } from './world';

export const TOKEN_PATH = '/v1/oauth2/token';

const ACCOUNT = {
  clientId: 'loopback',
  clientSecret: 'open-sesame',
  environment: 'sandbox',
} as const;

function paypalDialect(books: PayPalBooks): Dialect {
  return {
    routes: {
      ...paymentRoutes(books),
      'POST /v1/notifications/verify-webhook-signature': verifySignature,
      [`POST ${TOKEN_PATH}`]: () => {
        const token = newId();
        books.tokens.add(token);
        return ok({
          access_token: token,
          token_type: 'Bearer',
          expires_in: books.tokenLifeSeconds,
        });
      },
    },
    keyHeader: 'paypal-request-id',
    isWrite: ({ method, path }) => method !== 'GET' && path.startsWith('/v2/'),
    turnAway({ path, headers: { authorization } }) {
      const isKnown =
        path === TOKEN_PATH
          ? authorization === `Basic ${btoa(`${ACCOUNT.clientId}:${ACCOUNT.clientSecret}`)}`
          : [...books.tokens].some((token) => authorization === `Bearer ${token}`);
      return isKnown ? null : paypalError(401, 'AUTHENTICATION_FAILURE');
    },
    failure: (status) =>
      status === 503
        ? { status, body: '<html>Service Unavailable</html>' }
        : paypalError(status, status === 429 ? 'RATE_LIMIT_REACHED' : 'INTERNAL_SERVER_ERROR'),
    remembers: ({ status }) => status < 300,
  };
}

/** The SDK has no setting for its address, so every request is readdressed on its way out. */
function toLoopback(port: number): AxiosAdapter {
  return (request) => {
    const { pathname, search } = new URL(String(request.url));
    const url = `http://127.0.0.1:${port}${pathname}${search}`;
    return axios.getAdapter('http')({ ...request, url, proxy: false });
  };
}

export async function startPayPal(patience: { timeout?: number } = {}) {
  const books = new PayPalBooks();
  const line = new Loopback(paypalDialect(books));
  const port = await line.start();
  onTestFinished(() => line.stop());
  const sendRequest = vi.fn(toLoopback(port));
  const provider = createPayPal(
    { ...ACCOUNT, webhookId: WEBHOOK_ID },
    { ...patience, unstable_httpClientOptions: { adapter: sendRequest } },
  );
  return {
    provider,
    sendRequest,
    line,
    books,
    world: paypalWorld(books),
    webhooks: paypalWebhooks(books),
  };
}
