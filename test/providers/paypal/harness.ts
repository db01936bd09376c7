import { createPayPal } from '@fullchair/server/adapters/paypal/index';
import axios from 'axios';
import type { AxiosAdapter } from 'axios';
import { onTestFinished, vi } from 'vitest';
import { Loopback, ok } from '../loopback';
import type { ProviderApi } from '../loopback';
import { paypalError } from './http';
import { paymentRoutes } from './payment-routes';
import { createPayPalSimulator } from './simulator';
import { newId, PayPalStore } from './store';
import { paypalWebhooks, verifySignature, WEBHOOK_ID } from './webhooks';

export const TOKEN_PATH = '/v1/oauth2/token';

const ACCOUNT = {
  clientId: 'loopback',
  clientSecret: 'open-sesame',
  environment: 'sandbox',
} as const;

function createPayPalApi(store: PayPalStore): ProviderApi {
  return {
    routes: {
      ...paymentRoutes(store),
      'POST /v1/notifications/verify-webhook-signature': verifySignature,
      [`POST ${TOKEN_PATH}`]: () => {
        const token = newId();
        store.tokens.add(token);
        return ok({
          access_token: token,
          token_type: 'Bearer',
          expires_in: store.tokenLifeSeconds,
        });
      },
    },
    keyHeader: 'paypal-request-id',
    isWrite: ({ method, path }) => method !== 'GET' && path.startsWith('/v2/'),
    checkCredentials({ path, headers: { authorization } }) {
      const isKnown =
        path === TOKEN_PATH
          ? authorization === `Basic ${btoa(`${ACCOUNT.clientId}:${ACCOUNT.clientSecret}`)}`
          : [...store.tokens].some((token) => authorization === `Bearer ${token}`);
      return isKnown ? null : paypalError(401, 'AUTHENTICATION_FAILURE');
    },
    failure: (status) =>
      status === 503
        ? { status, body: '<html>Service Unavailable</html>' }
        : paypalError(status, status === 429 ? 'RATE_LIMIT_REACHED' : 'INTERNAL_SERVER_ERROR'),
    isCacheable: ({ status }) => status < 300,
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

export async function startPayPal(sdkOptions: { timeout?: number } = {}) {
  const store = new PayPalStore();
  const network = new Loopback(createPayPalApi(store));
  const port = await network.start();
  onTestFinished(() => network.stop());
  const sendRequest = vi.fn(toLoopback(port));
  const provider = createPayPal(
    { ...ACCOUNT, webhookId: WEBHOOK_ID },
    { ...sdkOptions, unstable_httpClientOptions: { adapter: sendRequest } },
  );
  return {
    provider,
    sendRequest,
    network,
    store,
    simulator: createPayPalSimulator(store),
    webhooks: paypalWebhooks(store),
  };
}
