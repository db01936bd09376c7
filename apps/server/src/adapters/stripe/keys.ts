import type Stripe from 'stripe';

interface Tagged {
  metadata: Stripe.Metadata | null;
}

export function buildMetadata(key: string): Stripe.MetadataParam {
  return { fullchair_key: key };
}

export function getKey({ metadata }: Tagged): string | undefined {
  return metadata?.fullchair_key;
}

/**
 * Stripe forgets an idempotency key after a day, and until then may replay a 500 for a request
 * that worked. So a call that moves money first looks for what an earlier try made. It reads a
 * list because search results lag behind writes.
 */
export async function findByKey<Resource extends Tagged>(
  list: AsyncIterable<Resource>,
  key: string,
): Promise<Resource | null> {
  for await (const resource of list) {
    if (getKey(resource) === key) return resource;
  }
  return null;
}
