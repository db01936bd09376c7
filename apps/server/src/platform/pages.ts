import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { APP_SCHEME } from '@fullchair/domain';
import type { Surface } from '@fullchair/domain';
import type { FastifyBaseLogger, FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { renderHtml } from './layout';
import { buildAppUrl } from './settings';
import type { Settings } from './settings';

export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Routes outside the contract: what browsers, calendars and providers ask for. */
export type Pages = (app: App, ctx: Context) => void;

/** Providers return only to https, so a phone comes back through a page that opens the app. */
export function redirectToApp(
  reply: FastifyReply,
  settings: Settings,
  surface: Surface,
  path: string,
): FastifyReply {
  if (surface === 'web') return reply.redirect(buildAppUrl(settings, path));
  const url = `${APP_SCHEME}:/${path}`;
  const page = renderHtml('Fullchair', {
    heading: "You're done here",
    paragraphs: ["If the app doesn't open by itself, tap the button."],
    action: { label: 'Back to Fullchair', url },
  });
  return reply.header('refresh', `0; url=${url}`).type('text/html').send(page);
}
