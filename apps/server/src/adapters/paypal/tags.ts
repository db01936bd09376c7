import type { WebhookEvent } from '../../interfaces/payments';

type Tag = Extract<WebhookEvent, { key: string }>;

interface Tagged {
  invoiceId?: string;
  customId?: string;
}

const SUBJECTS = ['payment', 'refund'] as const;

/**
 * Writes our key on an order or a refund. PayPal accepts an invoice id only once, which guards
 * against a repeat after it has forgotten the request id.
 */
export function buildTagFields({ about, key }: Tag): Required<Tagged> {
  const tag = `${about}:${key}`;
  return { invoiceId: tag, customId: tag };
}

/** The invoice id comes first, since a refund may show its payment's custom id. */
export function parseTag({ invoiceId, customId }: Tagged): Tag | null {
  for (const field of [invoiceId, customId]) {
    const about = SUBJECTS.find((subject) => field?.startsWith(`${subject}:`));
    if (field && about) return { about, key: field.slice(about.length + 1) };
  }
  return null;
}
