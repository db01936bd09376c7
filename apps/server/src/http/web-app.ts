import { readFile } from 'node:fs/promises';
import serveStatic from '@fastify/static';
import { API_PREFIX, contract, Refusal } from '@fullchair/domain';
import { getProvider } from '../modules/discovery/providers';
import type { Context } from '../platform/context';
import type { App } from '../platform/pages';
import type { RequestLimiter } from '../platform/rate-limit';
import { addBookingLinkPreview } from './booking-link-preview';

const CONTENT_HASHED_PATH = /[.-][0-9a-f]{32}\./;

function serveBookingLink(
  app: App,
  ctx: Context,
  root: string,
  limitRequest: RequestLimiter,
): void {
  app.get(
    '/p/:slug',
    { schema: { params: contract.getProvider.params } },
    async ({ ip, params }, reply) => {
      await limitRequest(ip);
      const appHtml = await readFile(`${root}/index.html`, 'utf8');
      // On any error the app loads without a preview, and reports the error of its own request.
      const provider = await getProvider({ ...ctx, ip }, params).catch(() => null);
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .send(provider ? addBookingLinkPreview(appHtml, provider) : appHtml);
    },
  );
}

/** Serves the web build in `root`. Every page URL returns index.html, and the app routes it. */
export async function serveWebApp(
  app: App,
  ctx: Context,
  root: string | undefined,
  limitRequest: RequestLimiter,
): Promise<void> {
  if (root) {
    serveBookingLink(app, ctx, root, limitRequest);
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          CONTENT_HASHED_PATH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !request.url.startsWith(`${API_PREFIX}/`) &&
      request.headers.accept?.includes('text/html');
    if (!root || !isPage) throw new Refusal('not_found');
    return reply.sendFile('index.html');
  });
}
