import { API_PREFIX, contract, Refusal, REFUSALS } from '@fullchair/domain';
import type { RefusalCode, Route, RouteName } from '@fullchair/domain';
import type { FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { findCaller } from '../modules/accounts/sessions';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/handlers';
import type { App } from '../platform/pages';
import type { RequestLimiter } from '../platform/rate-limit';
import { routeHandlers } from '../route-handlers';

async function authorizeRequest(
  ctx: Context,
  { access }: Route,
  request: FastifyRequest,
  limitRequest: RequestLimiter,
): Promise<Caller | undefined> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const caller = token ? await findCaller(ctx, token) : undefined;
  await limitRequest(caller?.user.id ?? request.ip);
  if (access !== 'public' && !caller) throw new Refusal('signed_out');
  if (access === 'pro' && !caller?.business) throw new Refusal('business_required');
  return caller;
}

function buildRefusalResponses({ access, refusals = [] }: Route): Record<number, z.ZodType> {
  const guards: RefusalCode[] = {
    public: [],
    user: ['signed_out' as const],
    pro: ['signed_out' as const, 'business_required' as const],
  }[access];
  const codes: RefusalCode[] = ['invalid_input', 'too_many_requests', ...guards, ...refusals];
  const responseFor = (status: number): z.ZodType =>
    z
      .object({
        code: z.string(),
        message: z.string(),
        fields: z.record(z.string(), z.string()).optional(),
      })
      .meta({ description: codes.filter((code) => REFUSALS[code][0] === status).join(', ') });
  return Object.fromEntries(
    codes.map((code) => [REFUSALS[code][0], responseFor(REFUSALS[code][0])]),
  );
}

function buildRouteSchema(name: string, route: Route): FastifySchema {
  const { summary, access, method, params, input, output } = route;
  return {
    operationId: name,
    summary,
    security: access === 'public' ? [] : [{ session: [] }],
    ...(params && { params }),
    ...(input && { [method === 'GET' ? 'querystring' : 'body']: input }),
    // Responses pass through their schema, which drops every field that it doesn't name.
    response: { 200: output, ...buildRefusalResponses(route) },
  };
}

export function serveContract(app: App, ctx: Context, limitRequest: RequestLimiter): void {
  const callers = new WeakMap<FastifyRequest, Caller | undefined>();

  for (const [name, route] of Object.entries<Route>(contract)) {
    const handle = routeHandlers[name as RouteName] as (
      ctx: object,
      request: object,
    ) => Promise<unknown>;
    app.route({
      method: route.method,
      url: API_PREFIX + route.path,
      schema: buildRouteSchema(name, route),
      bodyLimit: route.bodyLimitBytes,
      // onRequest runs before body parsing, so an unauthorized upload is never read.
      onRequest: async (request) =>
        void callers.set(request, await authorizeRequest(ctx, route, request, limitRequest)),
      handler: async (request, reply) => {
        const input = route.method === 'GET' ? request.query : request.body;
        const routeRequest = {
          ...(route.input && (input as object)),
          ...(request.params as object),
        };
        reply.header('cache-control', 'no-store');
        return (
          (await handle({ ...ctx, ...callers.get(request), ip: request.ip }, routeRequest)) ?? {}
        );
      },
    });
  }
}
