import { z } from 'zod';
import type { WebhookDelivery } from '../../interfaces/payments';
import type { PayPalApi } from './api';
import { Refusal } from './errors';
import { parseJson } from './json';

/** PayPal retries a delivery for three days, and does not promise to sign it afresh. */
const OLDEST_DELIVERY_MS = 4 * 24 * 60 * 60 * 1000;

const signatureHeaders = z
  .object({
    'paypal-auth-algo': z.string(),
    'paypal-cert-url': z.string(),
    'paypal-transmission-id': z.string(),
    'paypal-transmission-sig': z.string(),
    'paypal-transmission-time': z
      .string()
      .refine((time) => Date.now() - Date.parse(time) < OLDEST_DELIVERY_MS),
  })
  .transform((headers) => ({
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
  }));

const verificationResponse = z.object({ verification_status: z.string() });

export async function isSignedByPayPal(
  api: PayPalApi,
  webhookId: string,
  { headers, rawBody }: WebhookDelivery,
): Promise<boolean> {
  const signature = signatureHeaders.safeParse(headers);
  // A body that is not one JSON value could add fields of its own to the request below.
  if (!signature.success || parseJson(rawBody) === undefined) return false;
  // The signature covers the exact bytes, so the event is spliced in and never re-serialised.
  const fields = JSON.stringify({ ...signature.data, webhook_id: webhookId }).slice(1, -1);
  const response = await api.rest(
    'POST',
    '/v1/notifications/verify-webhook-signature',
    `{${fields},"webhook_event":${rawBody}}`,
  );
  if (response instanceof Refusal) return false;
  return verificationResponse.parse(parseJson(response)).verification_status === 'SUCCESS';
}
