import Stripe from 'stripe';

export const CURRENCY = 'usd';
export const LARGEST_PAGE = 100;

type Refusal = Stripe.errors.StripeCardError | Stripe.errors.StripeInvalidRequestError;

/** A definite no. Any other error leaves the outcome unknown. */
export function isRefusal(answer: unknown): answer is Refusal {
  return (
    answer instanceof Stripe.errors.StripeCardError ||
    answer instanceof Stripe.errors.StripeInvalidRequestError
  );
}

export async function answerTo<Result>(request: Promise<Result>): Promise<Result | Refusal> {
  try {
    return await request;
  } catch (error) {
    if (isRefusal(error)) return error;
    throw error;
  }
}

export function idOf(field: string | { id: string } | null): string | null {
  return typeof field === 'string' ? field : (field?.id ?? null);
}

export function expanded<Resource extends object>(
  field: string | Resource | null,
): Resource | null {
  if (typeof field === 'string') throw new Error(`Stripe did not expand ${field}`);
  return field;
}
