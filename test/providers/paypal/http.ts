import { ok } from '../loopback';
import type { Call, Reply } from '../loopback';
import type { Order } from './store';

export function paypalError(status: number, name: string, issue?: string): Reply {
  const details = issue ? [{ issue }] : undefined;
  return { status, body: { name, message: 'The request failed.', debug_id: 'f00d', details } };
}

export function unprocessable(issue: string) {
  return paypalError(422, 'UNPROCESSABLE_ENTITY', issue);
}

export const NOT_FOUND = paypalError(404, 'RESOURCE_NOT_FOUND', 'INVALID_RESOURCE_ID');
export const MALFORMED = paypalError(400, 'INVALID_REQUEST', 'INVALID_PARAMETER_SYNTAX');

export function orderBody({ id, status, unit, capture, refunds }: Order) {
  const payments = capture && { captures: [capture], ...(refunds.length > 0 && { refunds }) };
  const self = { rel: 'self', method: 'GET', href: `https://api.paypal.invalid/orders/${id}` };
  const page = { rel: 'payer-action', method: 'GET', href: `https://paypal.invalid/?token=${id}` };
  return {
    id,
    status,
    links: status === 'PAYER_ACTION_REQUIRED' ? [self, page] : [self],
    purchase_units: [{ reference_id: 'default', ...unit, payments }],
  };
}

/** A write is answered with the bare minimum unless the caller asks for more. */
export function written({ headers }: Call, body: { id: string; status: string; links?: unknown }) {
  const { id, status, links } = body;
  return ok(headers.prefer === 'return=representation' ? body : { id, status, links }, 201);
}
