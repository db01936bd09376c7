import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { API_PREFIX } from '@fullchair/domain';
import { sql } from 'drizzle-orm';
import Fastify from 'fastify';
import type { FastifyBaseLogger } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { associationPages } from '../modules/accounts/association';
import { calendarFilePage } from '../modules/notices/calendar-file';
import { payoutReturnPage } from '../modules/payments/payout-account';
import { webhookPages } from '../modules/payments/webhooks';
import { photoPages } from '../modules/photos/pages';
import type { Context } from '../platform/context';
import type { App } from '../platform/pages';
import { createRequestLimiter } from '../platform/rate-limit';
import { buildAppUrl } from '../platform/settings';
import { paymentReturnPage } from '../workflows/apply-payment';
import { serveContract } from './contract-routes';
import { handleError } from './errors';
import { serveWebApp } from './web-app';

const BODY_LIMIT_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

const PAGES = [
  associationPages,
  photoPages,
  calendarFilePage,
  paymentReturnPage,
  payoutReturnPage,
  webhookPages,
];

export async function buildApp(ctx: Context, webRoot?: string): Promise<App> {
  const { settings } = ctx;
  const limitRequest = createRequestLimiter(ctx);
  const app: App = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider();
  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(handleError);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
    // The app may be on another origin than its photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  await app.register(cors, {
    origin: buildAppUrl(settings),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 7200,
  });

  await app.register(async (api: App) => {
    await api.register(swagger, {
      openapi: {
        openapi: '3.1.0',
        info: { title: 'Fullchair', version: '1' },
        components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      },
      transform: jsonSchemaTransform,
    });
    serveContract(api, ctx, limitRequest);
    api.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, async () => api.swagger());
  });

  app.get('/health', { logLevel: 'warn' }, async () => ({}));
  app.get('/ready', { logLevel: 'warn' }, async (_request, reply) =>
    ctx.db.execute(sql`select 1`).then(
      () => ({}),
      () => reply.status(503).send({}),
    ),
  );
  await app.register(async (pages: App) => {
    pages.addHook('onRequest', (request) => limitRequest(request.ip));
    for (const servePages of PAGES) servePages(pages, ctx);
  });
  await serveWebApp(app, ctx, webRoot, limitRequest);
  return app;
}
