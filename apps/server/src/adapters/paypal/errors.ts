import { ApiError } from '@paypal/paypal-server-sdk';
import { z } from 'zod';
import { parseJson } from './json';

const errorBody = z
  .object({
    name: z.string().optional(),
    debug_id: z.string().optional(),
    details: z.array(z.object({ issue: z.string().optional() })).optional(),
  })
  .catch({});

const REFUSAL_STATUSES = [400, 404, 422];

const UNEXPLAINED = 'UNEXPLAINED';

/** These look like refusals, but leave open whether a try with the same key has moved money. */
const UNDECIDED_ISSUES = [
  UNEXPLAINED,
  'DUPLICATE_INVOICE_ID',
  'ORDER_COMPLETION_IN_PROGRESS',
  'PREVIOUS_REQUEST_IN_PROGRESS',
];

class PayPalError extends Error {
  readonly statusCode: number;
  readonly issue: string;

  constructor({ statusCode, body }: ApiError) {
    const { name, details, debug_id: debugId = 'none' } = errorBody.parse(parseJson(body));
    const issue = details?.[0]?.issue ?? name ?? UNEXPLAINED;
    super(`PayPal answered ${statusCode} ${issue} (debug id: ${debugId})`);
    this.statusCode = statusCode;
    this.issue = issue;
  }
}

/** A rejection: the request moved no money. */
export class Refusal extends PayPalError {}

export function toRefusal(error: unknown): Refusal | null {
  if (!(error instanceof ApiError) || !REFUSAL_STATUSES.includes(error.statusCode)) return null;
  const refusal = new Refusal(error);
  return UNDECIDED_ISSUES.includes(refusal.issue) ? null : refusal;
}

/** The SDK's errors hold the request with its Authorization header, and errors get logged. */
export function stripCredentials(error: unknown): Error {
  if (error instanceof ApiError) return new PayPalError(error);
  const kind = error instanceof Error ? error.message.split('\n')[0] : String(error);
  return new Error(`PayPal gave no usable answer: ${kind}`);
}

/** For a request that PayPal has no good reason to refuse. */
export function requireAccepted<Result>(response: Result | Refusal): Result {
  if (response instanceof Refusal) throw response;
  return response;
}

export function nullIfMissing<Result>(response: Result | Refusal): Result | null {
  return response instanceof Refusal && response.statusCode === 404
    ? null
    : requireAccepted(response);
}
