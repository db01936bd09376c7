import { z } from 'zod';
import type { WebhookDelivery, WebhookEvent } from '../../interfaces/payments';
import type { PayPalApi } from './api';
import { nullIfMissing } from './errors';
import { parseJson } from './json';
import { isSignedByPayPal } from './signature';
import { parseTag } from './tags';

const tagged = z.object({ invoice_id: z.string().optional(), custom_id: z.string().optional() });

const eventThatMatters = z.object({
  event_type: z.string().regex(/^(CHECKOUT|PAYMENT\.CAPTURE|PAYMENT\.REFUND|CUSTOMER\.DISPUTE)\./),
  resource: tagged.extend({
    purchase_units: z.array(tagged).optional(),
    disputed_transactions: z
      .array(z.object({ seller_transaction_id: z.string().optional() }))
      .optional(),
  }),
});

async function findEventSubject(
  api: PayPalApi,
  { resource }: z.infer<typeof eventThatMatters>,
): Promise<WebhookEvent | null> {
  const captureId = resource.disputed_transactions?.[0]?.seller_transaction_id;
  if (captureId) {
    const capture = await api.payments((payments) => payments.getCapturedPayment({ captureId }));
    return parseTag(nullIfMissing(capture) ?? {});
  }
  const { invoice_id: invoiceId, custom_id: customId } = resource.purchase_units?.[0] ?? resource;
  return parseTag({ invoiceId, customId });
}

export async function verifyWebhook(
  api: PayPalApi,
  webhookId: string,
  delivery: WebhookDelivery,
): Promise<WebhookEvent | null> {
  if (!(await isSignedByPayPal(api, webhookId, delivery))) return null;
  const event = eventThatMatters.safeParse(parseJson(delivery.rawBody));
  const subject = event.success ? await findEventSubject(api, event.data) : null;
  return subject ?? { about: 'nothing' };
}
