import serveStatic from '@fastify/static';
import { API_PREFIX, Refusal } from '@fullchair/domain';
import type { App } from '../platform/pages';

/** Serves the app's web build. Every page address gets the same document, and the app routes it. */
export async function serveWebApp(app: App, root: string | undefined): Promise<void> {
  if (root) {
    await app.register(serveStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      // Expo names these files by their content.
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          /[.-][0-9a-f]{32}\./.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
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
