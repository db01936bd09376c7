import { createHash, randomUUID } from 'node:crypto';
import { DAY } from '@fullchair/domain';
import { z } from 'zod';
import { lookUp } from '../../fake-gateway/records';
import type { Webhooks } from '../contract/harness';
import { ok } from '../loopback';
import type { Call } from '../loopback';
import { MALFORMED, orderBody } from './http';
import { newId } from './store';
import type { PayPalStore } from './store';

export const WEBHOOK_ID = '0LOOPBACK0';

const verification = z.object({
  auth_algo: z.string(),
  cert_url: z.url(),
  transmission_id: z.string(),
  transmission_sig: z.string(),
  transmission_time: z.string(),
  webhook_id: z.string(),
});

/** Covers what PayPal's signature covers, the exact bytes of the body included. */
function signatureOf(id: string, time: string, webhookId: string, rawBody: string) {
  return createHash('sha256').update([id, time, webhookId, rawBody].join('|')).digest('base64');
}

export function verifySignature({ body }: Call) {
  const fields = verification.safeParse(JSON.parse(body)).data;
  const rawEvent = /"webhook_event":(.*)}$/s.exec(body)?.[1];
  if (!fields || !rawEvent) return MALFORMED;
  const { transmission_id: id, transmission_time: time, webhook_id: webhookId } = fields;
  const isGenuine = fields.transmission_sig === signatureOf(id, time, webhookId, rawEvent);
  return ok({ verification_status: isGenuine ? 'SUCCESS' : 'FAILURE' });
}

export function signed(
  type: string,
  resource: unknown,
  { webhookId = WEBHOOK_ID, ageDays = 0 } = {},
) {
  // Indented, so that an event which is parsed and written out again no longer matches.
  const rawBody = JSON.stringify({ id: `WH-${newId()}`, event_type: type, resource }, null, 2);
  const id = randomUUID();
  const time = new Date(Date.now() - ageDays * DAY).toISOString();
  const headers = {
    'paypal-auth-algo': 'SHA256withRSA',
    'paypal-cert-url': 'https://api.paypal.invalid/v1/notifications/certs/CERT-1',
    'paypal-transmission-id': id,
    'paypal-transmission-time': time,
    'paypal-transmission-sig': signatureOf(id, time, webhookId, rawBody),
  };
  return { headers, rawBody };
}

function events(family: string, names: string[], resource: unknown) {
  return names.map((name) => signed(`${family}.${name}`, resource));
}

export function paypalWebhooks(store: PayPalStore): Webhooks {
  return {
    aboutPayment(ref) {
      const order = orderBody(lookUp(store.orders, ref));
      const capture = store.captureOf(ref);
      return [
        ...events('CHECKOUT', ['ORDER.APPROVED', 'PAYMENT-APPROVAL.REVERSED'], order),
        ...events('PAYMENT.CAPTURE', ['COMPLETED', 'PENDING', 'DECLINED', 'DENIED'], capture),
      ];
    },
    aboutDispute(ref) {
      const [dispute] = lookUp(store.orders, ref).disputes;
      return events('CUSTOMER.DISPUTE', ['CREATED', 'UPDATED', 'RESOLVED'], dispute);
    },
    aboutRefund: (ref) =>
      events('PAYMENT', ['CAPTURE.REFUNDED', 'REFUND.PENDING', 'REFUND.FAILED'], store.refund(ref)),
    unrelated: () => [
      signed('BILLING.PLAN.CREATED', { id: newId() }),
      signed('PAYMENT.CAPTURE.COMPLETED', { id: newId(), custom_id: 'gift-card-17' }),
      signed('CUSTOMER.DISPUTE.CREATED', {
        disputed_transactions: [{ seller_transaction_id: newId() }],
      }),
    ],
    wronglySigned: () => signed('BILLING.PLAN.CREATED', {}, { webhookId: 'ANOTHERSHOP' }),
    stale: () => signed('BILLING.PLAN.CREATED', {}, { ageDays: 5 }),
  };
}
