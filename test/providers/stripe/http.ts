import { ok } from '../loopback';
import type { Call, Reply } from '../loopback';
import type { Resource, StripeStore } from './store';

/** Version 1 of the API takes form fields named like `metadata[name]`, in the query or the body. */
export function formOf({ method, query, body }: Call) {
  return method === 'GET' ? query : new URLSearchParams(body);
}

export function fieldsUnder(form: URLSearchParams, parent: string) {
  return Object.fromEntries(
    [...form]
      .filter(([name]) => name.startsWith(`${parent}[`))
      .map(([name, value]) => [name.slice(parent.length + 1, -1), value]),
  );
}

export function stripeError(status: number, type: string, details: object = {}): Reply {
  return { status, body: { error: { type, message: 'The request failed.', ...details } } };
}

export function invalid(code?: string) {
  return stripeError(400, 'invalid_request_error', { code });
}

function expand(store: StripeStore, resource: object, [field, ...deeper]: string[]): object {
  if (!field) return resource;
  const link: unknown = Reflect.get(resource, field);
  if (link === undefined) throw new Error(`${field} cannot be expanded`);
  const child = typeof link === 'string' ? store.resources.get(link) : link;
  return { ...resource, [field]: child ? expand(store, child, deeper) : null };
}

export function show(store: StripeStore, call: Call, resource: Resource) {
  const paths = Object.values(fieldsUnder(formOf(call), 'expand'));
  return ok(paths.reduce<object>((shown, path) => expand(store, shown, path.split('.')), resource));
}

/** Every query field that is not about paging is a filter. */
export function list({ query, path }: Call, rows: { id: string }[]) {
  const { limit = '10', starting_after: after, ...filters } = Object.fromEntries(query);
  const rest = rows
    .slice(rows.findIndex(({ id }) => id === after) + 1)
    .filter((row) => Object.entries(filters).every(([name, is]) => Reflect.get(row, name) === is));
  const data = rest.slice(0, Number(limit));
  return ok({ object: 'list', url: path, data, has_more: rest.length > data.length });
}
