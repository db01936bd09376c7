import { accountRoutes } from './accounts';
import { appointmentRoutes } from './appointments';
import { assistantRoutes } from './assistant';
import { businessRoutes } from './businesses';
import { calendarRoutes } from './calendar';
import { checkoutRoutes } from './checkout';
import { clientFileRoutes } from './client-files';
import { clientHistoryRoutes, clientRoutes } from './clients';
import { designRoutes } from './designs';
import { discoveryRoutes } from './discovery';
import { formRoutes } from './forms';
import { messageRoutes } from './messages';
import { moneyRoutes } from './money';
import { passkeyRoutes } from './passkeys';
import { planRoutes } from './plans';
import { reminderRoutes } from './reminders';
import type { Route, RouteInput, RouteOutput, RouteRequest } from './route';
import { serviceRoutes } from './services';
import { tradeRoutes } from './trades';
import { visitRoutes } from './visits';
import { cardRoutes, payoutRoutes } from './wallet';

/** Every route, declared once. The server, the app and the in-memory API are all typed by it. */
export const contract = {
  ...accountRoutes,
  ...passkeyRoutes,
  ...businessRoutes,
  ...serviceRoutes,
  ...discoveryRoutes,
  ...checkoutRoutes,
  ...visitRoutes,
  ...appointmentRoutes,
  ...calendarRoutes,
  ...clientRoutes,
  ...clientHistoryRoutes,
  ...clientFileRoutes,
  ...planRoutes,
  ...moneyRoutes,
  ...cardRoutes,
  ...payoutRoutes,
  ...reminderRoutes,
  ...formRoutes,
  ...tradeRoutes,
  ...designRoutes,
  ...messageRoutes,
  ...assistantRoutes,
};

export const API_PREFIX = '/api';

export type Contract = typeof contract;
export type RouteName = keyof Contract;
export type Input<Name extends RouteName> = RouteInput<Contract[Name]>;
export type Request<Name extends RouteName> = RouteRequest<Contract[Name]>;
export type Output<Name extends RouteName> = RouteOutput<Contract[Name]>;

interface HttpRequest {
  method: Route['method'];
  url: string;
  query?: object;
  body?: object;
}

/** Lays a call out as HTTP: the path takes its parameters, and the rest is the query or the body. */
export function toHttp<Name extends RouteName>(name: Name, input: Input<Name>): HttpRequest {
  const { method, path, ...route }: Route = contract[name];
  const rest = { ...input } as Record<string, unknown>;
  const url = path.replace(/:(\w+)/g, (_, param: string) => {
    const value = encodeURIComponent(String(rest[param]));
    delete rest[param];
    return value;
  });
  const sent = route.input ? rest : undefined;
  return {
    method,
    url: API_PREFIX + url,
    ...(method === 'GET' ? { query: sent } : { body: sent }),
  };
}

/** One function for each route. A refusal rejects with a `Refusal`. */
export type Api = { [Name in RouteName]: (input: Input<Name>) => Promise<Output<Name>> };

export function apiOver(call: (name: RouteName, input: Input<RouteName>) => Promise<unknown>): Api {
  const names = Object.keys(contract) as RouteName[];
  return Object.fromEntries(
    names.map((name) => [name, (input: Input<RouteName>) => call(name, input)]),
  ) as unknown as Api;
}
