import Stripe from 'stripe';

export const CURRENCY = 'usd';
export const MAX_PAGE_SIZE = 100;

type Refusal = Stripe.errors.StripeCardError | Stripe.errors.StripeInvalidRequestError;

/** Stripe rejected the request. Any other error leaves the outcome unknown. */
export function isRefusal(response: unknown): response is Refusal {
  return (
    response instanceof Stripe.errors.StripeCardError ||
    response instanceof Stripe.errors.StripeInvalidRequestError
  );
}

export async function catchRefusal<Result>(request: Promise<Result>): Promise<Result | Refusal> {
  try {
    return await request;
  } catch (error) {
    if (isRefusal(error)) return error;
    throw error;
  }
}

export function getId(field: string | { id: string } | null): string | null {
  return typeof field === 'string' ? field : (field?.id ?? null);
}

export function requireExpanded<Resource extends object>(
  field: string | Resource | null,
): Resource | null {
  if (typeof field === 'string') throw new Error(`Stripe did not expand ${field}`);
  return field;
}
