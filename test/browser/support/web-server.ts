import { fileURLToPath } from 'node:url';
import { serveGatewayPages } from '../../fake-gateway/pages';
import { findFreePort } from '../../support/ports';
import { createWorld } from '../../support/world';

const WEB_ROOT = fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url));

/** Starts the real server on a new database, serving the production web build. */
export async function startWebServer() {
  const world = await createWorld({ port: await findFreePort(), webRoot: WEB_ROOT });
  const origin = world.parts.settings.PUBLIC_URL;
  serveGatewayPages(world.server.app, world.gateway, origin);
  await world.server.listen();
  return { ...world, origin };
}

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;
