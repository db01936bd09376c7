import Stripe from 'stripe';
import type { WebhookDelivery, WebhookEvent } from '../../interfaces/payments';
import { getKey } from './keys';
import { getId } from './requests';

interface ThinEvent {
  object: 'v2.core.event';
  livemode: boolean;
  related_object?: { id: string; type: string } | null;
}

const NOTHING: WebhookEvent = { about: 'nothing' };

function isSignedBy(
  stripe: Stripe,
  secret: string,
  { headers, rawBody }: WebhookDelivery,
): boolean {
  const header = headers['stripe-signature'];
  if (typeof header !== 'string') return false;
  try {
    return stripe.webhooks.signature?.verifyHeader(rawBody, header, secret) ?? false;
  } catch (error) {
    if (error instanceof Stripe.errors.StripeSignatureVerificationError) return false;
    throw error;
  }
}

/** What has no key was not made by us, though it happened on our account. */
function toWebhookEvent(about: 'payment' | 'refund', key: string | undefined): WebhookEvent {
  return key ? { about, key } : NOTHING;
}

function parseThinEvent({ related_object: related }: ThinEvent): WebhookEvent {
  return related?.type === 'v2.core.account'
    ? { about: 'account', accountRef: related.id }
    : NOTHING;
}

async function parseSnapshotEvent(stripe: Stripe, event: Stripe.Event): Promise<WebhookEvent> {
  if (event.type === 'account.updated') {
    return { about: 'account', accountRef: event.data.object.id };
  }
  // Our payments are all made on the platform's own account.
  if (event.account) return NOTHING;
  const resource = event.data.object;
  switch (resource.object) {
    case 'checkout.session':
    case 'payment_intent':
    case 'setup_intent':
      return toWebhookEvent('payment', getKey(resource));
    case 'refund':
      return toWebhookEvent('refund', getKey(resource));
    case 'dispute': {
      const intentId = getId(resource.payment_intent);
      if (!intentId) return NOTHING;
      return toWebhookEvent('payment', getKey(await stripe.paymentIntents.retrieve(intentId)));
    }
    default:
      return NOTHING;
  }
}

export async function verifyWebhook(
  stripe: Stripe,
  { secrets, isLive }: { secrets: string[]; isLive: boolean },
  delivery: WebhookDelivery,
): Promise<WebhookEvent | null> {
  if (!secrets.some((secret) => isSignedBy(stripe, secret, delivery))) return null;
  // The SDK's two parsers each throw on the other kind of event, and both kinds come here.
  const event = JSON.parse(delivery.rawBody) as Stripe.Event | ThinEvent;
  // A live Connect endpoint is sent test events too.
  if (event.livemode !== isLive) return NOTHING;
  return event.object === 'event' ? parseSnapshotEvent(stripe, event) : parseThinEvent(event);
}
